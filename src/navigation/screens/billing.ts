import { PaywallScreen } from "@/components/paywall/PaywallScreen";

export const billingScreens = {
  Paywall: { screen: PaywallScreen, options: { animation: "slide_from_bottom" } as const },
};
