import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { JapaneseField } from "@/components/ui/JapaneseField";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { useAutoplay } from "@/hooks/useAutoplay";
import { signalAnswer } from "@/services/haptics";
import { GAP } from "@/theme/tokens";
import { shuffleItems } from "@/utils/shuffle";

import { createBlank } from "./blanks";
import { BlankVerdict, type Verdict } from "./BlankVerdict";
import { DrillFrame } from "./DrillFrame";
import { formatMeanings, scoreItems, type DrillProps } from "./drillItems";
import { DRILL_MODES } from "./drillModes";
import { judgeAnswer } from "./typedAnswers";
import { useDrillTimer } from "./useDrillTimer";

const MAXIMUM_BLANKS = 10;

export function FillInDrill({ source, onFinish }: DrillProps) {
  const [blanks] = useState(() =>
    shuffleItems(source.items.flatMap((item) => createBlank(item) ?? [])).slice(0, MAXIMUM_BLANKS),
  );
  const [index, setIndex] = useState(0);
  const [typedText, setTypedText] = useState("");
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const [missedIds, setMissedIds] = useState<string[]>([]);
  const noteAnswer = useDrillTimer(source);
  const blank = blanks[index]!;
  const isEmpty = typedText.trim() === "";
  useAutoplay(verdict ? [blank.example.audioKey] : []);

  function recordVerdict(nextVerdict: Verdict) {
    noteAnswer();
    signalAnswer(nextVerdict === "correct");
    setVerdict(nextVerdict);
    if (nextVerdict !== "correct") setMissedIds([...missedIds, blank.item.id]);
  }

  function checkAnswer() {
    if (!isEmpty) recordVerdict(judgeAnswer(typedText, blank));
  }

  function advanceBlank() {
    const items = blanks.map(({ item }) => item);
    if (index + 1 === blanks.length) return onFinish(scoreItems(items, missedIds));
    setIndex(index + 1);
    setTypedText("");
    setVerdict(null);
  }

  const footer = verdict ? (
    <>
      <BlankVerdict verdict={verdict} blank={blank} />
      <Button label="Continue" onPress={advanceBlank} />
    </>
  ) : (
    <View style={styles.buttons}>
      <Button
        label="Show me"
        variant="tonal"
        style={styles.fill}
        onPress={() => recordVerdict("skipped")}
      />
      <Button label="Check" isDisabled={isEmpty} style={styles.fill} onPress={checkAnswer} />
    </View>
  );

  return (
    <DrillFrame
      title={DRILL_MODES.fillIn.title}
      index={index}
      count={blanks.length}
      footer={footer}
    >
      <Card>
        <View style={styles.sentence}>
          <View style={styles.fill}>
            {verdict ? (
              <JapaneseText text={blank.example} size={24} />
            ) : (
              <JapaneseText text={blank.sentence} size={24} />
            )}
          </View>
          {verdict && <AudioButton audioKey={blank.example.audioKey} label="Play the sentence" />}
        </View>
        <AppText tone="secondary">{blank.example.meaning}</AppText>
      </Card>
      <JapaneseField
        key={index}
        label={`The word for “${formatMeanings(blank.item)}”`}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={checkAnswer}
        readOnly={verdict !== null}
        returnKeyType="done"
        autoFocus
      />
    </DrillFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sentence: { flexDirection: "row", alignItems: "center", gap: 8 },
  buttons: { flexDirection: "row", gap: GAP },
});
