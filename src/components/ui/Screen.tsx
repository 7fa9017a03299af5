import { useIsFocused } from "@react-navigation/native";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { StatusBar } from "expo-status-bar";
import { use, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { useAppTheme } from "@/theme/theme";
import {
  GAP,
  MAXIMUM_BAR_FONT_SCALE,
  MAXIMUM_FOOTER_FONT_SCALE,
  SCREEN_MARGIN,
} from "@/theme/tokens";

import { FontScaleLimit } from "./fontScaleLimit";
import { ScrollArea } from "./ScrollArea";

type Props = {
  header?: ReactNode;
  /** Colours the status bar area and the header. */
  headerColour?: string;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  footerColour?: string;
  backgroundColour?: string;
  /** False when the content is a FlatList, which then supplies its own padding. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The frame of every screen: safe areas, status bar, keyboard avoidance and the sync banner. */
export function Screen({
  header,
  headerColour,
  footer,
  footerColour,
  backgroundColour,
  isScrollable = true,
  contentStyle,
  children,
}: Props) {
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, whose inset would otherwise be added to its height.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: backgroundColour ?? theme.colors.background }]}
    >
      {isFocused && <StatusBar style={theme.dark || theme.isFullColour ? "light" : "dark"} />}
      <View style={{ paddingTop: insets.top, backgroundColor: headerColour }}>
        <FontScaleLimit value={MAXIMUM_BAR_FONT_SCALE}>
          {isFocused && <SyncBanner />}
          {header}
        </FontScaleLimit>
      </View>
      {isScrollable ? (
        <ScrollArea
          hasHeader={Boolean(header)}
          hasFooter={Boolean(footer)}
          contentStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollArea>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      <View style={{ paddingBottom: bottomInset, backgroundColor: footerColour }}>
        <FontScaleLimit value={MAXIMUM_FOOTER_FONT_SCALE}>
          {footer && <View style={styles.footer}>{footer}</View>}
        </FontScaleLimit>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 14,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
  footer: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
});
