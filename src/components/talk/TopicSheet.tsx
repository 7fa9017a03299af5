import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import type { Register, TopicResponse } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";
import { GAP, MINIMUM_TARGET, RADIUS } from "@/theme/tokens";

export type ChatChoice = { topic: string; register: Register };

type Props = {
  topics: TopicResponse[];
  choice: ChatChoice;
  onChange: (changes: Partial<ChatChoice>) => void;
  onClose: () => void;
};

const REGISTER_OPTIONS: { value: Register; label: string }[] = [
  { value: "casual", label: "Casual" },
  { value: "polite", label: "Polite" },
];

/** Two topics fit a 320-point screen at this width, and one once the text is enlarged. */
const TOPIC_WIDTH = 130;

export function TopicSheet({ topics, choice, onChange, onClose }: Props) {
  const { colors } = useAppTheme();
  const flexBasis = TOPIC_WIDTH * useWindowDimensions().fontScale;
  return (
    <Sheet title="Free chat" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <AppText variant="overline" tone="secondary">
        Style
      </AppText>
      <SegmentedControl
        label="Style"
        options={REGISTER_OPTIONS}
        value={choice.register}
        onChange={(register) => onChange({ register })}
      />
      <AppText variant="overline" tone="secondary">
        First topic
      </AppText>
      <View role="radiogroup" aria-label="First topic" style={styles.topics}>
        {topics.map(({ slug, title }) => {
          const isSelected = slug === choice.topic;
          const backgroundColor = isSelected ? colors.primaryContainer : colors.background;
          return (
            <Touchable
              key={slug}
              role="radio"
              aria-checked={isSelected}
              style={[styles.topic, { backgroundColor, flexBasis }]}
              onPress={() => onChange({ topic: slug })}
            >
              <AppText
                variant="label"
                tone={isSelected ? "primary" : "default"}
                style={styles.title}
              >
                {title}
              </AppText>
              {isSelected && <Icon name="check" size={18} colour={colors.primary} />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  topic: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: MINIMUM_TARGET + 4,
    paddingHorizontal: GAP,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  title: { flex: 1 },
});
