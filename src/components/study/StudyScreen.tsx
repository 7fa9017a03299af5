import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useDueCards } from "@/hooks/useDueCards";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useSavedPhrases } from "@/hooks/useSavedPhrases";
import { useAppTheme } from "@/theme/theme";
import { formatCount } from "@/utils/text";

import { ReviewSummaryCard } from "./ReviewSummaryCard";

export function StudyScreen() {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  const dueQuery = useDueCards();
  const cardCount = dueQuery.data?.cardCount;
  const phraseCount = useSavedPhrases().data?.length;
  return (
    <Screen header={<TabHeader title="Study" />}>
      <Card style={styles.search} onPress={() => navigation.navigate("Dictionary", {})}>
        <Icon name="magnify" colour={colors.onSurfaceVariant} />
        <AppText tone="secondary" style={styles.searchText}>
          {isShortScreen ? "Look up a word" : "Look up a word: 食べた, taberu, eat"}
        </AppText>
      </Card>
      <QueryView
        query={dueQuery}
        skeletonHeights={[204]}
        offlineMessage="Your reviews will load as soon as you’re connected."
      >
        {(due) => <ReviewSummaryCard due={due} />}
      </QueryView>
      <ListGroup>
        <ListRow
          title="Phrasebook"
          description={phraseCount ? formatCount(phraseCount, "saved phrase") : "Casual to formal"}
          leading={<IconBadge name="book-open-variant" />}
          onPress={() => navigation.navigate("Phrasebook")}
        />
        <ListRow
          title="Listening drills"
          description="Long vowels, pitch, prices"
          leading={<IconBadge name="ear-hearing" />}
          onPress={() => navigation.navigate("ListeningDrills")}
        />
        <ListRow
          title="My deck"
          description={cardCount ? formatCount(cardCount, "word") : "The words you’re learning"}
          leading={<IconBadge name="cards" />}
          onPress={() => navigation.navigate("Deck")}
        />
        <ListRow
          title="Kana chart"
          description="Tap a sound to hear it"
          leading={<IconBadge name="syllabary-hiragana" />}
          onPress={() => navigation.navigate("KanaChart")}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: "row", alignItems: "center", paddingVertical: 14 },
  searchText: { flex: 1 },
});
