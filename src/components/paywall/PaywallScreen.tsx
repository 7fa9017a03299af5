import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { plansQuery } from "@/data/billing";
import { findLesson } from "@/data/course";
import type { Plan } from "@/data/generated";
import { useBillingAction } from "@/hooks/useBillingAction";
import { useCourse } from "@/hooks/useCourse";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useAppTheme } from "@/theme/theme";

import { Benefits } from "./Benefits";
import { BillingNotice } from "./BillingNotice";
import { LegalLinks } from "./LegalLinks";
import { PlanPicker } from "./PlanPicker";
import { describeRenewalTerms } from "./plans";
import { TrialButton } from "./TrialButton";
import { UnitCovers } from "./UnitCovers";
import { useReturnAfterPurchase } from "./useReturnAfterPurchase";

/** With `lessonId` a purchase opens that lesson; without it, the previous screen. */
type Props = StaticScreenProps<{ lessonId?: string }>;

// Measured in points at the default text size, with a title of two lines.
const FULL_HEIGHT = 755;
const NOTICE_HEIGHT = 80;

function useContentHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / fontScale;
}

export function PaywallScreen({ route }: Props) {
  const { lessonId } = route.params;
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  const units = useCourse().data?.units ?? [];
  const location = lessonId === undefined ? undefined : findLesson(units, lessonId);
  const plans = useQuery(plansQuery);
  const [selectedId, setSelectedId] = useState<Plan>();
  const plan = plans.data?.find(({ id }) => id === selectedId) ?? plans.data?.[0];
  const action = useBillingAction();
  const runningType = action.isPending ? action.variables.type : null;
  const hasNotice = action.isError || (action.isSuccess && action.data.status !== "active");
  const hasRoomForCovers = useContentHeight() >= FULL_HEIGHT + (hasNotice ? NOTICE_HEIGHT : 0);
  useReturnAfterPurchase(location);

  const restoreButton = (
    <Button
      label="Restore"
      variant="text"
      isCompact
      isLoading={runningType === "restore"}
      isDisabled={runningType === "purchase"}
      onPress={() => action.mutate({ type: "restore" })}
    />
  );
  const offers = (
    <>
      {plan && (
        <Button
          label={`Subscribe for ${plan.displayPrice}`}
          isLoading={runningType === "purchase"}
          isDisabled={runningType === "restore"}
          onPress={() => action.mutate({ type: "purchase", planId: plan.id })}
        />
      )}
      {location?.lesson.canTryFree && (
        <TrialButton
          lessonId={location.lesson.id}
          isPrimary={plans.data?.length === 0}
          isDisabled={action.isPending}
        />
      )}
      <View style={styles.terms}>
        {plan && (
          <AppText variant="footnote" tone="secondary" isCentred>
            {describeRenewalTerms(plan)}
          </AppText>
        )}
        <LegalLinks />
      </View>
    </>
  );
  // On a short screen, pinned buttons would leave no room for the plans.
  const footer = (hasNotice || !isShortScreen) && (
    <>
      <BillingNotice action={action} />
      {!isShortScreen && offers}
    </>
  );

  return (
    <Screen
      backgroundColour={colors.surface}
      header={<StackHeader exit="close" action={restoreButton} />}
      footer={footer}
      contentStyle={!isShortScreen && styles.pinnedContent}
    >
      <View style={styles.introduction}>
        {hasRoomForCovers && <UnitCovers units={units} firstUnitId={location?.unit.id} />}
        <AppText role="heading" variant="title" isCentred style={!isShortScreen && styles.title}>
          Keep the conversation going
        </AppText>
        <Benefits />
      </View>
      <PlanPicker plans={plans} selectedId={plan?.id} onSelect={setSelectedId} />
      {isShortScreen && offers}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedContent: { paddingBottom: 0 },
  introduction: { flexGrow: 1, justifyContent: "center", gap: 16 },
  title: { fontSize: 26, lineHeight: 32 },
  // The links' touch area already supplies space below them.
  terms: { marginBottom: -12 },
});
