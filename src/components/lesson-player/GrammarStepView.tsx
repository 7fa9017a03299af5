import { StyleSheet, View } from "react-native";

import { LineCard } from "@/components/speaking/LineCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { JapaneseText } from "@/components/ui/JapaneseText";
import { Screen } from "@/components/ui/Screen";
import type { GrammarStep } from "@/data/generated";
import { useContentWidth } from "@/hooks/useContentWidth";
import { GAP } from "@/theme/tokens";

import type { StepProps } from "./stepProps";

export function GrammarStepView({ step, header, onContinue }: StepProps<GrammarStep>) {
  const lineWidth = useContentWidth();
  return (
    <Screen header={header} footer={<Button label="Continue" onPress={onContinue} />}>
      <View style={styles.pattern}>
        <AppText role="heading" variant="overline" isCentred>
          Spoken pattern
        </AppText>
        <JapaneseText text={step.pattern} size={32} lineWidth={lineWidth} isCentred />
        <AppText variant="title" isCentred>
          {step.meaning}
        </AppText>
        <AppText isCentred>{step.explanation}</AppText>
      </View>
      {step.examples.map((line, index) => (
        <LineCard key={index} line={line} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pattern: { flexGrow: 1, justifyContent: "center", gap: GAP, paddingVertical: GAP },
});
