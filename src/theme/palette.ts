const sharedColours = {
  success: '#15803D',
  danger: '#D92D2D',
  neutral: '#64748B',
  onFill: '#FFFFFF',
  onFillMuted: '#DEE8FC',
  onFillTint: 'rgba(255, 255, 255, 0.14)',
  onFillLine: 'rgba(255, 255, 255, 0.4)',
  accent: '#C8F53C',
  onAccent: '#14210A',
  caution: '#FDE68A',
  goalkeeper: '#E0A106',
  pitchDark: '#17753C',
  pitchLight: '#1A8043',
  pitchLine: 'rgba(255, 255, 255, 0.55)',
  scrim: 'rgba(6, 11, 22, 0.55)',
  transparent: 'transparent',
};

export const lightColours = {
  ...sharedColours,
  background: '#F3F7FD',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF2FA',
  surfaceInverse: '#0F1B33',
  text: '#0F1B33',
  textMuted: '#5A6781',
  textInverse: '#FFFFFF',
  border: '#DCE4F0',
  borderStrong: '#8190AB',
  primary: '#1D5BE0',
  primaryText: '#1D5BE0',
  primaryTint: '#E1EBFE',
  warning: '#9A5B00',
  warningTint: '#FEF1D2',
  successText: '#126C34',
  successTint: '#DCF5E5',
  dangerText: '#BD1F1F',
  dangerTint: '#FDE5E5',
};

export type Colours = typeof lightColours;
export type ColourName = keyof Colours;

export const darkColours: Colours = {
  ...sharedColours,
  background: '#0A101C',
  surface: '#141D2F',
  surfaceMuted: '#1D2940',
  surfaceInverse: '#F1F5FB',
  text: '#F1F5FB',
  textMuted: '#9AA8C0',
  textInverse: '#0F1B33',
  border: '#26334D',
  borderStrong: '#66779A',
  primary: '#2F6FED',
  primaryText: '#8AB4FF',
  primaryTint: '#1A2C52',
  warning: '#FBBF24',
  warningTint: '#3A2E10',
  successText: '#5EDC8C',
  successTint: '#11301F',
  dangerText: '#FF9494',
  dangerTint: '#3D171B',
};

export interface Gradients {
  header: readonly [string, string];
  scoreboard: readonly [string, string];
}

export const lightGradients: Gradients = {
  header: ['#12368F', '#1D5BE0'],
  scoreboard: ['#0B1630', '#16306B'],
};

export const darkGradients: Gradients = { ...lightGradients, header: ['#0E1F4A', '#173F9E'] };

/** Each pair is a tint and a shade of one hue; the dark theme exchanges them. */
export const avatarColourPairs = [
  ['#D7F3F6', '#0F5560'],
  ['#D9E5FB', '#143C7A'],
  ['#FAE6D5', '#6B3410'],
  ['#EBD9F8', '#4E1A75'],
  ['#D6F6E8', '#0F5A3E'],
  ['#FADAE3', '#771636'],
  ['#F6F0C8', '#564A08'],
] as const;

/** The shirt colours that a custom team can choose, by accessible name. */
export const shirtColours = {
  Red: '#DC2F33',
  Claret: '#7A1F3D',
  Orange: '#FF8A1F',
  Amber: '#F5B301',
  Yellow: '#FDE047',
  Lime: '#A3E635',
  Green: '#16A34A',
  Teal: '#14A39A',
  'Sky blue': '#6CC3F5',
  Blue: '#2F6FED',
  Navy: '#172B69',
  Purple: '#8B5CF6',
  Pink: '#EC5FA8',
  White: '#F8FAFC',
  Grey: '#8A94A6',
  Black: '#171A21',
};
