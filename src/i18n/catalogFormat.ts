import { FOOD_TAGS } from '@/domain/recipes/tags';

import { t } from '.';
import labels from './en/catalog.json';

const ROW_PATH = /^(ingredients|tasks)\.(\d+)/;

/** "Amount" for `ingredients.2.qty`. */
export function fieldLabel(path: string): string {
  const field = path.slice(path.lastIndexOf('.') + 1);
  return field in labels.field ? t(`catalog.field.${field as keyof typeof labels.field}`) : field;
}

/** "Ingredient 3" for `ingredients.2` and its fields. Empty for a field that is in no list. */
export function rowLabel(path: string): string {
  const [, list, position] = ROW_PATH.exec(path) ?? [];
  return list ? t(`catalog.row.${list as keyof typeof labels.row}`, { number: Number(position) + 1 }) : '';
}

/** "Amount, Ingredient 3": a label that is unique in its form. */
export function spokenFieldLabel(path: string, field = fieldLabel(path)): string {
  const row = rowLabel(path);
  return row ? t('catalog.ofRow', { field, row }) : field;
}

/** An imported draft can hold a tag that is not ours, which is shown as it is. */
export function tagLabel(tag: string): string {
  const known = FOOD_TAGS.find((candidate) => candidate === tag);
  return known ? t(`common.tag.${known}`) : tag;
}
