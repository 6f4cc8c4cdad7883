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

interface FoodSearchOptions extends Pick<FoodSearch, 'text' | 'setText'> {
  onFound: (items: LookupItem[]) => void;
  onFailed: () => void;
}

/** What was recognized goes to `onFound` and leaves the text. What wasn't stays there, to be reworded. */
export function useFoodSearch({ text, setText, onFound, onFailed }: FoodSearchOptions): FoodSearch {
  const [state, setState] = useState<FoodSearch['state']>('idle');
  const search = async (): Promise<void> => {
    if (state === 'busy') return;
    if (text.trim() === '') return setState('empty');
    if (text.length > LOOKUP_TEXT_LIMIT) return setState('tooLong');
    Keyboard.dismiss();
    setState('busy');
    const reply = await lookUpFood(text).catch(() => null);
    if (!reply) {
      setState('failed');
      return onFailed();
    }
    const rest = reply.items.length > 0 ? reply.unmatched.join(', ') : text;
    setText(rest);
    setState(rest ? 'unmatched' : 'idle');
    onFound(reply.items);
  };
  const type = (typed: string): void => {
    setText(typed);
    setState('idle');
  };
  return { text, state, search, setText: type };
}
