import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useDueCards } from "@/hooks/useDueCards";
import { ColourScope } from "@/theme/ColourScope";
import { GAP } from "@/theme/tokens";
import { formatCount } from "@/utils/text";

import type { DrillSource } from "./drillItems";
import { DRILL_MODES, listAvailableModes } from "./drillModes";
import { ModeTile } from "./ModeTile";
import { NothingDueMessage } from "./NothingDueMessage";
import { useDrillSource } from "./useDrillSource";
import { WordRow } from "./WordRow";

type Props = StaticScreenProps<{ lessonId?: string }>;

/** Offers the drills for a lesson's words, or without `lessonId` for the due cards. */
export function DrillsScreen({ route }: Props) {
  const { lessonId } = route.params;
  const navigation = useNavigation();
  const query = useDrillSource(lessonId);
  const isLesson = lessonId !== undefined;
  const startReview = () => navigation.navigate("Drill", { mode: "flashcards" });
  const footer = isLesson ? (
    <Button label="Done" onPress={() => navigation.goBack()} />
  ) : (
    Boolean(query.data?.items.length) && <Button label="Start review" onPress={startReview} />
  );
  return (
    <Screen header={<StackHeader title={isLesson ? "Lesson words" : "Review"} />} footer={footer}>
      <QueryView query={query} skeletonHeights={[64, 140, 140]}>
        {(source) => (source.items.length > 0 ? <DrillMenu {...source} /> : <NothingDueMessage />)}
      </QueryView>
    </Screen>
  );
}

function DrillMenu({ items, lesson }: DrillSource) {
  const navigation = useNavigation();
  const dueCount = useDueCards().data?.dueCount ?? 0;
  return (
    <>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {lesson?.title ?? `${formatCount(dueCount, "word")} due`}
        </AppText>
        <AppText tone="secondary">
          {lesson
            ? "Pick a way to practise."
            : "Flashcards set when each word comes back. The rest are extra practice."}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {listAvailableModes(items).map((mode) => (
          <ColourScope key={mode} unitColour={DRILL_MODES[mode].colour}>
            <ModeTile
              {...DRILL_MODES[mode]}
              onPress={() => navigation.navigate("Drill", { mode, lessonId: lesson?.id })}
            />
          </ColourScope>
        ))}
      </View>
      <ListGroup>
        {lesson ? (
          items.map((item) => <WordRow key={item.id} item={item} />)
        ) : (
          <ListRow
            title="Practise lesson words"
            description="From any lesson you’ve started"
            leading={<IconBadge name="view-grid" />}
            onPress={() => navigation.navigate("LessonWords")}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});
