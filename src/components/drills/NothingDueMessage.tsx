import { useNavigation } from "@react-navigation/native";

import { StatusMessage } from "@/components/ui/StatusMessage";
import { useDueCards } from "@/hooks/useDueCards";

export function NothingDueMessage() {
  const navigation = useNavigation();
  const due = useDueCards().data;
  const action = {
    label: "Practise lesson words",
    onPress: () => navigation.navigate("LessonWords"),
  };
  if (due?.dueCount) {
    return (
      <StatusMessage
        icon="cloud-download-outline"
        title="More words are waiting"
        message="They’ll load as soon as your reviews have synced."
        action={action}
      />
    );
  }
  return (
    <StatusMessage
      icon="check"
      tone="success"
      title="All caught up"
      message={due?.nextReviewDescription}
      action={action}
    />
  );
}
