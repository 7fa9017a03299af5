import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { LineCard } from "@/components/speaking/LineCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import type { ListenStep } from "@/data/generated";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { playClips, stopPlayback, usePlaybackStore } from "@/stores/playback";
import type { AudioSpeed } from "@/stores/preferences";
import { GAP } from "@/theme/tokens";

import type { StepProps } from "./stepProps";

export function ListenStepView({ step, header, onContinue }: StepProps<ListenStep>) {
  const [isTranscriptShown, setIsTranscriptShown] = useState(false);
  const isShortScreen = useIsShortScreen();
  const playback = usePlaybackStore((state) => state.playback);
  const currentLine = step.lines.find(({ audioKey }) => audioKey === playback?.clip.audioKey);
  const audioKeys = step.lines.map(({ audioKey }) => audioKey);
  const speakers = [...new Set(step.lines.map(({ speaker }) => speaker))];
  useAutoplay(audioKeys);

  const playDialogue = (speed?: AudioSpeed) =>
    playClips(audioKeys.map((audioKey) => ({ audioKey, speed })));

  return (
    <Screen header={header} footer={<Button label="Continue" onPress={onContinue} />}>
      <View style={styles.stage}>
        <AppText role="heading" variant="overline">
          Listen
        </AppText>
        <AppText variant={isShortScreen ? "heading" : "title"} isCentred>
          {step.text}
        </AppText>
        <IconButton
          icon={playback ? "stop" : "play"}
          label={playback ? "Stop" : "Play the conversation"}
          variant="filled"
          size={isTranscriptShown || isShortScreen ? 72 : 128}
          isLoading={playback?.isLoading}
          onPress={playback ? stopPlayback : () => playDialogue()}
        />
        <AppText variant="label" isCentred>
          {currentLine ? `${currentLine.speaker} is speaking` : speakers.join(" and ")}
        </AppText>
        <View style={styles.actions}>
          <Button
            label="Slow"
            icon="tortoise"
            variant="tonal"
            isCompact
            onPress={() => playDialogue("slow")}
          />
          <Button
            label={isTranscriptShown ? "Hide transcript" : "Show transcript"}
            icon={isTranscriptShown ? "eye-off-outline" : "text"}
            variant="tonal"
            isCompact
            onPress={() => setIsTranscriptShown(!isTranscriptShown)}
          />
        </View>
        {step.lines.some(({ isSynthetic }) => isSynthetic) && (
          <AppText variant="footnote">Synthetic voices</AppText>
        )}
      </View>
      {isTranscriptShown &&
        step.lines.map((line, index) => (
          <LineCard key={index} line={line} overline={line.speaker} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 18 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: GAP },
});
