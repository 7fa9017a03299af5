import { useRef, useState, type ReactNode } from "react";
import { ScrollView, type StyleProp, type ViewStyle } from "react-native";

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

  return (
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
      style={{
        borderTopWidth: hasHeader ? 1 : 0,
        borderTopColor: hasContentAbove ? colors.outlineVariant : "transparent",
        borderBottomWidth: hasFooter ? 1 : 0,
        borderBottomColor: hasContentBelow ? colors.outlineVariant : "transparent",
      }}
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
}
