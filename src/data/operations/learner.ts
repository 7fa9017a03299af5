import type { PracticeEventRequest, ProfileRequest, ProgressRequest } from "../generated";
import { recordPracticeEvents, saveProfile, saveProgress } from "../generated";
import { zPracticeEventRequest, zProfileRequest, zProgressRequest } from "../generated/zod.gen";
import { insightsQuery } from "../insights";
import { profileQuery, progressQuery, todayQuery } from "../learner";
import { queryClient } from "../queryClient";
import { defineOperation, MAXIMUM_BATCH_SIZE, type Operation } from "./operation";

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
    queryClient.setQueryData(
      progressQuery.queryKey,
      (records) =>
        records && [...records.filter(({ lessonId }) => lessonId !== body.lessonId), progress],
    );
    // Completing a lesson also adds its words to the deck.
    void queryClient.invalidateQueries(body.state === "completed" ? {} : progressQuery);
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
