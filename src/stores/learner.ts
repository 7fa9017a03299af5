import { randomUUID } from "expo-crypto";

import type { PracticeEventType, ProfileRequest } from "@/data/generated";
import { practiceEventOperation, profileOperation } from "@/data/operations/learner";
import { getTimezone } from "@/services/timezone";

import { queueWrite } from "./outbox/outbox";

export async function updateProfile(profile: Omit<ProfileRequest, "timezone">): Promise<void> {
  await queueWrite(profileOperation, { ...profile, timezone: getTimezone() });
}

export function recordPractice(
  eventType: PracticeEventType,
  durationSeconds: number,
  lessonId?: string,
): void {
  void queueWrite(practiceEventOperation, {
    id: randomUUID(),
    eventType,
    durationSeconds: Math.round(durationSeconds),
    occurredAt: new Date().toISOString(),
    timezone: getTimezone(),
    lessonId,
  });
}
