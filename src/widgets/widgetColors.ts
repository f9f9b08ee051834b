import { PALETTES, type Palette } from '../theme/palette';

export type WidgetColors = Record<
  'background' | 'title' | 'figure' | 'caption' | 'note',
  `#${string}`
>;

function selectWidgetColors(palette: Palette): WidgetColors {
  return {
    background: palette.headline,
    title: palette.headlineAccent,
    figure: palette.onFill,
    caption: palette.headlineMuted,
    note: palette.headlineWarning,
  } as WidgetColors;
}

/** The widgets look like the Dashboard's headline card. */
export const WIDGET_COLORS = {
  light: selectWidgetColors(PALETTES.light),
  dark: selectWidgetColors(PALETTES.dark),
};
