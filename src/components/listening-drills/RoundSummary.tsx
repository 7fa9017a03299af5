import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { AudioButton } from "@/components/ui/AudioButton";
import { Button } from "@/components/ui/Button";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { ListGroup } from "@/components/ui/ListGroup";
import { RoundScore } from "@/components/ui/RoundScore";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import type { ListeningQuestion } from "@/data/generated";
import { GAP } from "@/theme/tokens";

type Props = {
  title: string;
  questions: ListeningQuestion[];
  selectedIndices: number[];
  onRestart: () => void;
};

export function RoundSummary({ title, questions, selectedIndices, onRestart }: Props) {
  const navigation = useNavigation();
  const missedPrompts = questions
    .filter(({ answerIndex }, index) => selectedIndices[index] !== answerIndex)
    .map(({ prompt }) => prompt);
  const footer = (
    <>
      <Button label="Another round" variant="tonal" onPress={onRestart} />
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen header={<StackHeader title={title} exit="close" />} footer={footer}>
      <RoundScore
        correctCount={questions.length - missedPrompts.length}
        totalCount={questions.length}
        outcome="heard right"
      />
      {missedPrompts.length > 0 && (
        <Section title="Worth another listen">
          <ListGroup>
            {missedPrompts.map((prompt, index) => (
              <View key={index} style={styles.row}>
                <View style={styles.text}>
                  <JapaneseText text={prompt} size={20} />
                  <AppText variant="caption">{prompt.meaning}</AppText>
                </View>
                <AudioButton audioKey={prompt.audioKey} label={`Play ${prompt.romaji}`} />
              </View>
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP, padding: GAP, paddingLeft: 16 },
  text: { flex: 1 },
});
