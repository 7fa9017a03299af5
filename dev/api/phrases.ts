import type * as Api from "@/data/generated";

import { createId, createLine, TIMESTAMP } from "./fixtures";
import { defineRoute, type Route } from "./inMemoryApi";

function createPhrase(
  serialNumber: number,
  jp: string,
  meaning: string,
  register: Api.Register,
  requiresSubscription = false,
): Api.CataloguePhrase {
  const line = createLine(jp, meaning);
  const { audioKey } = line;
  return {
    id: createId(serialNumber),
    jp,
    reading: jp,
    meaning,
    register,
    theme: "greetings",
    audioKey,
    line,
    requiresSubscription,
  };
}

const PHRASES = [
  createPhrase(701, "ありがとう。", "Thank you.", "casual"),
  createPhrase(702, "ありがとうございます。", "Thank you.", "polite"),
  createPhrase(703, "おいしいです。", "It’s delicious.", "polite", true),
];

export function createSavedPhrase(
  id: string,
  request: Api.SavedPhraseRequest,
): Api.SavedPhraseResponse {
  const meaning = request.meaning ?? "";
  return {
    id,
    phraseId: request.phraseId ?? null,
    jp: request.jp,
    reading: request.reading || request.jp,
    meaning,
    note: request.note ?? null,
    line: createLine(request.jp, meaning),
    createdAt: request.createdAt ?? TIMESTAMP,
    requiresSubscription: false,
  };
}

/** The catalogue is filtered by register only, and every reading is がっこう. */
export function createPhraseRoutes(savedPhrases: Api.SavedPhraseResponse[] = []): Route[] {
  const savedById = new Map(savedPhrases.map((phrase) => [phrase.id, phrase]));
  return [
    defineRoute<Api.SearchPhrasesData, Api.CataloguePhrasePage>(
      "POST",
      "/catalogue/phrases/search",
      ({ body }) => {
        const items = PHRASES.filter(({ register }) => register === (body.register ?? register));
        return { items, totalCount: items.length };
      },
    ),
    defineRoute<Api.ListPhraseVariantsData, Api.CataloguePhrase[]>(
      "GET",
      "/catalogue/phrases/{phrase_id}/variants",
      ({ path }) => {
        const meaning = PHRASES.find(({ id }) => id === path.phrase_id)?.meaning;
        return PHRASES.filter((phrase) => phrase.meaning === meaning);
      },
    ),
    defineRoute<Api.PreviewReadingData, Api.ReadingResponse>("POST", "/phrase-readings", () => ({
      reading: "がっこう",
    })),
    defineRoute<Api.ListSavedPhrasesData, Api.SavedPhrasePage>(
      "GET",
      "/saved-phrases",
      ({ query }) => ({
        items: [...savedById.values()].slice(Number(query.offset)).slice(0, Number(query.limit)),
        totalCount: savedById.size,
      }),
    ),
    defineRoute<Api.SavePhraseData, Api.SavedPhraseResponse>(
      "PUT",
      "/saved-phrases/{saved_phrase_id}",
      ({ path, body }) => {
        const phrase = createSavedPhrase(path.saved_phrase_id, body);
        savedById.set(phrase.id, phrase);
        return phrase;
      },
    ),
    defineRoute<Api.DeleteSavedPhraseData, void>(
      "DELETE",
      "/saved-phrases/{saved_phrase_id}",
      ({ path }) => void savedById.delete(path.saved_phrase_id),
    ),
  ];
}
