import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet } from "@/components/ui/Sheet";
import type { Register, TopicResponse } from "@/data/generated";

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

export function TopicSheet({ topics, choice, onChange, onClose }: Props) {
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
      <SegmentedControl
        label="First topic"
        options={topics.map(({ slug, title }) => ({ value: slug, label: title }))}
        value={choice.topic}
        onChange={(topic) => onChange({ topic })}
      />
    </Sheet>
  );
}
