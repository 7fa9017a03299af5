import { StatTiles } from "@/components/ui/StatTiles";
import { formatCount } from "@/utils/text";

type Props = { streak: number; lessonCount: number; averageScore: number | null };

export function Totals({ streak, lessonCount, averageScore }: Props) {
  const statistics = [
    { value: streak, caption: "day streak", label: `${streak}-day streak` },
    {
      value: lessonCount,
      caption: lessonCount === 1 ? "lesson" : "lessons",
      label: `${formatCount(lessonCount, "lesson")} finished`,
    },
    {
      value: averageScore ?? "–",
      caption: "avg. score",
      label: `Average speaking score: ${averageScore ?? "none yet"}`,
    },
  ];
  return <StatTiles statistics={statistics} />;
}
