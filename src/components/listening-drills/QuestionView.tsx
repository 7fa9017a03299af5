import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { VoiceNote } from "@/components/ui/VoiceNote";
import type { ListeningDrill, ListeningQuestion } from "@/data/generated";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { signalAnswer } from "@/services/haptics";
import { playClips } from "@/stores/playback";
import { GAP } from "@/theme/tokens";

import { LISTENING_DRILLS } from "./listeningDrills";
import { OptionCard } from "./OptionCard";

type Props = {
  drill: ListeningDrill;
  question: ListeningQuestion;
  /** Undefined until the learner answers. */
  selectedIndex: number | undefined;
  onSelect: (index: number) => void;
};

/** The prompt before an answer; after a miss, the chosen option and then the right one. */
function listAutoplayKeys(
  { prompt, options, answerIndex }: ListeningQuestion,
  selectedIndex?: number,
) {
  if (selectedIndex === undefined) return [prompt.audioKey];
  if (selectedIndex === answerIndex) return [];
  return [selectedIndex, answerIndex].map((index) => options[index]!.line.audioKey);
}

export function QuestionView({ drill, question, selectedIndex, onSelect }: Props) {
  const { options, answerIndex } = question;
  const isAnswered = selectedIndex !== undefined;
  useAutoplay(listAutoplayKeys(question, selectedIndex));

  function getResult(index: number) {
    if (isAnswered && index === answerIndex) return "correct";
    return index === selectedIndex ? "incorrect" : null;
  }

  function pressOption(index: number) {
    if (isAnswered) return void playClips([{ audioKey: options[index]!.line.audioKey }]);
    signalAnswer(index === answerIndex);
    onSelect(index);
  }

  return (
    <>
      <View style={styles.promptArea}>
        {isAnswered ? (
          <Verdict drill={drill} question={question} isCorrect={selectedIndex === answerIndex} />
        ) : (
          <Prompt drill={drill} question={question} />
        )}
      </View>
      <View style={styles.options}>
        {options.map((option, index) => (
          <OptionCard
            key={index}
            option={option}
            optionStyle={LISTENING_DRILLS[drill].optionStyle}
            isAnswered={isAnswered}
            result={getResult(index)}
            onPress={() => pressOption(index)}
          />
        ))}
      </View>
    </>
  );
}

type PromptProps = Pick<Props, "drill" | "question">;

function Prompt({ drill, question: { prompt } }: PromptProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <AppText role="heading" variant={isShortScreen ? "heading" : "title"} isCentred>
        {LISTENING_DRILLS[drill].question}
      </AppText>
      <View style={isShortScreen ? styles.controlRow : styles.controlColumn}>
        <AudioButton
          audioKey={prompt.audioKey}
          label="Listen"
          variant="filled"
          size={isShortScreen ? 64 : 112}
        />
        <AudioButton audioKey={prompt.audioKey} label="Slow" speed="slow" isLabelShown />
      </View>
      <VoiceNote line={prompt} />
    </>
  );
}

function Verdict({ drill, question, isCorrect }: PromptProps & { isCorrect: boolean }) {
  const { tip, optionStyle } = LISTENING_DRILLS[drill];
  const isShortScreen = useIsShortScreen();
  const title = isCorrect ? "That’s it" : "Not quite";
  const note = question.note ?? (isCorrect ? null : tip);
  // The options of the other drills already show what was said.
  const isPromptShown = optionStyle === "figure" || optionStyle === "sentence";
  useAnnouncement([title, note].filter(Boolean).join(". "));
  return (
    <>
      {!isShortScreen && !isPromptShown && (
        <IconBadge
          name={isCorrect ? "check" : "ear-hearing"}
          tone={isCorrect ? "success" : "error"}
          size={88}
        />
      )}
      <AppText
        role="heading"
        variant={isShortScreen ? "title" : "display"}
        tone={isCorrect ? "success" : "error"}
        isCentred
      >
        {title}
      </AppText>
      {isPromptShown && (
        <View style={styles.controlRow}>
          <AudioButton audioKey={question.prompt.audioKey} label="Listen again" />
          <JapaneseText text={question.prompt} size={isShortScreen ? 20 : 26} />
        </View>
      )}
      {note !== null && (
        <AppText tone="secondary" isCentred>
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  promptArea: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: GAP },
  controlRow: { flexDirection: "row", alignItems: "center", gap: GAP, maxWidth: "100%" },
  controlColumn: { alignItems: "center", gap: 16, paddingTop: GAP },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
});
