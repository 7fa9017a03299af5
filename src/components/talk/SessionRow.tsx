import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";

import { countCompletedGoals, describeTurns } from "@/components/conversation/labels";
import { ListRow } from "@/components/ui/ListRow";
import type { SessionOverview } from "@/data/generated";
import { useDraft, usePendingRecordingId } from "@/stores/conversationDrafts";
import { formatCount } from "@/utils/text";

import { CoverBadge } from "./CoverBadge";

type Props = { session: SessionOverview };

function describeResult(session: SessionOverview, endedAt: string): string {
  const date = format(endedAt, isThisYear(endedAt) ? "d MMM" : "d MMM yyyy");
  const result =
    session.goals.length === 0
      ? `Free chat · ${formatCount(session.turnCount, "turn")}`
      : `${countCompletedGoals(session)} of ${session.goals.length} goals`;
  return `${date} · ${result}`;
}

export function SessionRow({ session }: Props) {
  const navigation = useNavigation();
  const draft = useDraft(session.id);
  const hasDraft = usePendingRecordingId(session.id) !== undefined || draft.text !== "";
  const progress = hasDraft ? "Your draft is waiting" : describeTurns(session);
  return (
    <ListRow
      leading={<CoverBadge kanji={session.coverKanji} colour={session.colour} />}
      title={session.title}
      description={session.endedAt === null ? progress : describeResult(session, session.endedAt)}
      onPress={() => navigation.navigate("Conversation", { sessionId: session.id })}
    />
  );
}
