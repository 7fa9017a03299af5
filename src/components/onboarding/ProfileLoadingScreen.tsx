import { useQuery } from "@tanstack/react-query";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { profileQuery } from "@/data/learner";

/** Shown until the profile decides between Onboarding and Today. */
export function ProfileLoadingScreen() {
  const query = useQuery(profileQuery);
  return (
    <Screen header={<TabHeader title="Today" />}>
      <QueryView query={query} skeletonHeights={[210, 152, [126, 126]]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
