import { focusManager } from "@tanstack/react-query";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createStoreBilling } from "@/data/storeBilling";
import { navigationRef } from "@/navigation/navigationRef";
import { sleep } from "@/utils/time";
import { createBillingRoutes } from "@dev/api/billing";
import { PAID_UNIT } from "@dev/api/course";
import { ACTIVE_ENTITLEMENT } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { pressButton } from "@dev/testing/actions";
import { createTestContext } from "@dev/testing/createTestContext";
import { renderApp } from "@dev/testing/renderApp";

import { describeSubscription } from "../subscriptionStatus";

const [FIRST_LESSON, SECOND_LESSON] = PAID_UNIT.lessons;
const FIRST_LESSON_ROUTE = { name: "Lesson", params: { lessonId: FIRST_LESSON.id } };
const SUBSCRIBE = "Subscribe for $49.99";
const SUBSCRIBED_ROUTE = defineRoute("GET", "/entitlement", () => ACTIVE_ENTITLEMENT);

function openPaywall({ params = { lessonId: FIRST_LESSON.id }, settings, prepare } = {}) {
  return renderApp({
    route: ["Paywall", params],
    routes: createBillingRoutes(),
    prepare(context) {
      Object.assign(context.services.billing.settings, settings);
      prepare?.(context);
    },
  });
}

function expectRoute(route) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));
}

function refusePurchases(api, status, code, message) {
  api.addRoutes(
    defineRoute("POST", "/purchases", () => createErrorResponse(status, code, message)),
  );
}

describe("offers", () => {
  it("shows the longer plan's monthly price and saving", async () => {
    await openPaywall();

    expect(await screen.findByText("$8.33 a month · save 17%")).toBeOnTheScreen();
  });

  it("states the renewal terms of the selected plan", async () => {
    await openPaywall();

    await userEvent.press(await screen.findByRole("radio", { name: /3 months/ }));

    expect(screen.getByText(/^Renews for \$29\.99 every 3 months until you/)).toBeOnTheScreen();
  });

  it("opens the configured privacy address", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await openPaywall();

    await userEvent.press(screen.getByRole("link", { name: "Privacy policy" }));

    expect(openUrl).toHaveBeenCalledWith("https://hanaseba.test/privacy");
  });

  it("loads the prices again on Retry", async () => {
    const { services } = await openPaywall({ settings: { prices: "failing" } });
    await screen.findByText("The prices didn’t load");
    services.billing.settings.prices = "available";

    await pressButton("Retry");

    expect(await screen.findByRole("button", { name: SUBSCRIBE })).toBeOnTheScreen();
  });

  it("says that purchases are unavailable without StoreKit", async () => {
    await openPaywall({ prepare: ({ services }) => (services.billing = createStoreBilling(null)) });

    expect(await screen.findByText("Purchases aren’t available on this device")).toBeOnTheScreen();
  });

  it("opens a unit's first lesson as a trial", async () => {
    await openPaywall();

    await pressButton("Try this lesson free");

    await expectRoute(FIRST_LESSON_ROUTE);
  });

  it("offers no trial of a later lesson", async () => {
    await openPaywall({ params: { lessonId: SECOND_LESSON.id } });
    await screen.findByRole("button", { name: SUBSCRIBE });

    expect(screen.queryByRole("button", { name: "Try this lesson free" })).toBeNull();
  });
});

describe("purchase", () => {
  it("opens the unit's next lesson when the locked one is not reached", async () => {
    await openPaywall({ params: { lessonId: SECOND_LESSON.id } });

    await pressButton(SUBSCRIBE);

    await expectRoute(FIRST_LESSON_ROUTE);
  });

  it("returns to the previous screen when no lesson was locked", async () => {
    await openPaywall({ params: {} });

    await pressButton(SUBSCRIBE);

    await expectRoute({ name: "Today" });
  });

  it.each([
    ["cancel", "Cancelled. You haven’t been charged."],
    ["fail", "The App Store couldn’t finish that. Please try again."],
  ])("explains the outcome %s", async (outcome, message) => {
    await openPaywall({ settings: { outcome } });

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("opens the lesson when a pending purchase is approved", async () => {
    const { services } = await openPaywall({ settings: { outcome: "pending" } });
    await pressButton(SUBSCRIBE);
    await screen.findByText(/waiting for approval/);

    await act(() => services.billing.approvePurchase());

    await expectRoute(FIRST_LESSON_ROUTE);
  });

  it("leaves the transaction unfinished when the server cannot confirm it", async () => {
    const { api, services } = await openPaywall();
    refusePurchases(api, 503, "unavailable", "Down.");

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText(/you won’t pay twice/)).toBeOnTheScreen();
    expect(services.billing.listPurchases()).toEqual([{ isFinished: false }]);
  });

  it("takes no second payment for a subscription that another account holds", async () => {
    const { api, services } = await openPaywall();
    refusePurchases(api, 409, "conflict", "It belongs to another account.");
    await services.billing.purchase("six_month");

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText("It belongs to another account.")).toBeOnTheScreen();
    expect(services.billing.listPurchases()).toHaveLength(1);
  });
});

describe("restore", () => {
  it("says when there is nothing to restore", async () => {
    await openPaywall();

    await pressButton("Restore");

    expect(await screen.findByText(/didn’t find an active subscription/)).toBeOnTheScreen();
  });

  it("completes a purchase that the server had not confirmed", async () => {
    const { api, services } = await openPaywall();
    refusePurchases(api, 503, "unavailable", "Down.");
    await services.billing.purchase("six_month");
    api.addRoutes(...createBillingRoutes());

    await pressButton("Restore");

    await expectRoute(FIRST_LESSON_ROUTE);
    expect(services.billing.listPurchases()).toEqual([{ isFinished: true }]);
  });

  it("restores a subscription although the server refuses another of the phone's", async () => {
    const { api } = await createTestContext({ routes: createBillingRoutes() });
    const storeKit = {
      listProofs: async () => ["refused", "valid"].map((text) => ({ signedTransaction: text })),
      finishTransactions: async () => {},
    };
    api.addRoutes(
      defineRoute("POST", "/purchases", ({ body }) => {
        if (body.signedTransaction === "refused")
          return createErrorResponse(409, "conflict", "It belongs to another account.");
        api.addRoutes(SUBSCRIBED_ROUTE);
        return ACTIVE_ENTITLEMENT;
      }),
    );

    expect((await createStoreBilling(storeKit).restore()).status).toBe("active");
  });

  it("waits for a forwarded renewal although the server refuses another proof first", async () => {
    const { api } = await createTestContext({ routes: createBillingRoutes() });
    const storeKit = {
      listProofs: async () => ["refused", "renewal"].map((text) => ({ signedTransaction: text })),
      finishTransactions: async () => {},
    };
    api.addRoutes(
      defineRoute("POST", "/purchases", async ({ body }) => {
        if (body.signedTransaction === "refused")
          return createErrorResponse(409, "conflict", "It belongs to another account.");
        await sleep(100);
        api.addRoutes(SUBSCRIBED_ROUTE);
        return ACTIVE_ENTITLEMENT;
      }),
    );

    expect((await createStoreBilling(storeKit).getEntitlement()).active).toBe(true);
  });

  it("finds a subscription bought elsewhere on return to the foreground", async () => {
    const { api } = await openPaywall();
    await screen.findByRole("button", { name: SUBSCRIBE });
    api.addRoutes(SUBSCRIBED_ROUTE);

    await act(() => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

    await expectRoute(FIRST_LESSON_ROUTE);
  });
});

describe("Settings", () => {
  it("opens the store's page for a subscriber", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await renderApp({ route: ["Settings"], routes: [SUBSCRIBED_ROUTE] });

    await pressButton(/Manage subscription/);

    expect(openUrl).toHaveBeenCalledWith("https://apps.apple.com/account/subscriptions");
  });

  it("shows the plan after Restore", async () => {
    const { services } = await renderApp({ route: ["Settings"], routes: createBillingRoutes() });
    await screen.findByText("Free plan");
    await services.billing.purchase("three_month");

    await pressButton(/Restore purchases/);

    expect(await screen.findByText("Full course · 3-month plan")).toBeOnTheScreen();
  });
});

it.each([
  [{}, true, "Renews on 5 April 2027."],
  [{ willRenew: false }, true, "Open until 5 April 2027. It won’t renew."],
  [
    { isInGracePeriod: true },
    true,
    "Your payment didn’t go through. Update it by 5 April 2027 to keep access.",
  ],
  [{}, false, "Your subscription ended on 5 April 2027."],
])("describes an entitlement with %j and access %s", (fields, hasSubscription, description) => {
  const expiresAt = new Date(2027, 3, 5, 12).toISOString();
  const entitlement = { ...ACTIVE_ENTITLEMENT, expiresAt, ...fields };

  expect(describeSubscription(entitlement, hasSubscription).description).toBe(description);
});
