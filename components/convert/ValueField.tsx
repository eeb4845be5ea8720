import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps, useWindowDimensions, View } from 'react-native';

import { MAX_NUMERAL_FONT_SCALE, TEXT_VARIANTS } from '@/constants/theme';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';
import { selectInputText, selectFromUnit } from '@/stores/converterSelectors';
import { setInputText } from '@/stores/converterSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';

import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';

/** Screen gutters, card padding and the sign button. */
const RESERVED_WIDTH = 124;
const MIN_FONT_SIZE = 18;
const PLACEHOLDER = '0';
const SYMBOL_SCALE = 0.6;

type ValueFieldProps = Pick<TextInputProps, 'onFocus' | 'onBlur' | 'onSelectionChange'>;

/**
 * The input spans the whole row, so it never resizes while typing. Underneath, an invisible copy
 * of its text pushes the unit symbol to just after the last character.
 */
export function ValueField(inputProps: ValueFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const inputText = useAppSelector(selectInputText);
  const { symbol } = useAppSelector(selectFromUnit);
  const { fontScale } = useWindowDimensions();
  const fittedFontSize = useFittedFontSize({
    characterCount: inputText.length + (symbol.length + 1) * SYMBOL_SCALE,
    // The system font scale is applied here, because an input has no adjustsFontSizeToFit.
    maxFontSize: TEXT_VARIANTS.input.fontSize * Math.min(fontScale, MAX_NUMERAL_FONT_SCALE),
    reservedWidth: RESERVED_WIDTH,
  });
  const fitsOnOneLine = fittedFontSize >= MIN_FONT_SIZE;
  const fontSize = Math.max(fittedFontSize, MIN_FONT_SIZE);

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        {fitsOnOneLine && (
          <View aria-hidden style={styles.symbolRow}>
            <AppText
              variant="input"
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.spacer, { fontSize }]}
            >
              {inputText || PLACEHOLDER}
            </AppText>
            <AppText
              variant="suffix"
              color="textSecondary"
              allowFontScaling={false}
              style={{ fontSize: fontSize * SYMBOL_SCALE }}
            >
              {symbol}
            </AppText>
          </View>
        )}
        <AppTextInput
          label="Value"
          variant="input"
          keyboardType="decimal-pad"
          placeholder={PLACEHOLDER}
          allowFontScaling={false}
          value={inputText}
          onChangeText={(text) => dispatch(setInputText(text))}
          {...inputProps}
          style={[StyleSheet.absoluteFill, { fontSize }]}
        />
      </View>
      {!fitsOnOneLine && (
        <AppText variant="caption" color="textSecondary">
          {inputText} {symbol}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  line: { minHeight: 48, justifyContent: 'center' },
  symbolRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  spacer: { flexShrink: 1, opacity: 0 },
});
