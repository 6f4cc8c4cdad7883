import type { Portion } from '@/domain/lookup/lookupReply';

import { type EverydayRow, everydayRows, type FoodGroup } from './everydayRows';
import { capitalized, type Composition, compositionOf, type Food, mixOf } from './food';
import { sr28Food } from './sr28';

export interface EverydayFood {
  names: string[];
  food: Food;
}

const UNCOOKED_LABELS: Partial<Record<FoodGroup, string>> = {
  grains: 'dry',
  pulses: 'dry',
  cereals: 'dry',
  snacks: 'unpopped',
  soups: 'as sold',
};

function toPortions(gramsByUnit: Record<string, number>): Portion[] {
  return Object.entries(gramsByUnit).map(([unit, grams]) => ({ unit, grams }));
}

/** Cooking adds or removes water, so a portion without its own uncooked weight keeps its calories. */
function uncookedForm(cooked: Food, row: EverydayRow): Food | undefined {
  if (!row.uncooked) return undefined;
  const composition = compositionOf(sr28Food(row.uncooked.sr28));
  const factor = row.group === 'vegetables' ? 1 : cooked.per100g.kcal / composition.per100g.kcal;
  const scaled = cooked.portions
    .filter(({ unit }) => unit !== 'tablespoon')
    .map(({ unit, grams }) => [unit, Math.round(grams * factor * 10) / 10]);
  return {
    ...cooked,
    ...composition,
    name: `${capitalized(row.names[0])}, ${UNCOOKED_LABELS[row.group] ?? 'raw'}`,
    portions: toPortions({ ...Object.fromEntries(scaled), ...row.uncooked.portions }),
    drained: undefined,
  };
}

/** Works out every row's nutrients from SR28. A mix names other rows, or SR28 foods by NDB number. */
export function everydayFoods(): EverydayFood[] {
  const rows = everydayRows();
  const rowsByName = new Map(rows.flatMap((row) => row.names.map((name) => [name.toLowerCase(), row])));

  function compositionOfPart(part: string): Composition {
    if (/^\d{5}$/.test(part)) return compositionOf(sr28Food(part));
    const row = rowsByName.get(part.toLowerCase());
    if (!row) throw new Error(`A mix in the food table names "${part}", which is not in the table.`);
    return compositionOfRow(row);
  }

  function compositionOfRow({ names, sr28, mix }: EverydayRow): Composition {
    if (sr28) return compositionOfPart(sr28);
    if (!mix) throw new Error(`"${names[0]}" in the food table needs "sr28" or "mix".`);
    return mixOf(Object.entries(mix).map(([part, grams]) => ({ food: compositionOfPart(part), grams })));
  }

  return rows.map((row) => {
    const { names, group, counted, added, several, drained, filling } = row;
    const swellsInCooking = row.uncooked && (group === 'grains' || group === 'pulses');
    const food: Food = {
      name: capitalized(names[0]) + (swellsInCooking ? ', cooked' : ''),
      ...compositionOfRow(row),
      portions: toPortions(row.portions),
      ...{ group, counted, added, several, drained, filling },
    };
    return { names, food: { ...food, uncooked: uncookedForm(food, row) } };
  });
}
