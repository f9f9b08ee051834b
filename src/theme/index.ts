import { Appearance, PixelRatio, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Palette } from './palette';

export type { ColorName, Palette, Tone } from './palette';

export const MIN_TOUCH_SIZE = 44;

/** WCAG asks for 200%. iOS offers up to 357%, where one word is wider than a small phone. */
export const MAX_FONT_SCALE = 2;

export function getTextScale(): number {
  return Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
}

export const gaps = { tight: 4, small: 6, medium: 10, large: 12, card: 14, page: 16, section: 24 };

export const radii = { control: 10, row: 12, card: 14, headline: 16, sheet: 20, pill: 999 };

export const textStyles = {
  display: { fontSize: 48, fontWeight: '900' },
  amount: { fontSize: 32, fontWeight: '900' },
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 16, fontWeight: '700' },
  action: { fontSize: 16, fontWeight: '800' },
  strong: { fontSize: 14, fontWeight: '700' },
  body: { fontSize: 14, fontWeight: '400', lineHeight: 20 },
  label: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 12, fontWeight: '500' },
  overline: { fontSize: 12, fontWeight: '800', textTransform: 'uppercase' },
  tag: { fontSize: 11, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const pressedStyle: ViewStyle = { opacity: 0.85, transform: [{ scale: 0.98 }] };

// One listener serves every component, so that all of them change theme in the same render.
const useAppearanceStore = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearanceStore.setState({ colorScheme }));

export function useThemeName(): keyof typeof PALETTES {
  return useAppearanceStore(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'));
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Returns a hook that gives the style sheet for the system's light or dark setting. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
) {
  const sheets: Partial<Record<keyof typeof PALETTES, Styles>> = {};
  const getSheet = (themeName: keyof typeof PALETTES): Styles =>
    (sheets[themeName] ??= StyleSheet.create(buildStyles(PALETTES[themeName])));
  return function useStyles(): Styles {
    return getSheet(useThemeName());
  };
}
