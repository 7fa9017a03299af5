import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import {
  clearCredentials,
  getCredentials,
  loadCredentials,
  saveCredentials,
  setExpiryListener,
} from "@/data/credentials";
import type { ApiError } from "@/data/errors";
import { logOut, type AccountResponse, type SignInResponse } from "@/data/generated";
import { zAccountResponse } from "@/data/generated/zod.gen";
import { profileQuery } from "@/data/learner";
import { clearQueryCache } from "@/data/queryCache";
import { queryClient } from "@/data/queryClient";
import { getServices } from "@/services/services";
import { migrateStorage } from "@/storage/migrations";
import { createStoredValue } from "@/storage/storedValue";

import { loadLearnerStores } from "./learnerStores";
import { stopDelivery } from "./outbox/delivery";
import { showToast } from "./toast";

type SessionState = {
  /** Null while signed out. */
  account: AccountResponse | null;
  /** Signing in by code cleared the password, and the app has yet to offer a new one. */
  isPasswordOfferPending: boolean;
};

/** Outlives an expired session, to identify whose queued work is on the phone. */
const storedAccount = createStoredValue("account", zAccountResponse);

export const useSessionStore = create<SessionState>(() => ({
  account: null,
  isPasswordOfferPending: false,
}));

async function endSession(): Promise<void> {
  stopDelivery();
  useSessionStore.setState({ account: null, isPasswordOfferPending: false });
  void getServices().reminders.cancel();
  await clearCredentials();
}

async function eraseLearnerData(): Promise<void> {
  const { documents, cache } = getServices();
  await clearQueryCache();
  await Promise.all([AsyncStorage.clear(), documents.removeAll(), cache.removeAll()]);
  await migrateStorage();
  await loadLearnerStores();
}

async function handleExpiry(error: ApiError): Promise<void> {
  // The account was deleted on another phone, or on this one by a request whose response was lost.
  if (error.code === "account_deleted") {
    await signOut();
    showToast(error.message);
  } else {
    await endSession();
    showToast("Please sign in again. Anything waiting to sync is still here.");
  }
}

export async function restoreSession(): Promise<void> {
  setExpiryListener((error) => void handleExpiry(error));
  const [account] = await Promise.all([storedAccount.read(), loadCredentials()]);
  useSessionStore.setState({ account: getCredentials() && account, isPasswordOfferPending: false });
}

export async function updateAccount(account: AccountResponse): Promise<void> {
  await storedAccount.write(account);
  useSessionStore.setState({ account });
}

export function dismissPasswordOffer(): void {
  useSessionStore.setState({ isPasswordOfferPending: false });
}

export async function startSession(response: SignInResponse): Promise<void> {
  const previousAccount = await storedAccount.read();
  if (previousAccount?.id !== response.account.id) await eraseLearnerData();
  await saveCredentials(response);
  if (!response.hasProfile) queryClient.setQueryData(profileQuery.queryKey, null);
  useSessionStore.setState({ isPasswordOfferPending: response.wasPasswordCleared });
  await updateAccount(response.account);
}

/** Ends the session and erases everything of the learner's from the phone, queued work included. */
export async function signOut(): Promise<void> {
  const refreshToken = getCredentials()?.tokens.refreshToken;
  await endSession();
  await eraseLearnerData();
  // Offline, the token is only forgotten; the server expires it.
  if (refreshToken) logOut({ body: { refreshToken } }).catch(() => {});
}
