import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  Pressable,
  type StyleProp,
  type TextInput,
  type TextStyle,
  View,
  type ViewStyle,
} from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

export interface TextFieldProps extends Omit<
  AppTextInputProps,
  'style' | 'ref' | 'onFocus' | 'onBlur'
> {
  /** Outlines the field. The caller shows the message in a `FieldError` below it. */
  hasError?: boolean;
  /** A control or a counter at the end of the field. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

/** A filled form field with its label above the text. The whole area focuses the input. */
export function TextField({
  hasError = false,
  accessory,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid, style]}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={() => inputRef.current?.focus()}
        style={styles.content}
      >
        <AppText aria-hidden variant="caption" color="textSecondary">
          {inputProps.label}
        </AppText>
        <AppTextInput
          {...inputProps}
          ref={inputRef}
          style={inputStyle}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </Pressable>
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.errorText },
  content: { flex: 1, paddingLeft: SPACING.md, paddingVertical: 6 },
}));
