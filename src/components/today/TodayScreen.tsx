import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { UnpublishedMessage } from "@/components/course/UnpublishedMessage";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { combineQueries } from "@/data/queryState";
import { useCourse } from "@/hooks/useCourse";
import { useProfile } from "@/hooks/useProfile";
import { useToday } from "@/hooks/useToday";
import { usePreferencesStore } from "@/stores/preferences";
import { ColourScope } from "@/theme/ColourScope";
import { useAppTheme } from "@/theme/theme";
import { FLAME } from "@/theme/tokens";

import { ConversationTile } from "./ConversationTile";
import { DailyRoundHero } from "./DailyRoundHero";
import { GoalCard } from "./GoalCard";
import { LessonHero } from "./LessonHero";
import { PasswordOfferCard } from "./PasswordOfferCard";
import { ReviewTile } from "./ReviewTile";
import { UnreadFeedbackCard } from "./UnreadFeedbackCard";
import { WeakSpotCard } from "./WeakSpotCard";

function getGreeting(hour: number) {
  if (hour >= 4 && hour < 11) return { kana: "おはよう", romaji: "Ohayō" };
  if (hour >= 11 && hour < 18) return { kana: "こんにちは", romaji: "Konnichiwa" };
  return { kana: "こんばんは", romaji: "Konbanwa" };
}

function formatGreeting(name: string | null | undefined, isRomajiShown: boolean): string {
  const { kana, romaji } = getGreeting(new Date().getHours());
  if (isRomajiShown) return name ? `${romaji}, ${name}` : romaji;
  return name ? `${kana}、${name}` : kana;
}

export function TodayScreen() {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const profile = useProfile();
  const isRomajiShown = usePreferencesStore((state) => state.isRomajiShown);
  const course = useCourse();
  const today = useToday();
  const data = course.data && today.data && { ...course.data, summary: today.data };
  const streak = today.data?.streak;

  const actions = (
    <>
      {streak !== undefined && (
        <View
          accessible
          role="img"
          aria-label={`${streak}-day streak`}
          style={[styles.streak, { backgroundColor: colors.surface }]}
        >
          <Icon name="fire" size={20} colour={streak > 0 ? FLAME : colors.onSurfaceVariant} />
          <AppText variant="label">{streak}</AppText>
        </View>
      )}
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate("Settings")}
      />
    </>
  );

  return (
    <Screen
      header={
        <TabHeader
          title="Today"
          greeting={formatGreeting(profile?.displayName, isRomajiShown)}
          actions={actions}
        />
      }
    >
      <QueryView
        query={combineQueries([course, today], data)}
        skeletonHeights={[210, 152, [126, 126]]}
      >
        {({ units, nextLesson, summary }) => (
          <>
            <PasswordOfferCard />
            <UnreadFeedbackCard />
            {units.length === 0 ? (
              <UnpublishedMessage onRetry={course.refetch} />
            ) : (
              <ColourScope unitColour={nextLesson?.unit.colour} isFullColour>
                {nextLesson ? <LessonHero location={nextLesson} /> : <DailyRoundHero />}
              </ColourScope>
            )}
            <GoalCard today={summary} />
            <View style={styles.tiles}>
              <ConversationTile />
              <ReviewTile />
            </View>
            <WeakSpotCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  streak: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 20,
  },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 14 },
});
