import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { OnboardingScreen } from "@/components/onboarding/OnboardingScreen";
import { ProfileLoadingScreen } from "@/components/onboarding/ProfileLoadingScreen";
import { renderScreenLayout } from "@/components/ui/ScreenErrorBoundary";
import { WelcomeScreen } from "@/components/welcome/WelcomeScreen";
import { useProfile } from "@/hooks/useProfile";
import { useSessionStore } from "@/stores/session";

import { accountScreens } from "./screens/account";
import { billingScreens } from "./screens/billing";
import { courseScreens } from "./screens/course";
import { drillScreens } from "./screens/drills";
import { lessonScreens } from "./screens/lesson";
import { listeningScreens } from "./screens/listening";
import { referenceScreens } from "./screens/reference";
import { talkScreens } from "./screens/talk";
import { Tabs } from "./Tabs";

function useStage() {
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const profile = useProfile();
  if (!isSignedIn) return "signedOut";
  if (profile === undefined) return "loadingProfile";
  return profile === null ? "onboarding" : "learning";
}

const useIsSignedOut = () => useStage() === "signedOut";
const useIsLoadingProfile = () => useStage() === "loadingProfile";
const useIsOnboarding = () => useStage() === "onboarding";
const useIsLearning = () => useStage() === "learning";

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: renderScreenLayout,
  screens: {
    Welcome: { if: useIsSignedOut, screen: WelcomeScreen },
    ProfileLoading: { if: useIsLoadingProfile, screen: ProfileLoadingScreen },
    Onboarding: { if: useIsOnboarding, screen: OnboardingScreen },
  },
  groups: {
    Learning: {
      if: useIsLearning,
      screens: {
        Tabs,
        ...accountScreens,
        ...billingScreens,
        ...courseScreens,
        ...drillScreens,
        ...lessonScreens,
        ...listeningScreens,
        ...referenceScreens,
        ...talkScreens,
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
