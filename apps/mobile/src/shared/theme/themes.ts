import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from "react-native-paper";
import { darkPalette, fixedColors, lightPalette, type Palette } from "./palettes";

interface AppTheme extends MD3Theme {
  colors: MD3Theme["colors"] & Palette["colors"] & typeof fixedColors;
  tones: Palette["tones"];
  shadows: Palette["shadows"];
  /** The `theme` prop of `NavigationContainer`. */
  navigation: NavigationTheme;
}

function createTheme(baseTheme: MD3Theme, { colors, tones, shadows }: Palette): AppTheme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      ...colors,
      ...fixedColors,
      onBackground: colors.onSurface,
      outline: colors.onSurfaceVariant,
      backdrop: colors.scrim,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.text,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: tones.primary.tint,
      onSecondaryContainer: tones.primary.text,
      error: tones.error.text,
      errorContainer: tones.error.tint,
      onErrorContainer: tones.error.text,
    },
    tones,
    shadows,
    navigation: {
      dark: baseTheme.dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: tones.error.text,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
