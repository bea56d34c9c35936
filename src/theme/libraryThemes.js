import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './tokens';

function createLibraryThemes(colors, paperTheme, navigationTheme) {
  const { primary, onPrimary, background, surface, text, border, neutralFill } = colors;
  const paperColors = {
    primary,
    onPrimary,
    background,
    surface,
    onSurface: text,
    surfaceVariant: neutralFill,
  };
  const navigationColors = { primary, background, card: surface, text, border };
  return {
    paper: { ...paperTheme, colors: { ...paperTheme.colors, ...paperColors } },
    navigation: { ...navigationTheme, colors: { ...navigationTheme.colors, ...navigationColors } },
  };
}

const lightThemes = createLibraryThemes(lightColors, MD3LightTheme, DefaultTheme);
const darkThemes = createLibraryThemes(darkColors, MD3DarkTheme, DarkTheme);

export function getLibraryThemes(isDark) {
  return isDark ? darkThemes : lightThemes;
}
