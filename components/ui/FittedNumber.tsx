import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_NUMERAL_FONT_SCALE, TEXT_VARIANTS } from '@/constants/theme';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';

import { AppText, type AppTextProps } from './AppText';

interface FittedNumberProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** A unit symbol, in smaller grey type after the number. */
  suffix?: string;
  /** The part of the window width that the number cannot use. */
  reservedWidth: number;
}

const SUFFIX_SCALE = 0.6;
const LETTER_SPACING_EM = -0.025;

/** A number on one line that shrinks with its length, so it is never truncated. */
export function FittedNumber({
  text,
  suffix,
  reservedWidth,
  variant = 'result',
  style,
  ...textProps
}: FittedNumberProps): ReactElement {
  const suffixText = suffix ? ` ${suffix}` : '';
  const fontSize = useFittedFontSize({
    characterCount: text.length + suffixText.length * SUFFIX_SCALE,
    maxFontSize: TEXT_VARIANTS[variant].fontSize,
    reservedWidth,
  });
  return (
    <AppText
      isTabular
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}
      variant={variant}
      {...textProps}
      style={[styles.number, { fontSize, letterSpacing: fontSize * LETTER_SPACING_EM }, style]}
    >
      {text}
      {suffixText !== '' && (
        <AppText
          variant="suffix"
          color="textSecondary"
          style={{ fontSize: fontSize * SUFFIX_SCALE }}
        >
          {suffixText}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // adjustsFontSizeToFit does not scale a fixed lineHeight. If pixel rounding made the frame shorter
  // than that line, no size would fit, and both platforms would fall back to 4 points.
  number: { lineHeight: undefined, includeFontPadding: false },
});
