import { act, screen } from "@testing-library/react-native";

import { FREE_UNIT, LESSON, PAID_UNIT } from "@dev/api/course";
import { createReviewRoutes } from "@dev/api/reviews";
import { pressButton } from "@dev/testing/actions";

import { navigationRef } from "@/navigation/navigationRef";

import { downloadUnit, renderUnit } from "./renderUnit";

describe("Unit", () => {
  it("says which lesson comes before one that is not yet reached", async () => {
    await renderUnit(FREE_UNIT);

    await pressButton(/After lesson 1/);

    expect(await screen.findByText("Finish “Saying hello” first.")).toBeOnTheScreen();
  });

  it("opens the Paywall for a locked lesson", async () => {
    await renderUnit(PAID_UNIT);

    await pressButton(/Ordering for two/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "Paywall",
      params: { lessonId: PAID_UNIT.lessons[1].id },
    });
  });

  it("downloads the next lesson once the phone is on Wi-Fi", async () => {
    const { services } = await renderUnit(FREE_UNIT);
    await screen.findByRole("button", { name: "Download Saying hello, 410 kB" });

    await act(() => services.network.setConnection({ isWifi: true }));

    expect(await screen.findByText("1 of 2 downloaded")).toBeOnTheScreen();
  });

  it("offers Retry after a failed download", async () => {
    const { services } = await renderUnit(FREE_UNIT);
    await screen.findByText("0 of 2 downloaded");
    await act(() => services.network.setConnection({ isOnline: false }));
    await pressButton(/^Download Your name/);
    await screen.findByText("Retry");
    await act(() => services.network.setConnection({ isOnline: true }));

    await pressButton(/^Retry download of Your name/);

    expect(await screen.findByText("Saved")).toBeOnTheScreen();
  });
});

describe("a downloaded lesson", () => {
  async function downloadAndDisconnect() {
    const context = await downloadUnit({ routes: createReviewRoutes([]) });
    await act(() => context.services.network.setConnection({ isOnline: false }));
    return context;
  }

  it("offers Retry in place of Saved once its file is corrupt", async () => {
    const { services } = await downloadAndDisconnect();
    await services.documents.writeFile(`lessons/${FREE_UNIT.lessons[1].id}.json`, "{");
    await act(() => navigationRef.goBack());

    await act(() => navigationRef.navigate("Unit", { unitId: FREE_UNIT.id }));

    expect(
      await screen.findByRole("button", { name: /^Retry download of Your/ }),
    ).toBeOnTheScreen();
  });

  it("shows a flashcard with its kanji offline", async () => {
    await downloadAndDisconnect();
    await act(() => navigationRef.navigate("Drill", { mode: "flashcards", lessonId: LESSON.id }));

    await pressButton("Show answer");

    expect(await screen.findByText("スイ・みず")).toBeOnTheScreen();
  });
});
