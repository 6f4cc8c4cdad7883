import { useState } from 'react';
import { Keyboard } from 'react-native';

import { LOOKUP_TEXT_LIMIT, lookupReplySchema, type LookupItem, type LookupReply } from '@/domain/lookup/lookupReply';
import { api } from '@/services/api';

// Past this, typing the figures in is quicker than waiting.
const PATIENCE_MS = 8000;

async function lookUpFood(text: string): Promise<LookupReply> {
  return lookupReplySchema.parse(
    (await api.post('/nutrition/lookup', { text, as: 'diary' }, { timeout: PATIENCE_MS })).data,
  );
}

export interface FoodSearch {
  text: string;
  setText: (text: string) => void;
  state: 'idle' | 'busy' | 'empty' | 'tooLong' | 'unmatched' | 'failed';
  search: () => Promise<void>;
}

/** What was recognized goes to `onFound` and leaves the text. What wasn't stays there, to be reworded. */
export function useFoodSearch(onFound: (items: LookupItem[]) => void, onFailed: () => void): FoodSearch {
  const [{ text, state }, set] = useState<Pick<FoodSearch, 'text' | 'state'>>({ text: '', state: 'idle' });
  const search = async (): Promise<void> => {
    if (state === 'busy') return;
    if (text.trim() === '') return set({ text, state: 'empty' });
    if (text.length > LOOKUP_TEXT_LIMIT) return set({ text, state: 'tooLong' });
    Keyboard.dismiss();
    set({ text, state: 'busy' });
    const reply = await lookUpFood(text).catch(() => null);
    if (!reply) {
      set({ text, state: 'failed' });
      return onFailed();
    }
    const rest = reply.items.length > 0 ? reply.unmatched.join(', ') : text;
    set({ text: rest, state: rest ? 'unmatched' : 'idle' });
    onFound(reply.items);
  };
  return { text, state, search, setText: (typed) => set({ text: typed, state: 'idle' }) };
}
