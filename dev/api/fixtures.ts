import type * as Api from "@/data/generated";

export const TIMESTAMP = "2027-01-04T09:00:00Z";

/** A valid, stable UUID for a small number. */
export function createId(serialNumber: number): string {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, "0")}`;
}

export function createAnnotatedText(text: string, romaji = ""): Api.AnnotatedText {
  const word = { lemma: text, segments: [{ text, furigana: null }] };
  return { text, reading: text, romaji, phrases: [{ words: [word] }] };
}

export function createLine(text: string, meaning: string, romaji = ""): Api.Line {
  const audioKey = `${meaning.replace(/\W+/g, "-")}.m4a`;
  return { ...createAnnotatedText(text, romaji), meaning, audioKey, isSynthetic: true };
}

export const ACCOUNT: Api.AccountResponse = {
  id: createId(1),
  email: "sam@example.com",
  hasPassword: true,
};

export const TOKENS: Api.TokenResponse = {
  accessToken: "access-1",
  refreshToken: "refresh-1",
  expiresInSeconds: 900,
};

export const SIGN_IN: Api.SignInResponse = {
  ...TOKENS,
  account: ACCOUNT,
  hasProfile: true,
  wasPasswordCleared: false,
};

export const PROFILE: Api.ProfileResponse = {
  id: createId(2),
  userId: ACCOUNT.id,
  displayName: "Sam",
  level: "beginner",
  dailyGoalMin: 10,
  register: "polite",
  reminderTime: null,
  timezone: "UTC",
  streak: 0,
  lastPracticeDate: null,
  createdAt: TIMESTAMP,
};

export const FREE_ENTITLEMENT: Api.EntitlementResponse = {
  userId: ACCOUNT.id,
  active: false,
  plan: null,
  expiresAt: null,
  willRenew: false,
  isInGracePeriod: false,
  updatedAt: TIMESTAMP,
};

export const ACTIVE_ENTITLEMENT: Api.EntitlementResponse = {
  ...FREE_ENTITLEMENT,
  active: true,
  plan: "three_month",
  expiresAt: "2099-01-01T00:00:00Z",
  willRenew: true,
};

export const TODAY: Api.TodayResponse = {
  localDate: new Date().toISOString().slice(0, 10),
  streak: 0,
  lastPracticeDate: null,
  secondsToday: 0,
  minutesToday: 0,
  dailyGoalMin: 10,
  week: [4, 5, 6, 7, 8, 9, 10].map((day) => ({
    localDate: `2027-01-${String(day).padStart(2, "0")}`,
    minutes: 0,
    isPracticeDay: false,
  })),
};
