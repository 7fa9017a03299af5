import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "@/stores/connection";
import { ColourScope } from "@/theme/ColourScope";
import { useAppTheme } from "@/theme/theme";
import {
  GAP,
  MAXIMUM_FOOTER_FONT_SCALE,
  MAXIMUM_FONT_SCALE,
  SCREEN_MARGIN,
  SHEET_RADIUS,
} from "@/theme/tokens";

import { AppText } from "./AppText";
import { FontScaleLimit } from "./fontScaleLimit";
import { ScrollArea } from "./ScrollArea";
import { Toast } from "./Toast";

type Props = {
  /** Names the sheet for screen readers, and is its heading unless `isTitleHidden`. */
  title: string;
  isTitleHidden?: boolean;
  /** Fills the height below the screen's header, so that changing content does not resize it. */
  isTall?: boolean;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

const ENTRY_OFFSET = 160;
const ENTRY_MILLISECONDS = 180;
const DISMISS_DISTANCE = 80;
const HEADER_HEIGHT = 60;
/** Offline, the banner pushes the header down, so the sheet covers the header entirely. */
const BANNER_HEIGHT = 44;

/** A bottom sheet that is open while it is mounted and its screen is on top. */
export function Sheet(props: Props) {
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <ColourScope>
          {/* A sheet that opens from a header or footer would inherit its limit. */}
          <FontScaleLimit value={MAXIMUM_FONT_SCALE}>
            <SheetContent {...props} />
          </FontScaleLimit>
          <Toast />
        </ColourScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetContent({ title, isTitleHidden, isTall, onClose, footer, children }: Props) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const topMargin = useIsOnline() ? HEADER_HEIGHT : BANNER_HEIGHT;
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    },
  });

  useEffect(() => offset.set(withTiming(0, { duration: ENTRY_MILLISECONDS })), [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { paddingTop: insets.top + topMargin }]}
    >
      <Pressable
        role="button"
        aria-label={`Close ${title}`}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, !isTall && { backgroundColor: colors.backdrop }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isTall && styles.fill,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.handleArea}>
            <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
          </View>
        </GestureDetector>
        <ScrollArea hasHeader hasFooter={Boolean(footer)} contentStyle={styles.content}>
          {!isTitleHidden && (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          )}
          {children}
        </ScrollArea>
        <FontScaleLimit value={MAXIMUM_FOOTER_FONT_SCALE}>
          {footer && <View style={styles.footer}>{footer}</View>}
        </FontScaleLimit>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, justifyContent: "flex-end" },
  sheet: { flexShrink: 1, borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  handleArea: { alignItems: "center", paddingTop: 10, paddingBottom: 14 },
  handle: { width: 48, height: 5, borderRadius: 3 },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP },
  footer: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
});
