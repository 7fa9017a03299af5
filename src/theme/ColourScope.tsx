import { useMemo, type ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";

import { createTheme, useAppTheme } from "./theme";
import type { UnitColour } from "./tokens";

type Props = {
  /** Becomes the primary colour. Defaults to that of the enclosing scope. */
  unitColour?: UnitColour;
  /** Draws white content on the unit's strong colour, as the player does. */
  isFullColour?: boolean;
  children: ReactNode;
};

export function ColourScope({ unitColour, isFullColour = false, children }: Props) {
  const parentTheme = useAppTheme();
  const isDark = parentTheme.dark;
  const resolvedColour = unitColour ?? parentTheme.unitColour;
  const theme = useMemo(
    () => createTheme({ isDark, unitColour: resolvedColour, isFullColour }),
    [isDark, resolvedColour, isFullColour],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
