import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { RadioCards } from "@/components/ui/RadioCards";
import { Skeleton } from "@/components/ui/Skeleton";
import type { Plan } from "@/data/generated";
import type { QueryState } from "@/data/queryState";
import type { BillingPlan } from "@/services/billing";
import { useAppTheme, type Tone } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";

import { describeMonthlyPrice, formatPlanLength } from "./plans";

type Props = {
  plans: QueryState<BillingPlan[]>;
  selectedId: Plan | undefined;
  onSelect: (planId: Plan) => void;
};

type NoPlansProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  onRetry?: () => void;
};

/** Above this text size a price beside its plan leaves no room for the name at 320 points. */
const LARGE_FONT_SCALE = 1.4;

/** StatusMessage fills a screen; this takes only the space of the plans. */
function NoPlans({ icon, tone, title, message, onRetry }: NoPlansProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <IconBadge name={icon} tone={tone} />
      <AppText role="heading" variant="heading" isCentred>
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary" isCentred>
        {message}
      </AppText>
      {onRetry && <Button label="Retry" variant="tonal" isCompact onPress={onRetry} />}
    </View>
  );
}

export function PlanPicker({ plans, selectedId, onSelect }: Props) {
  const isTextLarge = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  if (plans.data?.length === 0) {
    return (
      <NoPlans
        icon="cellphone-off"
        title="Purchases aren’t available on this device"
        message="A subscription follows your account, so one bought on another device opens the full course here too."
      />
    );
  }
  if (plans.data) {
    const options = plans.data.map((plan, _index, allPlans) => ({
      value: plan.id,
      label: formatPlanLength(plan.id) + (isTextLarge ? `, ${plan.displayPrice}` : ""),
      description: describeMonthlyPrice(plan, allPlans),
      trailing: !isTextLarge && <AppText variant="heading">{plan.displayPrice}</AppText>,
    }));
    return (
      <RadioCards label="Plan" options={options} value={selectedId ?? null} onChange={onSelect} />
    );
  }
  if (plans.isPaused) {
    return (
      <NoPlans
        icon="cloud-off-outline"
        title="You’re offline"
        message="The plans will appear as soon as you’re connected."
      />
    );
  }
  if (plans.error === null || plans.isFetching) return <Skeleton heights={[75, 75, 52]} />;
  return (
    <NoPlans
      icon="alert-circle-outline"
      tone="error"
      title="The prices didn’t load"
      message="We couldn’t reach the App Store."
      onRetry={() => plans.refetch()}
    />
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: 8, padding: 20, borderRadius: RADIUS },
});
