import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { containsRomaji } from "@/utils/romaji";
import { countCodePoints } from "@/utils/text";

import { convertTurnText } from "./turnText";

type Props = {
  value: string;
  isTranscript: boolean;
  isSendDisabled: boolean;
  shouldFocus: boolean;
  leading: ReactNode;
  trailing: ReactNode;
  onChange: (value: string) => void;
  onSend: (jp: string) => void;
};

const MAXIMUM_TURN_LENGTH = 300;
const COUNTER_START_LENGTH = 250;
const TRANSCRIPT_MESSAGE = "We heard · edit it or send it";

/** The field has no maxLength and its text is never rewritten: either would break an IME. */
export function TextComposer({ value, isTranscript, onChange, onSend, ...props }: Props) {
  const jp = convertTurnText(value);
  const length = countCodePoints(jp);
  const isTooLong = length > MAXIMUM_TURN_LENGTH;
  const canSend = jp !== "" && !isTooLong && !props.isSendDisabled;
  const isPreviewShown = containsRomaji(value) && jp !== value.trim();
  useAnnouncement(isTranscript ? TRANSCRIPT_MESSAGE : null);
  useAnnouncement(isTooLong ? "Too long to send" : null);

  function sendText() {
    if (canSend) onSend(jp);
  }

  return (
    <View style={styles.composer}>
      {isTranscript && (
        <AppText variant="overline" tone="secondary">
          {TRANSCRIPT_MESSAGE}
        </AppText>
      )}
      {isPreviewShown && (
        <AppText tone="primary" numberOfLines={2} ellipsizeMode="head" style={styles.preview}>
          {jp}
        </AppText>
      )}
      <View style={styles.row}>
        {props.leading}
        <View style={styles.field}>
          <TextField
            label="Your reply"
            isLabelHidden
            isJapanese
            placeholder="Kana or romaji"
            multiline
            submitBehavior="submit"
            returnKeyType="send"
            autoFocus={props.shouldFocus}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={sendText}
          />
        </View>
        {value === "" ? (
          props.trailing
        ) : (
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="filled"
            isDisabled={!canSend}
            onPress={sendText}
          />
        )}
      </View>
      {length >= COUNTER_START_LENGTH && (
        <AppText variant="caption" tone={isTooLong ? "error" : "secondary"} style={styles.counter}>
          {`${isTooLong ? "Too long to send · " : ""}${length} / ${MAXIMUM_TURN_LENGTH}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 6 },
  preview: { fontSize: 17, lineHeight: 25 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  field: { flex: 1 },
  counter: { alignSelf: "flex-end" },
});
