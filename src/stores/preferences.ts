import { z } from "zod";
import { create } from "zustand";

import { createStoredValue } from "@/storage/storedValue";

const preferencesSchema = z.object({
  script: z.enum(["furigana", "kana", "kanji"]).default("furigana"),
  isRomajiShown: z.boolean().default(false),
  audioSpeed: z.enum(["normal", "slow"]).default("normal"),
  isAutoplayEnabled: z.boolean().default(true),
});

type Preferences = z.infer<typeof preferencesSchema>;
export type Script = Preferences["script"];
export type AudioSpeed = Preferences["audioSpeed"];

const DEFAULT_PREFERENCES = preferencesSchema.parse({});
const storedPreferences = createStoredValue("preferences", preferencesSchema);

export const usePreferencesStore = create<Preferences>(() => DEFAULT_PREFERENCES);

export async function loadPreferences(): Promise<void> {
  usePreferencesStore.setState((await storedPreferences.read()) ?? DEFAULT_PREFERENCES);
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
  void storedPreferences.write(usePreferencesStore.getState());
}

/** Sets a default that depends on the profile, unless this phone already has the learner's choice. */
export async function initialisePreferences(defaults: Partial<Preferences>): Promise<void> {
  if ((await storedPreferences.read()) === null) updatePreferences(defaults);
}
