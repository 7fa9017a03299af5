import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { GAP, SCREEN_MARGIN } from "@/theme/tokens";

type Props = {
  title: string;
  /** Of the current card, round or question, from 0. */
  index: number;
  count: number;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

export function DrillFrame({ title, index, count, action, footer, children }: Props) {
  const header = (
    <>
      <StackHeader title={title} exit="close" action={action} />
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar label="Progress" fraction={index / count} />
        </View>
        <AppText variant="caption" tone="secondary">
          {`${index + 1} of ${count}`}
        </AppText>
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer} contentStyle={Boolean(footer) && styles.aboveFooter}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  bar: { flex: 1 },
  aboveFooter: { paddingBottom: 0 },
});
