import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useAppTheme } from "@/theme/theme";

import { TRACKS_PER_LINE } from "./tracks";

type Props = { trackIndex: number };

const PHASES = [
  { icon: "ear-hearing", label: "Listen" },
  { icon: "account-voice", label: "Say it" },
  { icon: "repeat", label: "Again" },
] as const;

export function PhaseIndicator({ trackIndex }: Props) {
  const { colors } = useAppTheme();
  // The gap after a line belongs to its last phase.
  const currentPhase = PHASES[Math.min(trackIndex % TRACKS_PER_LINE, PHASES.length - 1)]!;
  return (
    <View accessible role="img" aria-label={`Now: ${currentPhase.label}`} style={styles.phases}>
      {PHASES.map((phase) => {
        const isCurrent = phase === currentPhase;
        const color = isCurrent ? colors.onPrimary : colors.onSurface;
        const backgroundColor = isCurrent ? colors.primary : colors.surface;
        return (
          <View key={phase.label} style={[styles.phase, { backgroundColor }]}>
            <Icon name={phase.icon} size={18} colour={color} />
            <AppText variant="label" maxFontSizeMultiplier={1.4} style={{ color }}>
              {phase.label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  phases: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 6 },
  phase: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 20,
  },
});
