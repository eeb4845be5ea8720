import type { ColorToken } from '@/constants/theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning';

export const TONE_COLORS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentMuted' },
  success: { foreground: 'successText', background: 'successMuted' },
  warning: { foreground: 'warningText', background: 'warningMuted' },
};
