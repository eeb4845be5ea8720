import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Above this font scale, the longest label no longer fits a 360-point screen. */
const MAX_FULL_PLACEHOLDER_FONT_SCALE = 1.25;

/** The search field under a screen's header. `label` is also its placeholder. */
export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { label, value, onChangeText } = inputProps;
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        variant="body"
        autoCapitalize="none"
        placeholder={fontScale > MAX_FULL_PLACEHOLDER_FONT_SCALE ? 'Search' : label}
        returnKeyType="search"
        {...inputProps}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: SPACING.xs,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: 48, fontSize: 16 },
}));
