import { z } from "zod";

import { savePhrase, type SavedPhraseRequest } from "../generated";
import { zSavedPhraseRequest } from "../generated/zod.gen";
import { defineOperation, type Operation } from "./operation";

export const savePhraseOperation = defineOperation<{ id: string; phrase: SavedPhraseRequest }>({
  kind: "savePhrase",
  noun: "phrase",
  schema: z.object({ id: z.uuid(), phrase: zSavedPhraseRequest }),
  async send({ id, phrase }) {
    await savePhrase({ path: { saved_phrase_id: id }, body: phrase });
  },
});

export const PHRASE_OPERATIONS: Operation[] = [savePhraseOperation];
