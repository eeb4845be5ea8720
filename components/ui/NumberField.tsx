import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface NumberFieldProps extends Omit<TextFieldProps, 'accessory' | 'style' | 'inputStyle'> {
  value: string;
  /** The longest usual value. The field keeps its width until `value` is wider than this. */
  sampleText: string;
  /** Adds a ± button, which replaces the minus key that the iOS decimal pad lacks. */
  signButton?: { label: string; onPress: () => void };
}

const FONT_SIZE = 16;
/** Advances in Inter SemiBold, as fractions of the font size. */
const DIGIT_WIDTH_EM = 0.64;
const PUNCTUATION_WIDTH_EM = 0.38;
/** The padding and borders of a `TextField`. The ± touch target overlaps the text by as much. */
const FIELD_INSET = 15;

function estimateWidthEm(text: string): number {
  const digitCount = text.replace(/[-., ]/g, '').length;
  return digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * PUNCTUATION_WIDTH_EM;
}

/** A decimal field for a `FieldRow`. It claims the width of its text, so the row wraps in time. */
export function NumberField({
  sampleText,
  signButton,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const widthEm = Math.max(estimateWidthEm(sampleText), estimateWidthEm(fieldProps.value));
  const flexBasis = widthEm * FONT_SIZE * fontScale + (signButton ? MIN_TOUCH_TARGET : FIELD_INSET);
  return (
    <TextField
      keyboardType="decimal-pad"
      {...fieldProps}
      style={[styles.field, { flexBasis }]}
      inputStyle={styles.input}
      accessory={
        signButton && (
          <Touchable aria-label={signButton.label} onPress={signButton.onPress} style={styles.sign}>
            <AppText variant="suffix" color="textSecondary" allowFontScaling={false}>
              ±
            </AppText>
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  input: { fontSize: FONT_SIZE },
  sign: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginLeft: -FIELD_INSET,
    paddingRight: SPACING.md,
  },
});
