import { useWindowDimensions } from 'react-native';

/** The advance of one tabular Inter Bold digit, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.61;
/** Wider windows keep the sizes of this width. */
const REFERENCE_WINDOW_WIDTH = 390;

interface FontFitOptions {
  characterCount: number;
  maxFontSize: number;
  /** The part of the window width that the text cannot use: gutters, padding, adjacent controls. */
  reservedWidth: number;
}

/** The largest font size at which `characterCount` digits fit on one line. */
export function useFittedFontSize({
  characterCount,
  maxFontSize,
  reservedWidth,
}: FontFitOptions): number {
  const lineWidth = Math.min(useWindowDimensions().width, REFERENCE_WINDOW_WIDTH) - reservedWidth;
  return Math.min(maxFontSize, Math.floor(lineWidth / (characterCount * CHARACTER_WIDTH_EM)));
}
