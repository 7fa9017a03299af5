import { act, screen, waitFor } from "@testing-library/react-native";

import { submitTypedAnswer } from "@/stores/attempts";
import { useOutboxStore } from "@/stores/outbox/items";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { enterText, pressButton } from "@dev/testing/actions";
import { renderApp } from "@dev/testing/renderApp";

import { defineUnauthorisedRoute, renderWithQueuedRecording } from "./accountActions";

describe("the learner's data", () => {
  it("shares the export as a file", async () => {
    const { services } = await renderApp({ route: ["Settings"] });

    await pressButton(/Export my data/);

    await waitFor(() => expect(services.sharing.shareJsonFile).toHaveBeenCalledTimes(1));
    const path = services.sharing.shareJsonFile.mock.calls[0][0].replace("file:///", "");
    expect(await services.cache.files.get(path).text()).toBe('{"savedPhrases":[]}');
  });

  it("deletes queued recordings with the others, and keeps typed answers", async () => {
    await renderWithQueuedRecording("Settings");
    const typedId = await act(() => submitTypedAnswer({ targetText: "はい" }, "はい"));
    await pressButton(/Delete my recordings/);

    await pressButton("Delete recordings");

    await screen.findByText("Your recordings have been deleted.");
    expect(useOutboxStore.getState().items.map(({ id }) => id)).toEqual([typedId]);
  });

  it("erases the queue and the tokens with the account", async () => {
    const { services } = await renderWithQueuedRecording("DeleteAccount");
    await pressButton("Delete my account");
    await enterText("Current password", "correct horse");

    await pressButton("Delete for good");

    await screen.findByText("Your account has been deleted.");
    expect(useOutboxStore.getState().items).toEqual([]);
    expect(await services.tokens.read()).toBeNull();
  });

  it("erases the phone's data on a retry after the deletion's response was lost", async () => {
    const handleDeletion = jest
      .fn(() => createErrorResponse(401, "unauthenticated", "Sign in."))
      .mockRejectedValueOnce(new TypeError("failed"));
    const { services } = await renderWithQueuedRecording("DeleteAccount", [
      defineRoute("DELETE", "/account", handleDeletion),
      defineUnauthorisedRoute("POST", "/auth/refresh", "account_deleted", "It has been deleted."),
    ]);
    await pressButton("Delete my account");
    await screen.findByText(/We couldn’t reach Hanaseba/);

    await pressButton("Delete my account");

    await screen.findByText("It has been deleted.");
    expect(useOutboxStore.getState().items).toEqual([]);
    expect([...services.documents.files.keys()].join()).not.toContain("recordings/");
  });

  it("keeps the queue when the session expired before the deletion", async () => {
    await renderWithQueuedRecording("DeleteAccount", [
      defineUnauthorisedRoute("DELETE", "/account"),
      defineUnauthorisedRoute("POST", "/auth/refresh"),
    ]);

    await pressButton("Delete my account");

    await screen.findByText(/Please sign in again/);
    expect(useOutboxStore.getState().items).toHaveLength(1);
  });

  it("keeps the queue when the deletion fails", async () => {
    const route = defineRoute("DELETE", "/account", () => Promise.reject(new TypeError("failed")));
    await renderWithQueuedRecording("DeleteAccount", [route]);

    await pressButton("Delete my account");

    await screen.findByText(/We couldn’t reach Hanaseba/);
    expect(useOutboxStore.getState().items).toHaveLength(1);
  });
});
