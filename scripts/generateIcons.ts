// Renders the app icons and launch images from assets/mark.svg, which uses the light palette.
import { mkdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';

import { type Palette, PALETTES } from '@/constants/theme';

interface IconVariant {
  fileName: string;
  /** The width of the mark on the 1024-pixel canvas. */
  markSize: number;
  colors: Pick<Palette, 'text' | 'accent'>;
  /** Without it, the background is transparent. */
  background?: string;
}

const OUTPUT_DIRECTORY = 'assets/icons';
const CANVAS_SIZE = 1024;
const { light, dark } = PALETTES;

// An Android launcher shows only the central 61% of an adaptive icon for certain.
const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', markSize: 740, colors: light, background: light.background },
  { fileName: 'icon-dark.png', markSize: 740, colors: dark },
  { fileName: 'adaptive-foreground.png', markSize: 500, colors: light },
  { fileName: 'adaptive-monochrome.png', markSize: 500, colors: { ...dark, accent: dark.text } },
  { fileName: 'launch-light.png', markSize: CANVAS_SIZE, colors: light },
  { fileName: 'launch-dark.png', markSize: CANVAS_SIZE, colors: dark },
];

async function renderIcon({ fileName, markSize, colors, background }: IconVariant): Promise<void> {
  const svg = readFileSync('assets/mark.svg', 'utf8')
    .replace(light.text, colors.text)
    .replace(light.accent, colors.accent);
  const margin = (CANVAS_SIZE - markSize) / 2;
  await sharp(Buffer.from(svg))
    .resize(markSize)
    .flatten(background === undefined ? false : { background })
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: background ?? 'transparent',
    })
    .toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
void Promise.all(VARIANTS.map(renderIcon));
