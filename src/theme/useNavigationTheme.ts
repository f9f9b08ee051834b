import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useThemeName } from './index';
import { PALETTES } from './palette';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

export function useNavigationTheme(): Theme {
  return NAVIGATION_THEMES[useThemeName()];
}
