import { MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";

import {
  DARK_COLOURS,
  FULL_COLOUR_SECONDARY_TEXT,
  FULL_COLOUR_SURFACE,
  FULL_COLOUR_TRACK,
  LIGHT_COLOURS,
  UNIT_COLOURS,
  WHITE,
  type UnitColour,
} from "./tokens";

type ThemeOptions = { isDark: boolean; unitColour: UnitColour; isFullColour: boolean };

function createSurfaceColours(isDark: boolean, unitColour: UnitColour) {
  const base = isDark ? DARK_COLOURS : LIGHT_COLOURS;
  const { strong, soft, pale, deep } = UNIT_COLOURS[unitColour];
  return {
    ...base,
    primary: isDark ? pale : strong,
    onPrimary: isDark ? base.background : WHITE,
    primaryContainer: isDark ? deep : soft,
    inversePrimary: pale,
  };
}

function createFullColours(isDark: boolean, unitColour: UnitColour) {
  const { strong } = UNIT_COLOURS[unitColour];
  return {
    ...createSurfaceColours(isDark, unitColour),
    background: strong,
    surface: FULL_COLOUR_SURFACE,
    outline: WHITE,
    outlineVariant: FULL_COLOUR_TRACK,
    onSurface: WHITE,
    onSurfaceVariant: FULL_COLOUR_SECONDARY_TEXT,
    primary: WHITE,
    onPrimary: strong,
    primaryContainer: FULL_COLOUR_SURFACE,
  };
}

export function createTheme({ isDark, unitColour, isFullColour }: ThemeOptions) {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const colours = (isFullColour ? createFullColours : createSurfaceColours)(isDark, unitColour);
  const { surface } = colours;
  return {
    ...paperTheme,
    unitColour,
    isFullColour,
    colors: {
      ...paperTheme.colors,
      ...colours,
      // Paper's remaining roles default to purple, so each is mapped to a token.
      onBackground: colours.onSurface,
      onPrimaryContainer: colours.primary,
      surfaceVariant: colours.outlineVariant,
      secondary: colours.primary,
      secondaryContainer: colours.primaryContainer,
      onSecondaryContainer: colours.primary,
      tertiary: colours.primary,
      tertiaryContainer: colours.primaryContainer,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export type AppTheme = ReturnType<typeof createTheme>;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export type Tone = "primary" | "success" | "warning" | "error" | "neutral";

export function getToneColours({ colors }: AppTheme, tone: Tone) {
  if (tone === "neutral") return { foreground: colors.onSurface, container: colors.outlineVariant };
  return { foreground: colors[tone], container: colors[`${tone}Container`] };
}
