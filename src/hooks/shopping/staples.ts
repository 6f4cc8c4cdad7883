import { z } from 'zod';

import { writeRows } from '@/db/rows';
import { userValue } from '@/db/userValues';
import { likelyStaples, type FoodLine, type ShoppingList } from '@/domain/shopping/shoppingList';
import { useUserValue } from '@/hooks/rows';
import { offerUndo } from '@/hooks/undo';
import { t } from '@/i18n';
import { formatList } from '@/i18n/format';

const LEAST_WORTH_OFFERING = 3;
const MOST_NAMED = 3;

const offerDeclined = userValue('shopping-staples-declined', z.boolean(), false);

export function setStaples(lines: readonly FoodLine[], staple: boolean): void {
  const undo = writeRows(
    lines.map(({ need, name }) => ({ kind: 'shopping_staple', id: need.key, data: staple ? { name } : null })),
  );
  const what =
    lines.length > MOST_NAMED
      ? t('shopping.cupboard.foods', { count: lines.length })
      : formatList(lines.map(({ name }) => name));
  offerUndo(t(staple ? 'shopping.notice.staple' : 'shopping.notice.notStaple', { what }), undo);
}

/** Seasonings and oils to move to the cupboard in one go, for a member who has not sorted any yet. */
export function useStaplesToOffer(list: ShoppingList): FoodLine[] {
  const declined = useUserValue(offerDeclined);
  const likely = declined || list.cupboard.length > 0 ? [] : likelyStaples(list);
  return likely.length >= LEAST_WORTH_OFFERING ? likely : [];
}

export function declineStaples(): void {
  offerDeclined.write(true);
}
