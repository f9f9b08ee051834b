export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

const light = {
  page: '#F4F6FB',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  border: '#E2E8F0',
  /** The outline of inputs and switches, which needs a 3:1 contrast. */
  controlBorder: '#8190A5',
  text: '#0F172A',
  textMuted: '#475569',
  /** For links, icons and outlines. */
  primary: '#1D4ED8',
  /** The background of filled controls, under `onFill`. */
  primaryFill: '#1D4ED8',
  onFill: '#FFFFFF',
  amount: '#1E3A8A',
  accent: '#0D9488',
  scrim: 'rgba(15, 23, 42, 0.5)',
  headline: '#1E3A8A',
  headlineMuted: '#C7D7FE',
  headlineAccent: '#5EEAD4',
  headlineWarning: '#FDE68A',
  headlineRule: 'rgba(255, 255, 255, 0.16)',
  info: '#1D4ED8',
  infoFill: '#EFF6FF',
  success: '#15703A',
  successFill: '#ECFDF5',
  warning: '#9A4A07',
  warningFill: '#FFF7ED',
  error: '#B91C1C',
  errorFill: '#FEF2F2',
  neutral: '#475569',
  neutralFill: '#F1F5F9',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#0B1220',
  card: '#151E30',
  inset: '#101828',
  border: '#273349',
  controlBorder: '#6B7A93',
  text: '#F1F5F9',
  textMuted: '#A7B4C8',
  primary: '#93B4FF',
  primaryFill: '#2563EB',
  onFill: '#FFFFFF',
  amount: '#DBE6FF',
  accent: '#2DD4BF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  headline: '#1A2F6E',
  headlineMuted: '#C7D7FE',
  headlineAccent: '#5EEAD4',
  headlineWarning: '#FDE68A',
  headlineRule: 'rgba(255, 255, 255, 0.16)',
  info: '#93B4FF',
  infoFill: '#14234A',
  success: '#5EE0A0',
  successFill: '#0C2B22',
  warning: '#FBBF55',
  warningFill: '#33230C',
  error: '#FCA5A5',
  errorFill: '#3A1519',
  neutral: '#A7B4C8',
  neutralFill: '#1F2A3F',
};

export const PALETTES = { light, dark };
