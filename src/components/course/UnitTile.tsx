import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { CoverKanji } from "@/components/ui/CoverKanji";
import { Icon } from "@/components/ui/Icon";
import { PitchLine } from "@/components/ui/PitchLine";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { CourseUnit } from "@/data/course";
import { useAppTheme } from "@/theme/theme";
import { GAP } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

/** Values that keep their identity when the course is rebuilt, which each lesson step does. */
type Props = Pick<CourseUnit, "id" | "title" | "coverKanji" | "themeWord"> & {
  lessonCount: number;
  completedCount: number;
  isLocked: boolean;
  width: number;
};

/** Keeps a long theme word's line clear of the lock on the narrowest tile. */
const MAXIMUM_PITCH_WIDTH = 84;

function describeProgress(completedCount: number, lessonCount: number): string {
  if (completedCount === lessonCount) return "Completed";
  const total = formatCount(lessonCount, "lesson");
  return completedCount === 0 ? total : `${completedCount} of ${total}`;
}

/** Rendered inside the unit's colour scope. */
export const UnitTile = memo(function UnitTile({
  lessonCount,
  completedCount,
  isLocked,
  width,
  ...unit
}: Props) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { pitch } = unit.themeWord;
  const progress = describeProgress(completedCount, lessonCount);
  return (
    <Card
      style={[styles.tile, { width, backgroundColor: colors.primaryContainer }]}
      onPress={() => navigation.navigate("Unit", { unitId: unit.id })}
    >
      <View style={styles.cover}>
        <View aria-hidden>
          <PitchLine
            morae={pitch}
            spacing={Math.min(19, MAXIMUM_PITCH_WIDTH / pitch.length)}
            isKanaHidden
          />
        </View>
        <CoverKanji kanji={unit.coverKanji} size={58} />
        <AppText variant="heading" isCentred>
          {unit.title}
        </AppText>
        <AppText variant="caption" isCentred>
          {progress}
        </AppText>
      </View>
      <View aria-hidden>
        <ProgressBar
          label={`Progress in ${unit.title}`}
          fraction={completedCount / lessonCount}
          trackColour={colors.surface}
        />
      </View>
      {isLocked && (
        <View role="img" aria-label="Needs a subscription" style={styles.lock}>
          <Icon name="lock" size={16} colour={colors.primary} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { gap: 8, paddingHorizontal: GAP, paddingTop: 18, paddingBottom: 14 },
  cover: { flexGrow: 1 },
  lock: { position: "absolute", top: 8, right: 8 },
});
