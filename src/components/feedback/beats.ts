import type { AttemptResponse, MoraFeedback } from "@/data/generated";
import { romaniseBeats } from "@/utils/beatRomaji";

export type Beat = MoraFeedback & { romaji: string; recognisedRomaji: string };

export function listBeats({ morae, target }: AttemptResponse): Beat[] {
  const targetRomaji = romaniseBeats(
    morae.map(({ kana }) => kana),
    target?.romaji,
  );
  const recognisedRomaji = romaniseBeats(morae.map(({ recognisedKana }) => recognisedKana));
  return morae.map((mora, index) => ({
    ...mora,
    romaji: targetRomaji[index]!,
    recognisedRomaji: (mora.verdict === "correct" ? targetRomaji : recognisedRomaji)[index]!,
  }));
}
