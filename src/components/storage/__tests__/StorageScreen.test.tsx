import { screen } from "@testing-library/react-native";

import { pressButton } from "@dev/testing/actions";

import { COMPLETED_ROUTE, downloadUnit } from "@/components/unit/__tests__/renderUnit";

describe("Storage", () => {
  it("removes finished lessons and keeps the others", async () => {
    await downloadUnit({ routes: [COMPLETED_ROUTE] });
    await pressButton("Storage");

    await pressButton("Remove finished lessons");
    await pressButton("Remove");

    expect(await screen.findByText("1 lesson on this phone")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Remove Your name" })).toBeOnTheScreen();
  });
});
