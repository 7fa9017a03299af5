import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { ActivityIndicator } from "react-native";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { MANAGE_SUBSCRIPTION_URL } from "@/data/billing";
import { entitlementQuery } from "@/data/learner";
import { useBillingAction } from "@/hooks/useBillingAction";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { showToast } from "@/stores/toast";
import { useAppTheme } from "@/theme/theme";

import { BillingNotice } from "./BillingNotice";
import { openLink } from "./openLink";
import { describeSubscription } from "./subscriptionStatus";

/** The subscription's rows of Settings. */
export function SubscriptionSection() {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const query = useQuery(entitlementQuery);
  const hasSubscription = useHasSubscription();
  const action = useBillingAction();

  function openPaywall() {
    // The outcome of an earlier Restore would be out of date after a purchase.
    action.reset();
    navigation.navigate("Paywall", {});
  }

  function restorePurchases() {
    action.mutate(
      { type: "restore" },
      {
        onSuccess: ({ status }) => status === "active" && showToast("Your subscription is active."),
      },
    );
  }

  return (
    <QueryView query={query} skeletonHeights={[180]}>
      {(entitlement) => {
        const { icon, tone, ...text } = describeSubscription(entitlement, hasSubscription);
        return (
          <>
            <ListGroup>
              <ListRow leading={<IconBadge name={icon} tone={tone} />} {...text} />
              {!hasSubscription && (
                <ListRow
                  title="See plans"
                  leading={<IconBadge name="star-four-points-outline" />}
                  onPress={openPaywall}
                />
              )}
              {entitlement.plan !== null && (
                <ListRow
                  title="Manage subscription"
                  leading={<IconBadge name="open-in-new" />}
                  description="Change or cancel it in the App Store."
                  onPress={() => openLink(MANAGE_SUBSCRIPTION_URL)}
                />
              )}
              <ListRow
                title="Restore purchases"
                leading={<IconBadge name="restore" />}
                onPress={action.isPending ? undefined : restorePurchases}
                trailing={
                  action.isPending && (
                    <ActivityIndicator color={colors.primary} aria-label="Restoring" />
                  )
                }
              />
            </ListGroup>
            <BillingNotice action={action} />
          </>
        );
      }}
    </QueryView>
  );
}
