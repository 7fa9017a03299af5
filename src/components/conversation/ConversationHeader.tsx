import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { PreferenceControls } from "@/components/ui/PreferenceControls";
import { Sheet } from "@/components/ui/Sheet";
import { StackHeader } from "@/components/ui/StackHeader";
import type { SessionResponse } from "@/data/generated";

import { EndSheet } from "./EndSheet";
import { GoalChips } from "./GoalChips";
import { describeTurns } from "./labels";

type Props = { session: SessionResponse; onEnded: () => void };

export function ConversationHeader({ session, onEnded }: Props) {
  const [openSheet, setOpenSheet] = useState<"options" | "end" | null>(null);
  const closeSheet = () => setOpenSheet(null);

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
      {session.goals.length > 0 && <GoalChips goals={session.goals} />}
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
});
