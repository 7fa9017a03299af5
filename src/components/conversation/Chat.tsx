import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { SessionResponse } from "@/data/generated";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useProfile } from "@/hooks/useProfile";
import { appendToDraft, useDraft, usePendingRecordingId } from "@/stores/conversationDrafts";
import { useAppTheme } from "@/theme/theme";

import { Composer } from "./Composer";
import { ConversationHeader } from "./ConversationHeader";
import { HintList } from "./HintList";
import { OutgoingTurn } from "./OutgoingTurn";
import { ReplyAutoplay } from "./ReplyAutoplay";
import { TurnList } from "./TurnList";
import { useTurnSender } from "./useTurnSender";

type Props = {
  session: SessionResponse;
  /** True when the learner comes back from the summary to read it; nothing then plays by itself. */
  isRereading: boolean;
  onShowSummary: () => void;
};

export function Chat({ session, isRereading, onShowSummary }: Props) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const sender = useTurnSender(session);
  const draft = useDraft(session.id);
  const recordingId = usePendingRecordingId(session.id);
  const level = useProfile()?.level;
  const isShortScreen = useIsShortScreen();
  const isLocked = !useHasSubscription() && session.requiresSubscription;
  const canReply = session.state === "active" && !isLocked;
  // On a short screen, hints would push the partner's question out of view.
  const [areHintsShown, setAreHintsShown] = useState(
    !isShortScreen && (level === "beginner" || level === "elementary"),
  );
  const isWaiting = canReply && !sender.unsentTurn && !recordingId && draft.text === "";
  const reply = session.turns.findLast(({ role }) => role === "ai");

  function renderFooter() {
    if (session.state === "ended") return <Button label="See summary" onPress={onShowSummary} />;
    if (isLocked) {
      return (
        <>
          <AppText variant="caption" tone="secondary" isCentred>
            This conversation is part of the full course. Subscribe to carry on.
          </AppText>
          <Button label="See plans" onPress={() => navigation.navigate("Paywall", {})} />
        </>
      );
    }
    return (
      <Composer
        sessionId={session.id}
        sender={sender}
        areHintsShown={areHintsShown}
        onToggleHints={() => setAreHintsShown(!areHintsShown)}
      />
    );
  }

  return (
    <Screen
      header={<ConversationHeader session={session} onEnded={onShowSummary} />}
      headerColour={colors.surface}
      footer={renderFooter()}
      footerColour={colors.surface}
      isScrollable={false}
      contentStyle={{ borderColor: colors.outlineVariant, borderTopWidth: 1, borderBottomWidth: 1 }}
    >
      {reply && !isRereading && <ReplyAutoplay key={reply.id} reply={reply} />}
      <TurnList
        session={session}
        scrollKey={[session.turnCount, sender.unsentTurn?.id, areHintsShown].join()}
      >
        {sender.unsentTurn && (
          <OutgoingTurn turn={sender.unsentTurn} sender={sender} canRetry={canReply} />
        )}
        {isWaiting && areHintsShown && session.hints.length > 0 && (
          <HintList
            hints={session.hints}
            onSelect={({ text }) => appendToDraft(session.id, text, null)}
          />
        )}
      </TurnList>
    </Screen>
  );
}
