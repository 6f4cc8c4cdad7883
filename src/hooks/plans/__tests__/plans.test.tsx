import { act, renderHook } from '@testing-library/react-native';

import { PROFILE as SAMPLE_PROFILE } from '@/db/__tests__/sampleRows';
import { readRow, readRows, writeRows } from '@/db/rows';
import { generatedCatalog } from '@/domain/plans/__tests__/generated';
import { isPlanned } from '@/domain/plans/readDay';
import type { Recipe } from '@/domain/recipes/recipe';
import { editProfile } from '@/hooks/profile';
import { signInForTest } from '@/stores/__tests__/signedIn';
import { recipeCatalog } from '@/stores/catalog';
import { readClock, useClockStore } from '@/stores/clock';

import { usePlanActions } from '../planActions';
import { useSwaps } from '../planChoices';
import { usePlanNotice, usePlanUpkeep } from '../planUpkeep';
import { useMarkedRecipes, useWeekPlan } from '../planViews';
import { setFirstWeekday } from '../weekStart';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ firstWeekday: 2 }],
}));

const THURSDAY = '2027-01-07';
const CATALOG = generatedCatalog(120, 'hooks');
const PROFILE = { ...SAMPLE_PROFILE, birth_date: '1991-06-01' };

function setClock(date: string) {
  jest.useFakeTimers({ now: new Date(`${date}T08:00`), advanceTimers: true });
  useClockStore.setState(readClock());
}

async function openPlan(recipes: Recipe[] = CATALOG) {
  setClock(THURSDAY);
  signInForTest({ rows: [{ kind: 'profile', id: 'profile', data: PROFILE }], recipes, online: false });
  const { result } = await renderHook(() => {
    usePlanUpkeep();
    return {
      week: useWeekPlan(THURSDAY),
      swaps: useSwaps(THURSDAY, 'lunch'),
      disliked: useMarkedRecipes('disliked'),
      actions: usePlanActions(),
      ...usePlanNotice(),
    };
  });
  return result;
}

const plannedDates = () => readRows('plan_day').map(({ date }) => date.slice(-2));

afterEach(() => jest.useRealTimers());

it("plans the rest of the locale's week and the next, unasked and offline, and goes on as days pass", async () => {
  const plan = await openPlan();
  expect(plan.current.week).toMatchObject({ status: 'ready', start: '2027-01-04' });
  expect(plannedDates().join(' ')).toBe('07 08 09 10 11 12 13 14 15 16 17');
  expect(plan.current.notice).toBeUndefined();

  await act(() => setClock('2027-01-18'));
  expect(plannedDates()).toHaveLength(18);
});

it('says that the catalog is empty, and plans once it is not', async () => {
  const plan = await openPlan([]);
  expect(plan.current.week.status).toBe('empty_catalog');
  await act(() => recipeCatalog.setState({ items: CATALOG, byId: new Map(CATALOG.map((item) => [item.id, item])) }));
  expect(plan.current.week.days[3].verdict.fits).toBe(true);
});

it("keeps every planned day when the week's first day changes", async () => {
  const plan = await openPlan();
  const before = readRows('plan_day');
  await act(() => void setFirstWeekday(3));
  expect(plan.current.week.start).toBe('2027-01-06');
  expect(readRows('plan_day').slice(0, before.length)).toEqual(before);
  expect(plannedDates()).toHaveLength(13);
});

type Plan = Awaited<ReturnType<typeof openPlan>>['current'];
const lunchOf = ({ week }: Plan) => week.days[3].meals.filter(isPlanned)[1];

it.each<[string, (plan: Plan) => ReturnType<Plan['actions']['planWeek']>]>([
  ['a swap', ({ actions, swaps }) => actions.applyOption(swaps.options[0])],
  ['a pin', ({ actions }) => actions.setPinned(THURSDAY, 'lunch', true)],
  ['a new day', ({ actions }) => actions.planDayAgain(THURSDAY)],
  ['a new rest of the week', ({ actions }) => actions.planRestOfWeek('2027-01-04')],
  ['a later week', ({ actions }) => actions.planWeek('2027-01-21')],
  ['a copy', ({ actions }) => actions.copyDay(THURSDAY, '2027-01-09')],
  ['a dislike', (plan) => plan.actions.markRecipe(lunchOf(plan).recipe.id, 'disliked')],
  ['Cook less', ({ actions }) => actions.setCookLess(true)],
])('undoes %s, and the upkeep does not redo it', async (_, change) => {
  const plan = await openPlan();
  const before = readRows('plan_day');
  const { undo } = await act(() => change(plan.current));
  expect(readRows('plan_day')).not.toEqual(before);

  await act(() => void writeRows(undo));
  expect(readRows('plan_day')).toEqual(before);
  expect([plan.current.disliked, plan.current.notice, readRow('cook_less', 'cook_less')]).toEqual([
    [],
    undefined,
    undefined,
  ]);
});

it('mends the plan after new targets, and says so until dismissed', async () => {
  const plan = await openPlan();
  await act(() => void editProfile({ activity: 'sedentary' }));
  expect(plan.current.week.days.slice(3).map(({ verdict }) => verdict.fits)).toEqual([true, true, true, true]);
  expect(plan.current.notice?.cause).toBe('targets');
  await act(() => plan.current.dismiss());
  expect(plan.current.notice).toBeUndefined();
});

it('ignores a swap chosen on a sheet left open past midnight', async () => {
  const plan = await openPlan();
  const [option] = plan.current.swaps.options;
  await act(() => setClock('2027-01-08'));
  expect(plan.current.actions.applyOption(option).undo).toEqual([]);
});
