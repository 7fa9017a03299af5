import { useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useFocusedInputScroll } from "@/hooks/useFocusedInputScroll";
import { useAppTheme } from "@/theme/theme";

type Props = {
  hasHeader: boolean;
  hasFooter: boolean;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** In points. An overflow this small hides only the content's padding. */
const OVERFLOW_TOLERANCE = 4;

/** The scrolling part of a screen or sheet. A divider marks each edge that hides content. */
export function ScrollArea({ hasHeader, hasFooter, contentStyle, children }: Props) {
  const { colors } = useAppTheme();
  const { onLayout, onScroll, ...scrollProps } = useFocusedInputScroll();
  const metrics = useRef({ offset: 0, height: 0, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(change: Partial<typeof metrics.current>) {
    const { offset, height, contentHeight } = Object.assign(metrics.current, change);
    setHasContentAbove(offset > OVERFLOW_TOLERANCE);
    setHasContentBelow(height > 0 && contentHeight - height - offset > OVERFLOW_TOLERANCE);
  }

  const dividerStyle = [styles.divider, { backgroundColor: colors.outlineVariant }];
  return (
    <>
      {hasHeader && hasContentAbove && <View style={dividerStyle} />}
      <ScrollView
        {...scrollProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => {
          onLayout?.(event);
          updateMetrics({ height: event.nativeEvent.layout.height });
        }}
        onScroll={(event) => {
          onScroll?.(event);
          updateMetrics({ offset: event.nativeEvent.contentOffset.y });
        }}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {hasFooter && hasContentBelow && <View style={dividerStyle} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the height, so that the content does not move when a divider appears.
  divider: { height: 1, marginBottom: -1, zIndex: 1 },
});
