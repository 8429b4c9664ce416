import type { ColourName } from '@/theme';

export const toneColours = {
  primary: { background: 'primaryTint', foreground: 'primaryText' },
  warning: { background: 'warningTint', foreground: 'warning' },
  success: { background: 'successTint', foreground: 'successText' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  accent: { background: 'accent', foreground: 'onAccent' },
  caution: { background: 'caution', foreground: 'onAccent' },
  onFill: { background: 'onFillTint', foreground: 'onFill' },
} satisfies Record<string, { background: ColourName; foreground: ColourName }>;

export type Tone = keyof typeof toneColours;
