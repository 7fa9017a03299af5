import { useNavigation } from "@react-navigation/native";

import { SubscriptionSection } from "@/components/paywall/SubscriptionSection";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PreferenceControls } from "@/components/ui/PreferenceControls";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { useProfile } from "@/hooks/useProfile";
import { useSessionStore } from "@/stores/session";

import { DeleteRecordingsRow } from "./DeleteRecordingsRow";
import { ExportRow } from "./ExportRow";
import { MicrophoneRow } from "./MicrophoneRow";
import { ProfileSections } from "./ProfileSections";
import { SignOutRow } from "./SignOutRow";

export function SettingsScreen() {
  const navigation = useNavigation();
  const profile = useProfile();
  const account = useSessionStore((state) => state.account);
  return (
    <Screen header={<StackHeader title="Settings" />}>
      {profile && <ProfileSections profile={profile} />}
      <Section title="Text and audio">
        <PreferenceControls />
      </Section>
      <Section title="This phone">
        <ListGroup>
          <MicrophoneRow />
          <ListRow
            leading={<IconBadge name="download-outline" />}
            title="Storage"
            description="Lessons kept for offline practice"
            onPress={() => navigation.navigate("Storage")}
          />
        </ListGroup>
      </Section>
      <Section title="Subscription">
        <SubscriptionSection />
      </Section>
      <Section title="Account">
        <ListGroup>
          <ListRow
            leading={<IconBadge name="email-outline" />}
            title="E-mail"
            description={account?.email}
          />
          <ListRow
            leading={<IconBadge name="key-outline" />}
            title={account?.hasPassword ? "Change password" : "Set a password"}
            onPress={() => navigation.navigate("Password")}
          />
          <SignOutRow />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <ExportRow />
          <DeleteRecordingsRow />
          <ListRow
            leading={<IconBadge name="account-remove-outline" tone="error" />}
            title="Delete account"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </ListGroup>
      </Section>
      <Section title="Hanaseba">
        <ListGroup>
          <ListRow
            leading={<IconBadge name="information-outline" />}
            title="About"
            description="Privacy, credits and licences"
            onPress={() => navigation.navigate("About")}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
