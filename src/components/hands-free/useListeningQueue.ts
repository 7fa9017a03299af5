import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { getAudioUri } from "@/data/audio";
import { DOWNLOAD_FIRST_OPTIONS, loadLesson } from "@/data/catalogue";
import type { LessonSummary, Line } from "@/data/generated";
import { getSilenceUri } from "@/data/silence";

import { GAP_SECONDS, getPauseSeconds, listLines } from "./tracks";

export type QueueItem = { line: Line; lesson: LessonSummary; trackUris: string[] };

async function loadItems(
  lesson: LessonSummary,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<QueueItem[]> {
  const lines = listLines(await loadLesson(lesson.id, signal));
  const gapUri = await getSilenceUri(GAP_SECONDS);
  const items: QueueItem[] = [];
  for (const line of lines) {
    if (signal.aborted) break;
    const clipUri = await getAudioUri(line.audioKey);
    const pauseUri = await getSilenceUri(getPauseSeconds(line));
    items.push({ line, lesson, trackUris: [clipUri, pauseUri, clipUri, gapUri] });
    onProgress(items.length / lines.length);
  }
  return items;
}

/**
 * Puts every track on the phone first, so that nothing stalls once the screen is locked.
 * A lesson that cannot be loaded is left out, unless that leaves none.
 */
export function useListeningQueue(lessons: LessonSummary[]) {
  const [fractions, setFractions] = useState<Record<string, number>>({});
  const query = useQuery({
    queryKey: ["listeningQueue", lessons.map(({ id }) => id)],
    async queryFn({ signal }) {
      setFractions({});
      const results = await Promise.allSettled(
        lessons.map((lesson) =>
          loadItems(lesson, signal, (fraction) =>
            setFractions((previous) => ({ ...previous, [lesson.id]: fraction })),
          ),
        ),
      );
      const items = results.flatMap((result) =>
        result.status === "fulfilled" ? result.value : [],
      );
      const failure = results.find((result) => result.status === "rejected");
      if (failure && items.length === 0) throw failure.reason;
      return items;
    },
    ...DOWNLOAD_FIRST_OPTIONS,
    // A refetch would restart playback, and a later visit must look for the files again.
    staleTime: "static",
    gcTime: 0,
  });
  const fractionSum = Object.values(fractions).reduce((sum, fraction) => sum + fraction, 0);
  return { query, loadedFraction: fractionSum / lessons.length };
}
