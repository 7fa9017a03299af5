import { Children, use, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useAppTheme } from "@/theme/theme";
import { JAPANESE_FONT, MAXIMUM_SCALED_FONT_SIZE, TEXT_STYLES } from "@/theme/tokens";

import { FontScaleLimit } from "./fontScaleLimit";

type Props = TextProps & {
  variant?: keyof typeof TEXT_STYLES;
  tone?: "default" | "secondary" | "primary" | "success" | "warning" | "error";
  isCentred?: boolean;
};

// CJK punctuation, kana, ideographs (with extensions) and full-width forms.
const JAPANESE_RUN = /([\u3000-\u30ff\u3400-\u9fff\uff00-\uffef\u{20000}-\u{2ffff}]+)/u;

/** Android can draw Japanese with Chinese glyph forms, so Japanese runs get the bundled font. */
function applyJapaneseFont(child: ReactNode): ReactNode {
  if (typeof child !== "string" || !JAPANESE_RUN.test(child)) return child;
  // Splitting on a capture group puts the matches at the odd indexes.
  return child.split(JAPANESE_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={styles.japanese}>
        {run}
      </Text>
    ),
  );
}

/** Without a language tag, VoiceOver can read text that is all kanji as Chinese. */
function isAllJapanese(children: ReactNode): boolean {
  return typeof children === "string" && JAPANESE_RUN.exec(children)?.[0] === children;
}

export function AppText({
  variant = "body",
  tone = "default",
  isCentred = false,
  style,
  children,
  ...textProps
}: Props) {
  const { colors } = useAppTheme();
  const variantScaleLimit = MAXIMUM_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize;
  const toneColours = { ...colors, default: colors.onSurface, secondary: colors.onSurfaceVariant };
  return (
    <Text
      maxFontSizeMultiplier={Math.min(use(FontScaleLimit), variantScaleLimit)}
      accessibilityLanguage={isAllJapanese(children) ? "ja-JP" : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: toneColours[tone] },
        isCentred && styles.centred,
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, applyJapaneseFont)}
    </Text>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: "center" },
  // The font file has one weight, and Android falls back to the system font for any other.
  japanese: { fontFamily: JAPANESE_FONT, fontWeight: "400" },
});
