import type { PracticeEventRequest, ProfileRequest, ProgressRequest } from "../generated";
import { recordPracticeEvents, saveProfile, saveProgress } from "../generated";
import { zPracticeEventRequest, zProfileRequest, zProgressRequest } from "../generated/zod.gen";
import { insightsQuery } from "../insights";
import { profileQuery, progressQuery, todayQuery } from "../learner";
import { queryClient } from "../queryClient";
import { DECK_QUERY_KEY, dueCardsQuery } from "../reviews";
import { defineOperation, MAXIMUM_BATCH_SIZE, type Operation } from "./operation";

/** Completing a lesson adds its words to the deck, and counts on Today and Progress. */
const COMPLETION_QUERY_KEYS = [
  DECK_QUERY_KEY,
  dueCardsQuery.queryKey,
  insightsQuery.queryKey,
  todayQuery.queryKey,
];

export const profileOperation = defineOperation<ProfileRequest>({
  kind: "profile",
  noun: "profile change",
  schema: zProfileRequest,
  async send(body) {
    const profile = await saveProfile({ body });
    await queryClient.cancelQueries(profileQuery);
    queryClient.setQueryData(profileQuery.queryKey, profile);
  },
});

export const progressOperation = defineOperation<ProgressRequest>({
  kind: "progress",
  noun: "lesson step",
  schema: zProgressRequest,
  async send(body) {
    const progress = await saveProgress({ body });
    // A reply that is already on its way could predate the write.
    const wasFetching = queryClient.isFetching(progressQuery) > 0;
    const cachedRecords = queryClient.setQueryData(
      progressQuery.queryKey,
      (records) =>
        records && [...records.filter(({ lessonId }) => lessonId !== body.lessonId), progress],
    );
    if (wasFetching || !cachedRecords) void queryClient.invalidateQueries(progressQuery);
    if (body.state !== "completed") return;
    for (const queryKey of COMPLETION_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
  },
});

export const practiceEventOperation: Operation<PracticeEventRequest> = {
  kind: "practiceEvent",
  noun: "practice record",
  schema: zPracticeEventRequest,
  batchSize: MAXIMUM_BATCH_SIZE,
  async send(events) {
    await recordPracticeEvents({ body: { events } });
    void queryClient.invalidateQueries(todayQuery);
    void queryClient.invalidateQueries(insightsQuery);
  },
};
