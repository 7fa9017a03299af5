import type { TextStyle } from "react-native";

export const WHITE = "#FFFFFF";
export const FLAME = "#E8590C";
export const GOLD = "#FFD166";
export const JAPANESE_FONT = "NotoSansJP_500Medium";

export const RADIUS = 12;
export const SHEET_RADIUS = 18;
export const SCREEN_MARGIN = 20;
export const GAP = 12;
export const MINIMUM_TARGET = 44;
/** WCAG's 200%. iOS goes up to 357%, at which few words fit a line. */
export const MAXIMUM_FONT_SCALE = 2;
// Beyond these, a header and a footer leave a small screen no room for its content.
export const MAXIMUM_BAR_FONT_SCALE = 1.3;
export const MAXIMUM_FOOTER_FONT_SCALE = 1.5;
/** In points. Titles stop growing here, as the system's own do, so that a word fits a line. */
export const MAXIMUM_SCALED_FONT_SIZE = 38;

export const LIGHT_COLOURS = {
  background: "#F1F1F4",
  surface: WHITE,
  outlineVariant: "#E2E3E8",
  outline: "#85889A",
  onSurface: "#17181C",
  onSurfaceVariant: "#5D606B",
  success: "#14512F",
  /** The marks are for rings and bars, which need less contrast than text. */
  successMark: "#1F7A4D",
  successContainer: "#DCF0E4",
  warning: "#664100",
  warningMark: "#C47A00",
  warningContainer: "#FBEBCB",
  error: "#B3261E",
  errorMark: "#C9372C",
  errorContainer: "#FBE0DE",
  inverseSurface: "#2B2D36",
  inverseOnSurface: "#F1F1F4",
  backdrop: "rgba(17, 18, 23, 0.45)",
};

export const DARK_COLOURS: typeof LIGHT_COLOURS = {
  background: "#111217",
  surface: "#1D1F27",
  outlineVariant: "#30333F",
  outline: "#777B8C",
  onSurface: "#F1F1F4",
  onSurfaceVariant: "#A4A8B5",
  success: "#9AD9B4",
  successMark: "#9AD9B4",
  successContainer: "#173527",
  warning: "#F0CC85",
  warningMark: "#F0CC85",
  warningContainer: "#3D2E0E",
  error: "#F5B0AA",
  errorMark: "#F5B0AA",
  errorContainer: "#4A1B18",
  inverseSurface: "#3A3D4A",
  inverseOnSurface: "#F1F1F4",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

/** Overlays for surfaces and tracks that are drawn on a unit's strong colour. */
export const FULL_COLOUR_SURFACE = "rgba(0, 0, 0, 0.2)";
export const FULL_COLOUR_SECONDARY_TEXT = "rgba(255, 255, 255, 0.88)";
export const FULL_COLOUR_TRACK = "rgba(255, 255, 255, 0.3)";

/** `strong` on `soft` is the light pair, and `pale` on `deep` the dark pair. */
export const UNIT_COLOURS = {
  indigo: { strong: "#2F4B9C", soft: "#DDE3F6", pale: "#A9BCF5", deep: "#27335A" },
  orange: { strong: "#AE411A", soft: "#F8E1D5", pale: "#F4AB86", deep: "#4A2617" },
  plum: { strong: "#96356B", soft: "#F4DDE9", pale: "#EDA6CB", deep: "#452036" },
  green: { strong: "#1F7050", soft: "#D6ECE0", pale: "#92D6B6", deep: "#18382B" },
  gold: { strong: "#85600E", soft: "#F4E8C8", pale: "#E8C878", deep: "#3D3012" },
  teal: { strong: "#146C7E", soft: "#D3EBF0", pale: "#8BD2E1", deep: "#153840" },
};

export type UnitColour = keyof typeof UNIT_COLOURS;

export const TEXT_STYLES = {
  display: { fontSize: 30, lineHeight: 38, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "700",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

/** A long list's `windowSize`, in viewport heights. The default of 21 mounts over 100 rows. */
export const LIST_WINDOW_SIZE = 5;
