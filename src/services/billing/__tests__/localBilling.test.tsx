import { localBilling } from '../localBilling';

const NOTHING = { general: null, workouts: null };

test('a test purchase unlocks one subscription, for one user, on a demo server only', async () => {
  const demo = localBilling('ann', async () => true);
  expect(await demo.purchase('workouts')).toBe('purchased');
  expect(await demo.restore()).toEqual({ general: null, workouts: expect.any(Number) });
  expect(await localBilling('bob', async () => true).getEntitlement()).toEqual(NOTHING);

  const production = localBilling('ann', async () => false);
  expect(await production.getProducts()).toEqual([]);
  expect(await production.purchase('general')).toBe('refused');
  expect(await production.getEntitlement()).toEqual(NOTHING);
});
