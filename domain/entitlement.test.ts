import {
  entitlementOf,
  entitlementSchema,
  isPremiumAt,
  offlineDaysLeft,
} from '@/domain/entitlement';

const CHECKED = new Date('2027-03-10T09:00:00Z');
const HOUR = 3_600_000;
const after = (hours) => new Date(CHECKED.getTime() + hours * HOUR);
const monthly = entitlementOf('monthly', CHECKED);

test('an answer becomes the cache record', () => {
  expect(entitlementSchema.parse(monthly)).toEqual({
    premium: true,
    plan: 'monthly',
    checkedAt: '2027-03-10T09:00:00.000Z',
  });
});

test.each([null, entitlementOf(null, CHECKED)])('%j is free and never warns', (cache) => {
  expect(isPremiumAt(cache, CHECKED)).toBe(false);
  expect(offlineDaysLeft(cache, after(5 * 24))).toBeNull();
});

test.each([
  ['at once', 0, true, null],
  ['at the end of day four', 95.99, true, null],
  ['on day five', 96, true, 3],
  ['on day six', 120, true, 2],
  ['at the end of day seven', 167.99, true, 1],
  ['after seven days', 168, false, null],
  ['with the clock nudged back a minute', -1 / 60, true, null],
  ['with the clock set back an hour', -1, false, null],
])('a premium cache %s', (_, hours, isPremium, daysLeft) => {
  expect(isPremiumAt(monthly, after(hours))).toBe(isPremium);
  expect(offlineDaysLeft(monthly, after(hours))).toBe(daysLeft);
});
