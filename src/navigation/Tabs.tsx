import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { CourseScreen } from "@/components/course/CourseScreen";
import { ProgressScreen } from "@/components/progress/ProgressScreen";
import { StudyScreen } from "@/components/study/StudyScreen";
import { TalkScreen } from "@/components/talk/TalkScreen";
import { TodayScreen } from "@/components/today/TodayScreen";
import { renderScreenLayout } from "@/components/ui/ScreenErrorBoundary";

import { TabBar } from "./TabBar";

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: renderScreenLayout,
  screens: {
    Today: TodayScreen,
    Course: CourseScreen,
    Talk: TalkScreen,
    Study: StudyScreen,
    Progress: ProgressScreen,
  },
});
