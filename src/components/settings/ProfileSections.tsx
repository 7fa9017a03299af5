import {
  DEFAULT_REMINDER_TIME,
  GOAL_OPTIONS,
  LEVEL_OPTIONS,
  REGISTER_OPTIONS,
} from "@/components/onboarding/profileOptions";
import { ReminderTimeRow } from "@/components/onboarding/ReminderTimeRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { ProfileRequest } from "@/data/generated";
import { getServices } from "@/services/services";
import { updateProfile } from "@/stores/learner";
import { showToast } from "@/stores/toast";

import { ChoiceRow } from "./ChoiceRow";
import { NameRow } from "./NameRow";

type Props = { profile: ProfileRequest };

/** Changes are queued, so they show at once and work offline. */
export function ProfileSections({ profile }: Props) {
  const { reminders, openSystemSettings } = getServices();

  function changeProfile(changes: Partial<ProfileRequest>) {
    void updateProfile({ ...profile, ...changes });
  }

  /** Asks at every change, since a reminder can come from another phone without the permission. */
  async function changeReminder(reminderTime: string | null) {
    if (reminderTime === null || (await reminders.requestPermission())) {
      changeProfile({ reminderTime });
    } else {
      showToast("Notifications are off for Hanaseba.", {
        label: "Open settings",
        onPress: () => void openSystemSettings(),
      });
    }
  }

  return (
    <>
      <Section title="Profile">
        <ListGroup>
          <NameRow
            name={profile.displayName ?? null}
            onChange={(displayName) => changeProfile({ displayName })}
          />
          <ChoiceRow
            title="Level"
            icon="stairs-up"
            options={LEVEL_OPTIONS}
            value={profile.level}
            onChange={(level) => changeProfile({ level })}
          />
          <ChoiceRow
            title="Daily goal"
            icon="flag-outline"
            options={GOAL_OPTIONS}
            value={profile.dailyGoalMin}
            onChange={(dailyGoalMin) => changeProfile({ dailyGoalMin })}
          />
          <ChoiceRow
            title="Speaking style"
            icon="forum-outline"
            options={REGISTER_OPTIONS}
            value={profile.register}
            onChange={(register) => changeProfile({ register })}
          />
        </ListGroup>
      </Section>
      <Section title="Reminder">
        <ListGroup>
          <SwitchRow
            title="Daily reminder"
            description="One quiet nudge, and nothing else"
            value={Boolean(profile.reminderTime)}
            onChange={(isOn) => void changeReminder(isOn ? DEFAULT_REMINDER_TIME : null)}
          />
          {profile.reminderTime ? (
            <ReminderTimeRow
              time={profile.reminderTime}
              onChange={(time) => void changeReminder(time)}
            />
          ) : null}
        </ListGroup>
      </Section>
    </>
  );
}
