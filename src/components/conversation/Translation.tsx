import { useQuery } from "@tanstack/react-query";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { createTranslationQuery } from "@/data/conversations";
import { describeError } from "@/data/errors";
import type { TurnResponse } from "@/data/generated";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type Props = { turn: TurnResponse };

/** A language model's turn has no English until it is first shown. */
export function Translation({ turn }: Props) {
  const query = useQuery({ ...createTranslationQuery(turn), enabled: turn.en === null });
  const english = turn.en ?? query.data?.en;
  useAnnouncement(english ?? null);
  if (english === undefined && query.error && !query.isFetching) {
    return (
      <>
        <AppText variant="caption" tone="error">
          {describeError(query.error)}
        </AppText>
        <Button
          label="Retry"
          accessibilityLabel="Retry translation"
          variant="tonal"
          isCompact
          onPress={() => void query.refetch()}
        />
      </>
    );
  }
  const status = query.isPaused
    ? "The translation will load when you’re connected."
    : "Translating…";
  return (
    <AppText variant="caption" tone="secondary">
      {english ?? status}
    </AppText>
  );
}
