import { useUnlocked } from '@/hooks/entitlement';
import { useToday } from '@/hooks/today';

import { useShoppingList } from './listOfWeek';
import { useTickCount } from './tickState';

/** Lines for the rest of this week that are unticked or need more. Undefined while the list is locked or empty. */
export function useItemsLeftToBuy(): number | undefined {
  const unlocked = useUnlocked('general');
  const { list } = useShoppingList(useToday(), true);
  const { total, ticked, short } = useTickCount(list);
  return unlocked && total > 0 ? total - ticked + short : undefined;
}
