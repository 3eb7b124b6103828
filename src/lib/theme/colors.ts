export const lightColors = {
  background: '#F7F7F4',
  surface: '#FFFFFF',
  surfaceMuted: '#EFF0EC',
  /** The selected segment, which lies on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#DFE1DC',
  /** Unchecked radios and switches, which need a 3:1 contrast with the surface. */
  controlOutline: '#868E88',
  text: '#141714',
  textSecondary: '#4F5752',
  textCaption: '#656D67',
  accent: '#B4532A',
  onAccent: '#FFFFFF',
  accentText: '#9A4522',
  accentTint: '#F7E9E1',
  successText: '#1F7349',
  successTint: '#E3F2E9',
  warningText: '#785400',
  warningTint: '#FFF3D1',
  error: '#B3261E',
  errorText: '#B3261E',
  errorTint: '#FDE9E7',
  surfaceInverse: '#1B211E',
  textInverse: '#FFFFFF',
  backdrop: 'rgba(14, 16, 15, 0.55)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0E100F',
  surface: '#181B19',
  surfaceMuted: '#232825',
  surfaceRaised: '#3A413C',
  border: '#343A35',
  controlOutline: '#6C756E',
  text: '#F5F6F3',
  textSecondary: '#C4CAC5',
  textCaption: '#A4ADA6',
  accent: '#B4532A',
  onAccent: '#FFFFFF',
  accentText: '#EBA581',
  accentTint: '#3A2318',
  successText: '#7FD3A4',
  successTint: '#15301F',
  warningText: '#E7BD62',
  warningTint: '#2E260F',
  error: '#B3261E',
  errorText: '#F0A19A',
  errorTint: '#351816',
  surfaceInverse: '#F5F6F3',
  textInverse: '#141714',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'successText', background: 'successTint' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  error: { foreground: 'errorText', background: 'errorTint' },
};
