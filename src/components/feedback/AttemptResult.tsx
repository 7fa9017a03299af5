import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { prefetchAudio } from "@/data/audio";
import type { AttemptResponse, Line } from "@/data/generated";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { signalAnswer } from "@/services/haptics";
import { useAppTheme } from "@/theme/theme";

import { listBeats } from "./beats";
import { ExampleRow } from "./ExampleRow";
import { IssueList } from "./IssueList";
import { MoraStrip } from "./MoraStrip";
import { SentenceRow } from "./SentenceRow";
import { findMistakenWords, getHeadline, getScoreTone, getSummary } from "./verdict";

type Props = { attempt: AttemptResponse; example: Line | undefined };

export function AttemptResult({ attempt, example }: Props) {
  const { colors } = useAppTheme();
  const { score, audioKey, annotatedTranscript, correction, morae, issues } = attempt;
  const isShortScreen = useIsShortScreen();
  const tone = getScoreTone(score ?? 0);
  const headline = getHeadline(attempt);
  useAnnouncement(score === null ? headline : `${headline}. Score ${score}.`);
  useEffect(() => signalAnswer(tone === "success"), [tone]);
  useEffect(() => prefetchAudio(audioKey === null ? [] : [audioKey]), [audioKey]);

  return (
    <>
      <View style={styles.verdict}>
        {score !== null && (
          <ProgressRing
            label={`Score ${score} out of 100`}
            text={String(score)}
            fraction={score / 100}
            size={isShortScreen ? 56 : 74}
            colour={colors[`${tone}Mark`]}
          />
        )}
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {headline}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {getSummary(attempt)}
          </AppText>
        </View>
      </View>
      {attempt.outcome === "matched" && morae.length > 0 && (
        <MoraStrip morae={listBeats(attempt)} />
      )}
      {/* On a short screen, what to fix would otherwise be out of sight. */}
      {isShortScreen && <IssueList attempt={attempt} />}
      {example && <ExampleRow line={example} />}
      {annotatedTranscript && (
        <SentenceRow
          text={annotatedTranscript}
          markedWords={findMistakenWords(annotatedTranscript, issues)}
          tone="neutral"
          {...(audioKey === null
            ? { overline: "You typed", icon: "keyboard-outline" }
            : { overline: "We heard", audioKey, playLabel: "Play your recording" })}
        />
      )}
      {correction && (
        <SentenceRow overline="Better" text={correction} icon="check" tone="success" />
      )}
      {!isShortScreen && <IssueList attempt={attempt} />}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: "row", alignItems: "center", gap: 16 },
  text: { flex: 1, gap: 2 },
});
