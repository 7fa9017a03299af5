import { PaywallScreen } from "@/components/paywall/PaywallScreen";

export const billingScreens = {
  Paywall: PaywallScreen,
};
