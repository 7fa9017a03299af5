import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { PreferenceControls } from "@/components/ui/PreferenceControls";
import { Sheet } from "@/components/ui/Sheet";
import { StackHeader } from "@/components/ui/StackHeader";
import type { SessionResponse } from "@/data/generated";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { SCREEN_MARGIN } from "@/theme/tokens";

import { EndSheet } from "./EndSheet";
import { GoalChip } from "./GoalChip";
import { describeTurns } from "./labels";

type Props = { session: SessionResponse; onEnded: () => void };

export function ConversationHeader({ session, onEnded }: Props) {
  const [openSheet, setOpenSheet] = useState<"options" | "end" | null>(null);
  const isShortScreen = useIsShortScreen();
  const closeSheet = () => setOpenSheet(null);
  const chips = session.goals.map((goal) => <GoalChip key={goal.slug} goal={goal} />);

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="tune-variant"
        label="Text and audio"
        onPress={() => setOpenSheet("options")}
      />
      {session.state === "active" && (
        <Button
          label="End"
          accessibilityLabel="End session"
          variant="text"
          isCompact
          style={styles.end}
          onPress={() => setOpenSheet("end")}
        />
      )}
    </View>
  );

  return (
    <>
      <StackHeader title={session.title} subtitle={describeTurns(session)} action={actions} />
      {chips.length > 0 &&
        (isShortScreen ? (
          <ScrollView
            horizontal
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.goals}
          >
            {chips}
          </ScrollView>
        ) : (
          <View style={[styles.goals, styles.wrapped]}>{chips}</View>
        ))}
      {openSheet === "options" && (
        <Sheet title="Text and audio" onClose={closeSheet}>
          <PreferenceControls />
        </Sheet>
      )}
      {openSheet === "end" && <EndSheet session={session} onEnded={onEnded} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center" },
  end: { paddingHorizontal: 10 },
  goals: { flexDirection: "row", gap: 6, paddingHorizontal: SCREEN_MARGIN - 4, paddingBottom: 10 },
  wrapped: { flexWrap: "wrap", justifyContent: "center" },
});
