import { nameForCount, nameInUnit } from '@/domain/ingredients/foodNames';
import { SPOONS_AND_CUPS, type Measure } from '@/domain/ingredients/units';
import { roundToPlaces, roundToStep } from '@/domain/numbers/rounding';
import type { PrintedPage, PrintedSection } from '@/domain/printing/printedPage';
import type { Units } from '@/domain/profile/profile';
import { inMembersUnit, pooled } from '@/domain/shopping/buyAmounts';
import { exactAmount, type FoodNeed, type FoodUse } from '@/domain/shopping/foodNeeds';
import { byCategory, type FoodLine, type Line, type ShoppingList } from '@/domain/shopping/shoppingList';
import { shortfallOf, statusOf, type Ticks } from '@/domain/shopping/ticks';

import { t } from '.';
import { formatDays } from './format';
import { formatMeasure } from './ingredientFormat';

/** "400 g", or "300 g plus 2 whole" where the amounts can't be added up. */
export function formatAmounts(measures: readonly Measure[]): string {
  if (measures.length === 0) return t('shopping.line.aLittle');
  if (measures.length === 1) return formatMeasure(measures[0]);
  return measures
    .map((measure) =>
      measure.unit ? formatMeasure(measure) : t('shopping.line.whole', { amount: formatMeasure(measure) }),
    )
    .reduce((first, second) => t('shopping.line.both', { first, second }));
}

/** Nobody measures 0.19 of an apple, so what is not metric goes to the nearest third or eighth. */
function inKitchenSteps({ amount, unit }: Measure): number {
  if (['g', 'ml'].includes(unit)) return roundToPlaces(amount, 1);
  if (['kg', 'l'].includes(unit)) return roundToPlaces(amount, 3);
  const [thirds, eighths] = [1 / 3, 1 / 8].map((step) => Math.max(step, roundToStep(amount, step)));
  return Math.abs(thirds - amount) < Math.abs(eighths - amount) ? thirds : eighths;
}

export function formatExactAmount(need: FoodNeed, uses: readonly FoodUse[], units: Units): string {
  const exact = exactAmount(uses).map((sum) => inMembersUnit(sum, need, units));
  if (exact.length === 0) return t('shopping.ingredient.toTaste');
  const amount = formatAmounts(exact.map((measure) => ({ ...measure, amount: inKitchenSteps(measure) })));
  const rounded = exact.some((measure) => Math.abs(inKitchenSteps(measure) - measure.amount) > measure.amount / 100);
  return rounded ? t('shopping.ingredient.about', { amount }) : amount;
}

/** Spoons and cups come with the weight or volume that the line's amount was rounded up from. */
export function formatExactTotal({ need, uses, buy }: FoodLine, units: Units): string {
  const exact = formatExactAmount(need, uses, units);
  const sums = exactAmount(uses);
  const [total, ...others] = pooled(sums, need);
  const converted = sums.length > 1 || (need.spooned && sums[0]?.unit === 'ml');
  if (!converted || others.length > 0 || !['g', 'ml'].includes(total?.unit) || SPOONS_AND_CUPS.includes(buy[0].unit))
    return exact;
  const { amount, unit } = inMembersUnit(total, { ...need, spooned: false }, units);
  const sold = formatMeasure({ amount: roundToPlaces(amount, amount < 20 ? 1 : 0), unit });
  return t('shopping.details.exactAndSold', { exact, sold });
}

export interface LineWords {
  /** "oats", or "18 eggs" for what is counted. */
  title: string;
  amount: string | undefined;
  /** "oats 400 g". */
  text: string;
}

export function formatLine({ kind, name, buy }: Line): LineWords {
  if (kind === 'item' && buy.length === 0) return { title: name, amount: undefined, text: name };
  const amount = formatAmounts(buy);
  if (buy.length === 1 && buy[0].unit === '') {
    // A member's own words stay as typed: "2 milk" is not "2 milks".
    const counted = kind === 'food' ? nameForCount(name, buy[0].amount) : name;
    const title = t('shopping.line.counted', { amount, name: counted });
    return { title, amount: undefined, text: title };
  }
  if (buy.length === 0) return { title: name, amount, text: t('shopping.ingredient.unmeasured', { name, amount }) };
  const title = buy.length === 1 ? nameInUnit(name, buy[0].unit) : name;
  return { title, amount, text: t('shopping.line.measured', { name: title, amount }) };
}

/** What is still to buy, to print or share. */
export function pageOfList(list: ShoppingList, ticks: Ticks): PrintedPage {
  const section = (heading: string, lines: readonly Line[]): PrintedSection => ({
    heading,
    list: 'boxes',
    lines: lines.flatMap((line) => {
      if (statusOf(line, ticks, list) === 'open') return formatLine(line).text;
      const more = shortfallOf(line, ticks, list);
      return more.length > 0 ? t('shopping.line.moreOf', { name: line.name, amount: formatAmounts(more) }) : [];
    }),
  });
  const sections = [
    ...byCategory(list.lines).map(({ category, lines }) => section(t(`common.category.${category}`), lines)),
    section(t('shopping.cupboard.title'), list.cupboard),
  ];
  return {
    title: t('shopping.title'),
    note: formatDays(list.from, list.week.last),
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}

export function pageAsText({ title, note, sections }: PrintedPage): string {
  const blocks = sections.map(({ heading, lines }) => [heading, ...lines.map((line) => `- ${line}`)].join('\n'));
  return [`${title}\n${note}`, ...blocks].join('\n\n');
}
