import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { parseJson } from './storedFormat';

/** A value that belongs to no user and can be had again, so one that can't be read counts as absent. */
export async function loadDeviceValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key).catch(() => null);
  return text === null ? undefined : schema.safeParse(parseJson(text)).data;
}

export function saveDeviceValue(key: string, value: unknown): Promise<void> {
  return value === undefined ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
}
