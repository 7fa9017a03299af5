import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { prefetchAudio } from "@/data/audio";
import type { SessionResponse } from "@/data/generated";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useProfile } from "@/hooks/useProfile";
import { appendToDraft, useDraft } from "@/stores/conversationDrafts";
import { usePreferencesStore } from "@/stores/preferences";
import { useAppTheme } from "@/theme/theme";

import { Composer } from "./Composer";
import { ConversationHeader } from "./ConversationHeader";
import { HintList } from "./HintList";
import { OutgoingTurn } from "./OutgoingTurn";
import { TurnList } from "./TurnList";
import { useTurnSender } from "./useTurnSender";

type Props = {
  session: SessionResponse;
  /** True when the learner comes back from the summary to read it; nothing then plays by itself. */
  isRereading: boolean;
  onShowSummary: () => void;
};

function useLatestReply(session: SessionResponse, isSilent: boolean): void {
  const isAutoplayEnabled = usePreferencesStore((state) => state.isAutoplayEnabled);
  const reply = isSilent ? undefined : session.turns.findLast(({ role }) => role === "ai");
  const audioKeys = reply?.audioKeys;
  useAutoplay(audioKeys ?? []);
  // The later sentences are synthesised while the first one plays.
  useEffect(() => prefetchAudio(audioKeys ?? []), [audioKeys]);
  useAnnouncement(reply && !isAutoplayEnabled ? reply.jp : null);
}

export function Chat({ session, isRereading, onShowSummary }: Props) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const sender = useTurnSender(session);
  const draft = useDraft(session.id);
  const level = useProfile()?.level;
  const isShortScreen = useIsShortScreen();
  const isLocked = !useHasSubscription() && session.requiresSubscription;
  const canReply = session.state === "active" && !isLocked;
  // On a short screen, hints would push the partner's question out of view.
  const [areHintsShown, setAreHintsShown] = useState(
    !isShortScreen && (level === "beginner" || level === "elementary"),
  );
  const isWaiting = canReply && sender.unsentTurn === null && draft.text === "";
  useLatestReply(session, isRereading);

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
    >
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
