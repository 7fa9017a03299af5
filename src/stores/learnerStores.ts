import { loadUnreadAttempts } from "./attempts";
import { loadConversationDrafts } from "./conversationDrafts";
import { loadDownloads } from "./downloads/records";
import { loadOutbox } from "./outbox/items";
import { loadPreferences } from "./preferences";

/** Loads every persisted store: at launch, and again after the storage is erased. */
export async function loadLearnerStores(): Promise<void> {
  await Promise.all([
    loadConversationDrafts(),
    loadDownloads(),
    loadOutbox(),
    loadPreferences(),
    loadUnreadAttempts(),
  ]);
}
