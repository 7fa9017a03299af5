import * as SecureStore from "expo-secure-store";

/** Holds the serialised access and refresh tokens. */
export type TokenStore = {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
};

const STORAGE_KEY = "tokens";
// Hands-free listening refreshes the tokens while the screen is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens: TokenStore = {
  // Android throws if its keystore can no longer decrypt the value. Signing in again replaces it.
  read: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS).catch(() => null),
  write: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
