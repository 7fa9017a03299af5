import { StyleSheet, View } from "react-native";

import { updatePreferences, usePreferencesStore, type Script } from "@/stores/preferences";

import { AppText } from "./AppText";
import { ListGroup } from "./ListGroup";
import { SegmentedControl } from "./SegmentedControl";
import { SwitchRow } from "./SwitchRow";

const SCRIPT_OPTIONS = [
  { value: "furigana", label: "Furigana" },
  { value: "kana", label: "Kana" },
  { value: "kanji", label: "Kanji" },
] as const;

const SCRIPT_DESCRIPTIONS: Record<Script, string> = {
  furigana: "Kanji, with small kana above to read them by",
  kana: "Sounds only, with no kanji",
  kanji: "As written in Japan, with no reading help",
};

const SPEED_OPTIONS = [
  { value: "normal", label: "Normal" },
  { value: "slow", label: "Slow" },
] as const;

/** The script and audio preferences, for Settings and for the player. */
export function PreferenceControls() {
  const { script, isRomajiShown, audioSpeed, isAutoplayEnabled } = usePreferencesStore();
  return (
    <ListGroup>
      <View style={styles.choice}>
        <AppText variant="heading">Script</AppText>
        <SegmentedControl
          label="Script"
          options={SCRIPT_OPTIONS}
          value={script}
          onChange={(value) => updatePreferences({ script: value })}
        />
        <AppText variant="caption" tone="secondary">
          {SCRIPT_DESCRIPTIONS[script]}
        </AppText>
      </View>
      <SwitchRow
        title="Show romaji"
        description="Japanese in English letters"
        value={isRomajiShown}
        onChange={(value) => updatePreferences({ isRomajiShown: value })}
      />
      <View style={styles.choice}>
        <AppText variant="heading">Audio speed</AppText>
        <SegmentedControl
          label="Audio speed"
          options={SPEED_OPTIONS}
          value={audioSpeed}
          onChange={(value) => updatePreferences({ audioSpeed: value })}
        />
      </View>
      <SwitchRow
        title="Play audio automatically"
        value={isAutoplayEnabled}
        onChange={(value) => updatePreferences({ isAutoplayEnabled: value })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6, paddingHorizontal: 16, paddingVertical: 12 },
});
