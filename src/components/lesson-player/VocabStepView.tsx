import { useNavigation } from "@react-navigation/native";

import { LineCard } from "@/components/speaking/LineCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { LessonResponse, VocabStep } from "@/data/generated";

import type { StepProps } from "./stepProps";

type Props = StepProps<VocabStep> & { lesson: LessonResponse };

export function VocabStepView({ step, lesson, header, onContinue }: Props) {
  const navigation = useNavigation();
  const items = lesson.vocabulary.filter(({ id }) => step.itemIds.includes(id));
  const footer = (
    <>
      <Button
        label="Practise these words"
        icon="cards"
        variant="tonal"
        onPress={() => navigation.navigate("Drills", { lessonId: lesson.id })}
      />
      <Button label="Continue" onPress={onContinue} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <AppText role="heading" variant="overline" isCentred>
        Words from this lesson
      </AppText>
      {items.map(({ id, line }) => (
        <LineCard key={id} line={line} />
      ))}
    </Screen>
  );
}
