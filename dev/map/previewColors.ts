import type { ColorScheme } from '@/constants/theme';

export type PreviewColors = Record<
  'block' | 'street' | 'park' | 'water' | 'continent' | 'graticule',
  string
>;

export const PREVIEW_COLORS: Record<ColorScheme, PreviewColors> = {
  light: {
    block: '#EFECE5',
    street: '#FFFFFF',
    park: '#DCE8D3',
    water: '#CFE2F0',
    continent: '#FAF8F3',
    graticule: '#5B86A826',
  },
  dark: {
    block: '#141416',
    street: '#29292D',
    park: '#17241B',
    water: '#0F2030',
    continent: '#34363B',
    graticule: '#9CC4E81A',
  },
};

export const MARKER_SHADOW_COLOR = '#00000010';
