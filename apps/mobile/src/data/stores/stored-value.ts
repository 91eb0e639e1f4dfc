import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

type StorageKey = 'settings' | 'entitlement' | 'exportHistory';

/** Resolves with undefined when `key` has no value, or one that fails `schema`. */
export async function readStoredValue<Value>(
  key: StorageKey,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(`spinetick.${key}`);
  return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
}

export function writeStoredValue(key: StorageKey, value: object): Promise<void> {
  return AsyncStorage.setItem(`spinetick.${key}`, JSON.stringify(value));
}
