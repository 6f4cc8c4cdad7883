import { readRow, writeRows } from '@/db/rows';
import type { FoodCategory } from '@/domain/recipes/recipe';
import { filingDate, itemLine, type ItemLine, type ShoppingWeek } from '@/domain/shopping/shoppingList';
import type { ShoppingItem } from '@/domain/shopping/shoppingRows';
import { catalogCategories, categoryOfItem, readTypedItem } from '@/domain/shopping/typedItem';
import { useRecipes } from '@/hooks/catalogData';
import { offerUndo } from '@/hooks/undo';
import { t } from '@/i18n';
import { formatLine } from '@/i18n/shoppingFormat';
import { newId } from '@/services/ids';

export function useCategoryOfText(text: string): FoodCategory {
  const catalog = useCatalogCategories();
  return categoryOfItem(readTypedItem(text), catalog);
}

/** Adds each of "milk, eggs, bread" as an item of its own, in its own category. */
export function useAddItems(): (week: ShoppingWeek, texts: readonly string[]) => void {
  const catalog = useCatalogCategories();
  return (week, texts) => {
    const items = texts
      .map(readTypedItem)
      .map((item) => ({ ...item, category: categoryOfItem(item, catalog), date: filingDate(week) }));
    const undo = writeRows(items.map((data) => ({ kind: 'shopping_item', id: newId(), data })));
    if (undo.length > 0) offerUndo(t('shopping.notice.addedSeveral', { count: items.length }), undo);
  };
}

// A hook of its own, so that the compiler keeps the result while the member types.
function useCatalogCategories(): ReadonlyMap<string, FoodCategory> {
  return catalogCategories(useRecipes().items);
}

/** Adds an item, or changes `edited`. */
export function saveItem(week: ShoppingWeek, text: string, category: FoodCategory, edited?: ShoppingItem): void {
  const id = edited?.id ?? newId();
  const data = { ...readTypedItem(text), category, date: edited?.date ?? filingDate(week) };
  const undo = writeRows([{ kind: 'shopping_item', id, data }]);
  if (undo.length === 0) return;
  const words = { what: formatLine(itemLine({ ...data, id })).text, category: t(`common.category.${category}`) };
  offerUndo(t(edited ? 'shopping.notice.saved' : 'shopping.notice.added', words), undo);
}

export function removeItem(line: ItemLine): void {
  const { id } = line.item;
  const tick = readRow('shopping_item_tick', id) ? [{ kind: 'shopping_item_tick' as const, id, data: null }] : [];
  const undo = writeRows([{ kind: 'shopping_item', id, data: null }, ...tick]);
  offerUndo(t('shopping.notice.removed', { what: formatLine(line).text }), undo);
}
