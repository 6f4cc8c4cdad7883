import fc from 'fast-check';
import { expect, it } from 'vitest';

import { shiftDate } from '@/domain/dates/localDate';

import { keepFrom, lastDayOf, monthsBetween } from '../retention';
import { checkRow } from '../rowChecks';
import { automaticVersion, compareVersions, editedVersion } from '../rowVersions';

const device = fc.constantFrom('a', 'B', '_', '9');
const version = fc.record({ updated_at: fc.nat(5), revision: fc.nat(3), device_id: device });

it('orders versions totally', () => {
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      expect(Math.sign(compareVersions(a, b)) + Math.sign(compareVersions(b, a))).toBe(0);
      if (compareVersions(a, b) === 0) expect(a).toEqual(b);
      if (compareVersions(a, b) > 0 && compareVersions(b, c) > 0) expect(compareVersions(a, c)).toBeGreaterThan(0);
    }),
  );
});

it('puts an automatic write above what it replaces, and below any edit of the same version', () => {
  fc.assert(
    fc.property(version, fc.nat(9), device, device, (replaced, now, editor, planner) => {
      const automatic = automaticVersion(replaced, planner);
      expect(compareVersions(automatic, replaced)).toBeGreaterThan(0);
      const edited = editedVersion(replaced, now, editor);
      expect(compareVersions(edited, automaticVersion(automatic, planner))).toBeGreaterThan(0);
    }),
  );
});

it('keeps the last 90 days of a member whose date is a day behind UTC', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1e12, max: 3e12 }), (now) => {
      expect(keepFrom(now) <= shiftDate(new Date(now).toISOString().slice(0, 10), -90)).toBe(true);
    }),
  );
});

it('lists months across a new year, and knows a leap day', () => {
  expect(monthsBetween('2023-12-31', '2024-02-01')).toEqual(['2023-12', '2024-01', '2024-02']);
  expect(lastDayOf('2024-02')).toBe('2024-02-29');
});

it.each(['constructor', '__proto__', 'users'])('knows no kind named %s', (kind) => {
  expect(checkRow({ kind, id: 'a', updated_at: 1, device_id: 'a', data: {} })).toMatchObject({
    reason: 'unknown_kind',
  });
});
