import { StyleSheet, useWindowDimensions, View } from "react-native";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { TabHeader } from "@/components/ui/TabHeader";
import { countCompletedLessons, type CourseUnit } from "@/data/course";
import { useCourse } from "@/hooks/useCourse";
import { ColourScope } from "@/theme/ColourScope";
import { SCREEN_MARGIN } from "@/theme/tokens";
import { capitaliseText } from "@/utils/text";

import { UnitTile } from "./UnitTile";
import { UnpublishedMessage } from "./UnpublishedMessage";

const TILE_GAP = 14;
/** At normal text size; a narrower tile breaks the longest word of a title. */
const MINIMUM_TILE_WIDTH = 125;

function UnitGrid({ units }: { units: CourseUnit[] }) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * SCREEN_MARGIN;
  const halfWidth = Math.floor((gridWidth - TILE_GAP) / 2);
  const tileWidth = halfWidth >= MINIMUM_TILE_WIDTH * fontScale ? halfWidth : gridWidth;
  const levels = [...new Set(units.map(({ level }) => level))];
  return levels.map((level) => (
    <Section key={level} title={capitaliseText(level)}>
      <View style={styles.grid}>
        {units
          .filter((unit) => unit.level === level)
          .map((unit) => (
            <ColourScope key={unit.id} unitColour={unit.colour}>
              <UnitTile
                id={unit.id}
                title={unit.title}
                coverKanji={unit.coverKanji}
                themeWord={unit.themeWord}
                lessonCount={unit.lessons.length}
                completedCount={countCompletedLessons(unit)}
                isLocked={unit.lessons.some(({ status }) => status === "locked")}
                width={tileWidth}
              />
            </ColourScope>
          ))}
      </View>
    </Section>
  ));
}

export function CourseScreen() {
  const course = useCourse();
  return (
    <Screen header={<TabHeader title="Course" />}>
      <QueryView query={course} skeletonHeights={[16, [186, 186], [186, 186], [186, 186]]}>
        {({ units }) =>
          units.length > 0 ? (
            <UnitGrid units={units} />
          ) : (
            <UnpublishedMessage onRetry={course.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: TILE_GAP },
});
