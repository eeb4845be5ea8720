import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useSystemActions } from '@/hooks/useSystemActions';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CopyRowProps {
  label: string;
  /** Null shows `placeholder`, which cannot be copied. */
  text: string | null;
  placeholder?: string;
}

/** A list row that copies its text when pressed. */
export function CopyRow({ label, text, placeholder }: CopyRowProps): ReactElement {
  const { copyText } = useSystemActions();
  const texts = (
    <View style={styles.texts}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText
        isTabular
        variant="value"
        color={text === null ? 'textSecondary' : 'text'}
        style={styles.value}
      >
        {text ?? placeholder}
      </AppText>
    </View>
  );

  if (text === null) {
    return (
      <View accessible style={styles.row}>
        {texts}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Copy ${label}: ${text}`}
      onPress={() => copyText(text)}
      style={styles.row}
    >
      {texts}
      <Icon name="copy-outline" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
  },
  texts: { flex: 1 },
  value: { fontSize: 16 },
});
