import { createTestContext } from "@dev/testing/createTestContext";

import { loadConnection } from "../connection";
import { setRecording } from "../microphone";
import { playClips } from "../playback";
import { useToastStore } from "../toast";

const CLIPS = [{ audioKey: "first.m4a" }, { audioKey: "second.m4a" }];

async function createServices({ isOnline = true } = {}) {
  const { services } = await createTestContext();
  services.network.setConnection({ isOnline });
  await loadConnection();
  return services;
}

afterEach(() => setRecording(false));

it("plays no further clip after an interruption", async () => {
  const { player } = await createServices();
  player.play.mockResolvedValue("interrupted");

  await playClips(CLIPS);

  expect(player.play).toHaveBeenCalledTimes(1);
});

it("plays nothing during a recording", async () => {
  const { player } = await createServices();
  setRecording(true);

  await playClips(CLIPS);

  expect(player.play).not.toHaveBeenCalled();
});

it("shows no message when autoplay fails offline", async () => {
  await createServices({ isOnline: false });

  await playClips(CLIPS, { isAutoplay: true });

  expect(useToastStore.getState().toast).toBeNull();
});

it("offers Retry when a requested clip fails offline", async () => {
  await createServices({ isOnline: false });

  await playClips(CLIPS);

  expect(useToastStore.getState().toast.action.label).toBe("Retry");
});
