import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  subtitle?: string;
  trailingIcon?: IconName;
}

/** A row with an icon tile and up to two texts. Without `onPress` it is static text. */
export function ListRow({
  icon,
  iconTone,
  title,
  subtitle,
  trailingIcon = 'chevron-forward',
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={iconTone} />
      <View style={styles.texts}>
        <AppText variant="label" style={styles.line}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" style={styles.line}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (!touchableProps.onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
      <Icon name={trailingIcon} size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  // Keeps right-to-left text next to the icon tile.
  line: { textAlign: 'left' },
});
