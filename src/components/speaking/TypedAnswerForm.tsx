import { Button } from "@/components/ui/Button";
import { JapaneseField } from "@/components/ui/JapaneseField";
import { convertRomajiToKana } from "@/utils/romaji";
import { countCodePoints } from "@/utils/text";

type Props = { value: string; onChange: (value: string) => void; onSubmit: (text: string) => void };

const MAXIMUM_ANSWER_LENGTH = 300;

export function TypedAnswerForm({ value, onChange, onSubmit }: Props) {
  const text = convertRomajiToKana(value);
  const isTooLong = countCodePoints(text) > MAXIMUM_ANSWER_LENGTH;
  const isValid = text !== "" && !isTooLong;
  return (
    <>
      <JapaneseField
        label="Your answer"
        isLabelHidden
        value={value}
        hint="Checked for grammar, not sound."
        error={isTooLong ? `Use at most ${MAXIMUM_ANSWER_LENGTH} characters.` : undefined}
        onChangeText={onChange}
        returnKeyType="done"
        onSubmitEditing={() => isValid && onSubmit(text)}
      />
      <Button label="Check" isDisabled={!isValid} onPress={() => onSubmit(text)} />
    </>
  );
}
