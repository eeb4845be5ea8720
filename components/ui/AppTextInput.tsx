import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

export interface AppTextInputProps extends TextInputProps {
  /** Spoken by screen readers. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  label,
  variant = 'value',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors } = useTheme();
  // The variant's lineHeight is omitted: on iOS it shifts the text of a single-line input.
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      cursorColor={colors.accent}
      placeholderTextColor={colors.textSecondary}
      // On an iOS number pad, which has no return key, this adds a Done toolbar.
      returnKeyType="done"
      {...inputProps}
      style={[{ fontFamily, fontSize, padding: 0, color: colors.text }, style]}
    />
  );
}
