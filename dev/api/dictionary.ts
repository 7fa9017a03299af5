import type * as Api from "@/data/generated";

import { createLine } from "./fixtures";
import { defineRoute, type Route } from "./inMemoryApi";

const HEADWORD = { id: 1358280, word: "食べる", reading: "たべる", isCommon: true };

const DICTIONARY_MATCH: Api.DictionaryMatch = {
  ...HEADWORD,
  romaji: "taberu",
  summary: "to eat",
  inflections: [],
};

const DICTIONARY_ENTRY: Api.DictionaryEntryResponse = {
  ...HEADWORD,
  line: createLine("食べる", "to eat", "taberu"),
  pitch: [
    { kana: "た", isHigh: false },
    { kana: "べ", isHigh: true },
    { kana: "る", isHigh: false },
  ],
  senses: [{ glosses: ["to eat"], partsOfSpeech: ["る-verb"], notes: [] }],
  otherForms: [],
  kanji: [
    {
      character: "食",
      meanings: ["eat", "food"],
      onReadings: ["ショク"],
      kunReadings: ["た.べる"],
      strokeCount: 9,
    },
  ],
  conjugations: [{ form: "polite", text: "食べます" }],
};

/** A dictionary in which every search finds 食べる. */
export function createDictionaryRoutes(): Route[] {
  const results = { isImported: true, matches: [DICTIONARY_MATCH] };
  return [
    defineRoute<Api.SearchDictionaryData, Api.DictionaryResults>(
      "POST",
      "/dictionary/search",
      () => results,
    ),
    defineRoute<Api.LookUpWordData, Api.DictionaryResults>(
      "POST",
      "/dictionary/lookup",
      () => results,
    ),
    defineRoute<Api.GetDictionaryEntryData, Api.DictionaryEntryResponse>(
      "GET",
      "/dictionary/entries/{entry_id}",
      () => DICTIONARY_ENTRY,
    ),
  ];
}
