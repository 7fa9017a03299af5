import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

export type StoredValue<Value> = {
  /** Resolves to null if nothing is stored, or if it fails validation. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
};

export function parseJson<Value>(json: string | null, schema: z.ZodType<Value>): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** A change to `key` or an incompatible change to `schema` needs an entry in migrations.ts. */
export function createStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    read: async () => parseJson(await AsyncStorage.getItem(key), schema),
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}
