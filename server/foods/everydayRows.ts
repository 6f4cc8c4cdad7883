import { z } from 'zod';

import alcohol from './data/alcohol.json';
import baking from './data/baking.json';
import breads from './data/breads.json';
import cereals from './data/cereals.json';
import cheese from './data/cheese.json';
import condiments from './data/condiments.json';
import cookies from './data/cookies.json';
import dairy from './data/dairy.json';
import desserts from './data/desserts.json';
import dishes from './data/dishes.json';
import drinks from './data/drinks.json';
import eggs from './data/eggs.json';
import fish from './data/fish.json';
import fruit from './data/fruit.json';
import grains from './data/grains.json';
import meat from './data/meat.json';
import nuts from './data/nuts.json';
import pulses from './data/pulses.json';
import salads from './data/salads.json';
import sandwiches from './data/sandwiches.json';
import seasonings from './data/seasonings.json';
import snacks from './data/snacks.json';
import soups from './data/soups.json';
import sweets from './data/sweets.json';
import vegetables from './data/vegetables.json';

const FILES = {
  alcohol,
  baking,
  breads,
  cereals,
  cheese,
  condiments,
  cookies,
  dairy,
  desserts,
  dishes,
  drinks,
  eggs,
  fish,
  fruit,
  grains,
  meat,
  nuts,
  pulses,
  salads,
  sandwiches,
  seasonings,
  snacks,
  soups,
  sweets,
  vegetables,
};
export type FoodGroup = keyof typeof FILES;

const gramsByName = z.record(z.string(), z.number().positive());

/** One line of a file in data/. docs/food-lookup.md explains each field. */
const rowSchema = z.strictObject({
  names: z.array(z.string()).min(1),
  sr28: z.string().optional(),
  mix: gramsByName.optional(),
  portions: gramsByName,
  counted: z.string().optional(),
  added: z.string().optional(),
  several: z.number().optional(),
  drained: z.number().max(1).optional(),
  uncooked: z.strictObject({ sr28: z.string(), portions: gramsByName.optional() }).optional(),
  filling: z.strictObject({ grams: z.number(), usual: z.string().optional() }).optional(),
});
export type EverydayRow = z.infer<typeof rowSchema> & { group: FoodGroup };

export function everydayRows(): EverydayRow[] {
  return Object.entries(FILES).flatMap(([group, rows]) =>
    rows.map((row) => ({ ...rowSchema.parse(row), group: group as FoodGroup })),
  );
}
