import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { describeError } from "@/data/errors";
import type { UnsentTurn } from "@/stores/conversationDrafts";
import { useAppTheme } from "@/theme/theme";

import { Bubble } from "./Bubble";
import type { TurnSender } from "./useTurnSender";

type Props = { turn: UnsentTurn; sender: TurnSender; canRetry: boolean };

/** The learner's turn from Send until the server has stored it. */
export function OutgoingTurn({ turn, sender, canRetry }: Props) {
  const { colors } = useAppTheme();
  return (
    <>
      <Bubble speaker="user">
        <AppText style={[styles.text, { color: colors.onPrimary }]}>{turn.jp}</AppText>
      </Bubble>
      {sender.isSending ? (
        <Bubble speaker="ai">
          <ActivityIndicator aria-label="Waiting for the reply" color={colors.onSurfaceVariant} />
        </Bubble>
      ) : (
        <Notice message={sender.error ? describeError(sender.error) : "This reply wasn’t sent."} />
      )}
      {!sender.isSending && canRetry && (
        <View style={styles.actions}>
          <Button label="Edit" variant="tonal" isCompact onPress={() => sender.editTurn(turn)} />
          <Button label="Retry" icon="refresh" isCompact onPress={() => sender.retryTurn(turn)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 18, lineHeight: 25 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 8 },
});
