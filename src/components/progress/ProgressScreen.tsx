import { useNavigation } from "@react-navigation/native";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TabHeader } from "@/components/ui/TabHeader";
import type { InsightsResponse } from "@/data/generated";
import { combineQueries } from "@/data/queryState";
import { useInsights } from "@/hooks/useInsights";
import { useToday } from "@/hooks/useToday";

import { FrequentIssues } from "./FrequentIssues";
import { ThemeScores } from "./ThemeScores";
import { Totals } from "./Totals";
import { WeekChart } from "./WeekChart";

type Progress = InsightsResponse & { streak: number };

function hasPractice(progress: Progress): boolean {
  return (
    progress.streak > 0 ||
    progress.completedLessonCount > 0 ||
    progress.averageScore !== null ||
    progress.issueGroups.length > 0 ||
    progress.weeks.some(({ minutes }) => minutes > 0)
  );
}

export function ProgressScreen() {
  const navigation = useNavigation();
  const insights = useInsights();
  const today = useToday();
  const data = insights.data && today.data && { ...insights.data, streak: today.data.streak };
  return (
    <Screen header={<TabHeader title="Progress" />}>
      <QueryView
        query={combineQueries([insights, today], data)}
        skeletonHeights={[[68, 68, 68], 204, 136]}
      >
        {(progress) =>
          hasPractice(progress) ? (
            <>
              <Totals
                streak={progress.streak}
                lessonCount={progress.completedLessonCount}
                averageScore={progress.averageScore}
              />
              <WeekChart weeks={progress.weeks} />
              <ThemeScores themes={progress.themes} />
              <FrequentIssues groups={progress.issueGroups} periodDays={progress.issuePeriodDays} />
            </>
          ) : (
            <StatusMessage
              icon="chart-timeline-variant-shimmer"
              title="Watch your Japanese grow"
              message="Say your first sentence, and your minutes, scores and the sounds to work on will show up here."
              action={{
                label: "Go to today’s lesson",
                onPress: () => navigation.navigate("Tabs", { screen: "Today" }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
