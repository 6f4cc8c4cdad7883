import type { z } from 'zod';

import { openAccount } from './openAccount';
import { decodeValue, encodeValue, KEPT_VALUE_PREFIX, VALUE_PREFIX } from './storedFormat';

/** A small value of the signed-in user that stays on this device, such as a draft. */
export type UserValue<Value> = {
  /** Keeps its identity until the value changes. */
  read(): Value;
  write(value: Value): void;
};

type Options = {
  /** For what exists nowhere else, such as unsent messages. Other values are removed at sign-out. */
  keepAfterSignOut?: boolean;
};

export function userValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  fallback: Value,
  { keepAfterSignOut = false }: Options = {},
): UserValue<Value> {
  const storedName = (keepAfterSignOut ? KEPT_VALUE_PREFIX : VALUE_PREFIX) + name;
  let last: { text: string; value: Value } | undefined;
  return {
    read: () => {
      const store = openAccount()?.store;
      const text = store?.valueText(storedName);
      if (text === undefined) return fallback;
      if (last?.text !== text) {
        const stored = decodeValue(text, schema);
        if (!stored) store?.setValueAside(storedName, text);
        last = { text, value: stored ? stored.value : fallback };
      }
      return last.value;
    },
    write: (value) => {
      last = { text: encodeValue(value), value };
      openAccount()?.store.setValueText(storedName, last.text);
    },
  };
}
