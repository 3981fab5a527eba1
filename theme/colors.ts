export const TONES = ['primary', 'secondary', 'accent', 'success', 'warning', 'danger', 'neutral'] as const;

/** A tone has a foreground colour of its own name, and a tinted background named `<tone>Container`. */
export type Tone = (typeof TONES)[number];

export const lightColors = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F3F5',
  surfacePending: '#FFFBF4',
  plotBackground: '#F2F7FC',
  header: '#014F8F',
  headerControl: '#1F68A3',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#CFE5F8',
  textPrimary: '#212121',
  textSecondary: '#424242',
  textTertiary: '#616161',
  placeholder: '#6B6B6B',
  onPrimary: '#FFFFFF',
  onSolid: '#FFFFFF',
  inputBorder: '#8A8A8A',
  chartBar: '#4F93CE',
  divider: '#E3E5E8',
  scrim: 'rgba(0, 0, 0, 0.35)',
  shadow: 'rgba(0, 0, 0, 0.05)',
  photoBackdrop: '#000000',
  highlight: '#FFB74D',
  primary: '#01589F',
  primaryContainer: '#E3F2FD',
  secondary: '#00695C',
  secondaryContainer: '#E0F2F1',
  accent: '#5E35B1',
  accentContainer: '#F0EBFA',
  success: '#2E7D32',
  successContainer: '#E8F5E9',
  warning: '#A84B00',
  warningContainer: '#FFF3E0',
  danger: '#C62828',
  dangerContainer: '#FFEBEE',
  neutral: '#4B5563',
  neutralContainer: '#EEF0F3',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#121212',
  surface: '#1E1E1E',
  surfaceMuted: '#2A2A2A',
  surfacePending: '#262119',
  plotBackground: '#16202A',
  header: '#013F73',
  headerControl: '#175A91',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#CFE5F8',
  textPrimary: '#FFFFFF',
  textSecondary: '#E0E0E0',
  textTertiary: '#BDBDBD',
  placeholder: '#A3A3A3',
  onPrimary: '#012F57',
  onSolid: '#121212',
  inputBorder: '#8A8A8A',
  chartBar: '#4A86B8',
  divider: '#333333',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.05)',
  photoBackdrop: '#000000',
  highlight: '#FFB74D',
  primary: '#90CAF9',
  primaryContainer: '#132C42',
  secondary: '#80CBC4',
  secondaryContainer: '#14302D',
  accent: '#C5B3F0',
  accentContainer: '#29223D',
  success: '#81C784',
  successContainer: '#1B2F1F',
  warning: '#FFC56B',
  warningContainer: '#352810',
  danger: '#EF9A9A',
  dangerContainer: '#3A1B1D',
  neutral: '#C7CDD4',
  neutralContainer: '#2C2F33',
};

/** The logo looks the same in both themes. */
export const logoColors = { tile: '#FFFFFF', pin: '#014F8F', upperLine: '#E98A00', lowerLine: '#4F93CE' };

export function getContainerColor(tone: Tone): ColorName {
  return `${tone}Container`;
}
