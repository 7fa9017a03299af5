import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { JapaneseField } from "@/components/ui/JapaneseField";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { convertRomajiToKana } from "@/utils/romaji";
import { countCodePoints } from "@/utils/text";

type Props = { value: string; onChange: (value: string) => void; onSubmit: (text: string) => void };

const MAXIMUM_ANSWER_LENGTH = 300;

export function TypedAnswerForm({ value, onChange, onSubmit }: Props) {
  const text = convertRomajiToKana(value);
  const isTooLong = countCodePoints(text) > MAXIMUM_ANSWER_LENGTH;
  const isValid = text !== "" && !isTooLong;
  const isShortScreen = useIsShortScreen();
  const checkProps = { label: "Check", isDisabled: !isValid, onPress: () => onSubmit(text) };
  const field = (
    <JapaneseField
      label="Your answer"
      isLabelHidden
      value={value}
      hint="Checked for grammar only."
      error={isTooLong ? `Use at most ${MAXIMUM_ANSWER_LENGTH} characters.` : undefined}
      onChangeText={onChange}
      returnKeyType="done"
      onSubmitEditing={() => isValid && onSubmit(text)}
    />
  );
  if (!isShortScreen)
    return (
      <>
        {field}
        <Button {...checkProps} />
      </>
    );
  // Above the keyboard, a second row would leave no room for the prompt.
  return (
    <View style={styles.row}>
      <View style={styles.field}>{field}</View>
      <IconButton {...checkProps} icon="arrow-up" variant="filled" size={52} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  field: { flex: 1 },
});
