import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { FREE_UNIT, LESSON, PAID_UNIT } from "@dev/api/course";
import { FREE_ENTITLEMENT } from "@dev/api/fixtures";
import { createErrorResponse, defineRoute } from "@dev/api/inMemoryApi";
import { createTestContext } from "@dev/testing/createTestContext";

import { getAudioUri } from "@/data/audio";
import { loadLesson, unitsQuery } from "@/data/catalogue";
import { buildCourse } from "@/data/course";
import { NetworkError } from "@/data/errors";
import { entitlementQuery } from "@/data/learner";
import { queryClient } from "@/data/queryClient";

import { useConnectionStore } from "../connection";
import {
  removeRetiredDownloads,
  startAutomaticDownloads,
  verifyDownload,
} from "../downloads/automatic";
import { getRecord, isDownloaded, loadDownloads, updateDownloads } from "../downloads/records";
import {
  cancelDownloads,
  downloadLesson,
  removeDownloads,
  useTransfersStore,
} from "../downloads/transfers";
import { useToastStore } from "../toast";

const SECOND_LESSON_ID = FREE_UNIT.lessons[1].id;
const PAID_LESSON_ID = PAID_UNIT.lessons[0].id;
const EDITED_UNIT = { ...FREE_UNIT, lessons: [{ ...FREE_UNIT.lessons[0], contentVersion: "2" }] };
const { signal } = new AbortController();

let api;
let services;

function serveLesson(fields) {
  api.addRoutes(
    defineRoute("GET", "/lessons/{lesson_id}", ({ path }) => ({
      ...LESSON,
      id: path.lesson_id,
      ...fields,
    })),
  );
}

function serveClip(audioKey, handle) {
  api.addRoutes(defineRoute("GET", `/media/${audioKey}`, handle));
}

function refuseClip(audioKey) {
  serveClip(audioKey, () => Promise.reject(new TypeError("Network request failed")));
}

function listClipPaths() {
  return [...services.documents.files.keys()].filter((path) => path.startsWith("audio/")).sort();
}

function runAutomaticDownloads(units = [FREE_UNIT], nextUnitIndex = 0) {
  const course = buildCourse(units, new Map(), false);
  startAutomaticDownloads(course, course[nextUnitIndex]?.lessons[0]);
  return waitFor(() =>
    expect(Object.values(useTransfersStore.getState()).some(Boolean)).toBe(false),
  );
}

beforeEach(async () => {
  ({ api, services } = await createTestContext());
  onlineManager.setOnline(true);
  useConnectionStore.setState({ isOnline: true, isWifi: true });
  queryClient.setQueryData(unitsQuery.queryKey, [FREE_UNIT, PAID_UNIT]);
  await loadDownloads();
  serveLesson({ audioKeys: ["a.m4a", "b.m4a"] });
});

describe("downloading", () => {
  it("makes the lesson and its audio available offline", async () => {
    await downloadLesson(LESSON.id);
    onlineManager.setOnline(false);

    expect((await loadLesson(LESSON.id, signal)).title).toBe("Saying hello");
    expect(await getAudioUri("b.m4a")).toBe("file:///audio/b.m4a");
  });

  it("does not mark a download that is cut at half, also after a restart", async () => {
    refuseClip("b.m4a");

    await downloadLesson(LESSON.id);
    await loadDownloads();
    onlineManager.setOnline(false);

    expect(isDownloaded(getRecord(LESSON.id))).toBe(false);
    await expect(loadLesson(LESSON.id, signal)).rejects.toThrow(NetworkError);
  });

  it("fetches only the missing clips on a retry", async () => {
    refuseClip("b.m4a");
    await downloadLesson(LESSON.id);
    serveClip("b.m4a", () => new Response("audio"));

    await downloadLesson(LESSON.id);

    expect(isDownloaded(getRecord(LESSON.id))).toBe(true);
    expect(api.listRequests("GET", "/media/{key}").map(({ path }) => path.key)).toEqual(["a.m4a"]);
  });

  it("copies a cached clip without fetching it", async () => {
    await services.cache.writeFile("audio/b.m4a", "audio");
    refuseClip("b.m4a");

    await downloadLesson(LESSON.id);

    expect(listClipPaths()).toEqual(["audio/a.m4a", "audio/b.m4a"]);
  });

  it("leaves no file after a cancellation, even of a clip in flight", async () => {
    serveClip("b.m4a", async () => {
      await cancelDownloads([LESSON.id]);
      return new Response("audio");
    });

    await downloadLesson(LESSON.id);

    expect(getRecord(LESSON.id)).toBeUndefined();
    expect([...services.documents.files.keys()]).toEqual([]);
  });

  it("names a full phone as the cause of a failed write", async () => {
    services.documents.writeFile = () => Promise.reject(new Error("ENOSPC"));

    await downloadLesson(LESSON.id);

    expect(useToastStore.getState().toast.message).toBe(
      "We couldn’t save that lesson. Check that your phone has space.",
    );
  });

  it("keeps a clip that another download shares", async () => {
    await downloadLesson(LESSON.id);
    serveLesson({ audioKeys: ["b.m4a"] });
    await downloadLesson(SECOND_LESSON_ID);

    await removeDownloads([LESSON.id]);

    expect(listClipPaths()).toEqual(["audio/b.m4a"]);
  });
});

describe("opening a download", () => {
  it("sends no request while it is current", async () => {
    await downloadLesson(LESSON.id);

    await loadLesson(LESSON.id, signal);

    expect(api.listRequests("GET", "/lessons/{lesson_id}")).toHaveLength(1);
  });

  it("falls back to the earlier version when the server is down", async () => {
    await downloadLesson(LESSON.id);
    queryClient.setQueryData(unitsQuery.queryKey, [EDITED_UNIT]);
    api.addRoutes(
      defineRoute("GET", "/lessons/{lesson_id}", () =>
        createErrorResponse(503, "not_found", "Down"),
      ),
    );

    expect((await loadLesson(LESSON.id, signal)).contentVersion).toBe("1");
  });

  it.each([
    ["opens before", "2999-01-01T00:00:00Z", "fulfilled"],
    ["stays locked after", "2020-01-01T00:00:00Z", "rejected"],
  ])("%s the cached expiry time, offline", async (_name, expiresAt, expectedStatus) => {
    await downloadLesson(PAID_LESSON_ID);
    queryClient.setQueryData(entitlementQuery.queryKey, {
      ...FREE_ENTITLEMENT,
      active: true,
      expiresAt,
    });
    onlineManager.setOnline(false);

    const [result] = await Promise.allSettled([loadLesson(PAID_LESSON_ID, signal)]);

    expect(result.status).toBe(expectedStatus);
  });
});

describe("a lesson that was opened without a download", () => {
  it("opens again offline", async () => {
    await loadLesson(LESSON.id, signal);
    onlineManager.setOnline(false);

    expect((await loadLesson(LESSON.id, signal)).title).toBe("Saying hello");
  });

  it("stays locked offline without a subscription", async () => {
    await loadLesson(PAID_LESSON_ID, signal);
    onlineManager.setOnline(false);

    await expect(loadLesson(PAID_LESSON_ID, signal)).rejects.toThrow(NetworkError);
  });
});

describe("automatic downloads", () => {
  it("does not fetch the next lesson again once the learner has removed it", async () => {
    await runAutomaticDownloads();
    await removeDownloads([LESSON.id]);

    await runAutomaticDownloads();

    expect(api.listRequests("GET", "/lessons/{lesson_id}")).toHaveLength(1);
  });

  it("does not fetch the next lesson when switched off", async () => {
    await updateDownloads({ isAutomaticEnabled: false });

    await runAutomaticDownloads();

    expect(getRecord(LESSON.id)).toBeUndefined();
  });

  it("does not fetch a locked next lesson", async () => {
    await runAutomaticDownloads([PAID_UNIT]);

    expect(getRecord(PAID_LESSON_ID)).toBeUndefined();
  });

  it("replaces the clips of a changed lesson", async () => {
    await downloadLesson(LESSON.id);
    serveLesson({ contentVersion: "2", audioKeys: ["b.m4a", "c.m4a"] });

    await runAutomaticDownloads([EDITED_UNIT]);

    expect(listClipPaths()).toEqual(["audio/b.m4a", "audio/c.m4a"]);
  });

  it("keeps the earlier version whole when a refresh is cut", async () => {
    await downloadLesson(LESSON.id);
    serveLesson({ contentVersion: "2", audioKeys: ["c.m4a"] });
    refuseClip("c.m4a");

    await runAutomaticDownloads([EDITED_UNIT]);

    expect((await loadLesson(LESSON.id, signal)).contentVersion).toBe("1");
    expect(listClipPaths()).toEqual(["audio/a.m4a", "audio/b.m4a"]);
  });

  it("unmarks a download whose lesson file is unreadable", async () => {
    await downloadLesson(LESSON.id);
    await services.documents.writeFile(`lessons/${LESSON.id}.json`, "{");

    await verifyDownload(LESSON.id);

    expect(isDownloaded(getRecord(LESSON.id))).toBe(false);
  });

  it("removes a lesson that has left the catalogue", async () => {
    await downloadLesson(SECOND_LESSON_ID);

    removeRetiredDownloads(buildCourse([EDITED_UNIT], new Map(), false));

    expect(getRecord(SECOND_LESSON_ID)).toBeUndefined();
  });
});
