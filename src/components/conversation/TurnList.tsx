import { useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { SessionResponse } from "@/data/generated";
import { GAP, SCREEN_MARGIN } from "@/theme/tokens";

import { SCRIPTED_PARTNER_NOTE } from "./labels";
import { LearnerTurn } from "./LearnerTurn";
import { PartnerTurn } from "./PartnerTurn";

type Props = {
  session: SessionResponse;
  /** A change scrolls to the latest turn, even if the learner had scrolled up. */
  scrollKey: string;
  /** Follows the last turn. */
  children: ReactNode;
};

/** Scrolling up by more than this, in points, stops the list from following its end. */
const FOLLOW_DISTANCE = 60;

/** Not virtualised, because a session has at most 40 turns. */
export function TurnList({ session, scrollKey, children }: Props) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const scroll = useRef({ isFollowing: true, endOffset: 0 });

  function followEnd() {
    if (scroll.current.isFollowing) scrollView.current?.scrollToEnd({ animated: false });
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const endOffset = contentSize.height - layoutMeasurement.height;
    // A change of size also fires scroll events, which are not the learner's.
    if (endOffset === scroll.current.endOffset) {
      scroll.current.isFollowing = endOffset - contentOffset.y < FOLLOW_DISTANCE;
    }
    scroll.current.endOffset = endOffset;
  }

  useEffect(() => {
    scroll.current.isFollowing = true;
    scrollView.current?.scrollToEnd({ animated: false });
  }, [scrollKey]);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
      onLayout={followEnd}
      onContentSizeChange={followEnd}
      contentContainerStyle={styles.content}
    >
      <View style={styles.introduction}>
        <AppText variant="caption" isCentred>
          {session.description}
        </AppText>
        {session.isScripted && (
          <AppText variant="footnote" tone="secondary" isCentred>
            {SCRIPTED_PARTNER_NOTE}
          </AppText>
        )}
      </View>
      {session.turns.map((turn) =>
        turn.role === "ai" ? (
          <PartnerTurn key={turn.id} turn={turn} />
        ) : (
          <LearnerTurn key={turn.id} turn={turn} />
        ),
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 14 },
  introduction: { gap: 4, paddingHorizontal: GAP },
});
