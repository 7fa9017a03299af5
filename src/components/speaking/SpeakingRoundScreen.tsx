import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Hanamaru } from "@/components/ui/Hanamaru";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { prefetchAudio } from "@/data/audio";
import type { Line } from "@/data/generated";
import { usePracticeTimer } from "@/hooks/usePracticeTimer";
import { ColourScope } from "@/theme/ColourScope";
import type { UnitColour } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

import { PlayerHeader } from "./PlayerHeader";
import { SpeakView } from "./SpeakView";

type Props = StaticScreenProps<{
  /** A line with a lessonId is scored as that lesson's, and is free if the lesson is. */
  lines: (Line & { lessonId?: string | null })[];
  lessonId?: string;
  unitColour?: UnitColour;
}>;

/** Speaking practice outside a lesson's steps. The caller checks that the learner has access. */
export function SpeakingRoundScreen({ route }: Props) {
  const { lines, lessonId, unitColour } = route.params;
  const navigation = useNavigation();
  const [lineIndex, setLineIndex] = useState(0);
  const recordActivity = usePracticeTimer("speaking");
  const line = lines[lineIndex];

  useEffect(() => prefetchAudio(lines.map(({ audioKey }) => audioKey)), [lines]);

  function advanceRound() {
    recordActivity();
    if (lines.length === 1) navigation.goBack();
    else setLineIndex(lineIndex + 1);
  }

  return (
    <ColourScope unitColour={unitColour} isFullColour>
      {line ? (
        <SpeakView
          key={lineIndex}
          header={<PlayerHeader stepIndex={lineIndex} stepCount={lines.length} />}
          task={{ example: line }}
          prompt={{
            targetText: line.text,
            targetReading: line.reading,
            targetMeaning: line.meaning,
            lessonId: line.lessonId ?? lessonId,
          }}
          onContinue={advanceRound}
        />
      ) : (
        <Screen
          contentStyle={styles.result}
          footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
          <Hanamaru innerSize={112}>
            <Icon name="check-bold" size={78} />
          </Hanamaru>
          <AppText role="heading" variant="display" isCentred>
            Nicely done
          </AppText>
          <AppText isCentred>
            You practised {formatCount(lines.length, "sentence")}. Each try makes the next one
            easier.
          </AppText>
        </Screen>
      )}
    </ColourScope>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: "center", justifyContent: "center" },
});
