import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CoverWatermark } from "@/components/ui/CoverWatermark";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { FREE_CHAT_SLUG } from "@/data/conversations";
import { describeError } from "@/data/errors";
import type { FreeChatResponse } from "@/data/generated";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { ColourScope } from "@/theme/ColourScope";
import { useAppTheme } from "@/theme/theme";
import { capitaliseText } from "@/utils/text";

import { TopicSheet, type ChatChoice } from "./TopicSheet";
import { useConversationStart } from "./useConversationStart";

type Props = { freeChat: FreeChatResponse; hasActiveChat: boolean };

/** Rendered inside a full-colour scope. */
export function FreeChatHero({ freeChat, hasActiveChat }: Props) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const hasSubscription = useHasSubscription();
  const [changes, setChanges] = useState<Partial<ChatChoice>>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const start = useConversationStart(() => setChanges({}));
  const { topicOfDay, topics, partnerName } = freeChat;
  const topic = topics.find(({ slug }) => slug === changes.topic) ?? topicOfDay;
  const choice = { topic: topic.slug, register: changes.register ?? freeChat.register };

  return (
    <Card style={[styles.card, { backgroundColor: colors.background }]}>
      <CoverWatermark kanji="話" />
      <View style={styles.text}>
        <AppText variant="overline">
          {topic.slug === topicOfDay.slug ? "Free chat · Topic of the day" : "Free chat"}
        </AppText>
        <AppText role="heading" variant="title">
          {topic.title}
        </AppText>
        <AppText>{`With ${partnerName} · ${capitaliseText(choice.register)}`}</AppText>
      </View>
      {start.error && <Notice message={describeError(start.error)} />}
      {hasSubscription ? (
        <View style={styles.actions}>
          <Button
            label={hasActiveChat ? "Start a new chat" : "Start chatting"}
            isLoading={start.isPending}
            style={styles.start}
            onPress={() => start.mutate({ scenario: FREE_CHAT_SLUG, ...choice })}
          />
          <IconButton
            icon="tune-variant"
            label="Change topic or style"
            variant="filled"
            size={52}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      ) : (
        <Button
          label="Unlock free chat"
          icon="lock-outline"
          onPress={() => navigation.navigate("Paywall", {})}
        />
      )}
      {isSheetOpen && (
        <ColourScope>
          <TopicSheet
            topics={topics}
            choice={choice}
            onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
            onClose={() => setIsSheetOpen(false)}
          />
        </ColourScope>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: 16 },
  text: { gap: 4 },
  actions: { flexDirection: "row", alignItems: "center", gap: 10 },
  start: { flex: 1 },
});
