import { palettes, type ColorScheme } from '@household-care/core/theme';
import { DefaultTheme, type Theme } from '@react-navigation/native';

function navigationTheme(scheme: ColorScheme): Theme {
  const palette = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.brandInk,
      background: palette.canvas,
      card: palette.panel,
      text: palette.ink,
      border: palette.hairline,
      notification: palette.dangerSolid,
    },
  };
}

export const navigationThemes = { light: navigationTheme('light'), dark: navigationTheme('dark') };
