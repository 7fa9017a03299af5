import type { RadioOption } from "@/components/ui/RadioCards";
import type { Level, ProfileRequest, RegisterPreference } from "@/data/generated";

export const LEVEL_OPTIONS: RadioOption<Level>[] = [
  {
    value: "beginner",
    label: "Beginner",
    description: "I’m starting out, and may not read kana yet",
  },
  {
    value: "elementary",
    label: "Elementary",
    description: "I can manage a few everyday exchanges",
  },
  {
    value: "intermediate",
    label: "Intermediate",
    description: "I can chat, but I sound like a textbook",
  },
  { value: "advanced", label: "Advanced", description: "I want nuance, storytelling and keigo" },
];

export const GOAL_OPTIONS: RadioOption<ProfileRequest["dailyGoalMin"]>[] = [
  { value: 5, label: "5 minutes", description: "A few sentences out loud" },
  { value: 10, label: "10 minutes", description: "A lesson a day" },
  { value: 15, label: "15 minutes", description: "A lesson and your reviews" },
  { value: 20, label: "20 minutes", description: "A lesson, reviews and a chat" },
];

export const REGISTER_OPTIONS: RadioOption<RegisterPreference>[] = [
  { value: "casual", label: "Casual", description: "With friends: “Arigatō”" },
  { value: "polite", label: "Polite", description: "With everyone else: “Arigatō gozaimasu”" },
  { value: "mixed", label: "A mix", description: "Switch between the two, as people do" },
];

export const DEFAULT_REMINDER_TIME = "19:00";
