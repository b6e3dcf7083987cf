import { openStores } from '@/services/stores';
import { memoryKeyValue, memorySql } from '@/test/helpers/memory-storage';

const never = () => new Promise(() => {});
let billing, entitlement, cache;

beforeEach(async () => {
  billing = {
    getEntitlement: jest.fn(async () => null),
    getOffers: never,
    purchase: jest.fn(async () => 'purchased'),
    restore: never,
  };
  const stores = await openStores({
    billing,
    keyValue: memoryKeyValue(),
    openSql: () => memorySql(),
  });
  entitlement = stores.entitlement;
  cache = () => stores.data.store.getState().settings.entitlement;
  jest.useFakeTimers({ now: new Date('2027-03-10T09:00:00Z') });
});

afterEach(() => jest.useRealTimers());

test('only an answer from the store moves the cache', async () => {
  billing.getEntitlement
    .mockResolvedValueOnce('weekly')
    .mockRejectedValueOnce(new Error('Offline'));
  await entitlement.check();
  jest.setSystemTime(new Date('2027-03-12T09:00:00Z'));
  await entitlement.check();
  expect(cache()).toEqual({ premium: true, plan: 'weekly', checkedAt: '2027-03-10T09:00:00.000Z' });

  await entitlement.check();
  expect(cache()).toEqual({ premium: false, plan: null, checkedAt: '2027-03-12T09:00:00.000Z' });
});

test.each(['cancelled', 'pending', 'unavailable'])(
  'a purchase that is %s saves nothing',
  async (result) => {
    billing.purchase.mockResolvedValue(result);
    expect(await entitlement.purchase('monthly')).toBe(result);
    expect(cache()).toBeNull();
  },
);

test('a confirmed purchase counts even if the signal drops straight after it', async () => {
  billing.getEntitlement.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('Offline'));
  expect(await entitlement.purchase('yearly')).toBe('purchased');
  expect(cache()).toMatchObject({ premium: true, plan: 'yearly' });
});

test('a check that set out before a purchase cannot undo it', async () => {
  let answer;
  billing.getEntitlement.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const lateCheck = entitlement.check();
  await entitlement.purchase('monthly');
  answer(null);
  await lateCheck;
  expect(cache().premium).toBe(true);
});

test('someone who already pays gets their plan back and is not sold a second', async () => {
  billing.getEntitlement.mockResolvedValue('monthly');
  expect(await entitlement.purchase('yearly')).toBe('restored');
  expect(billing.purchase).not.toHaveBeenCalled();
  expect(cache().plan).toBe('monthly');
});

test('a store that never answers is unavailable', async () => {
  billing.getEntitlement.mockImplementation(never);
  const outcomes = Promise.allSettled([
    entitlement.getOffers(),
    entitlement.purchase('weekly'),
    entitlement.restore(),
  ]);
  await jest.runAllTimersAsync();
  expect(await outcomes).toMatchObject([
    { status: 'rejected' },
    { value: 'unavailable' },
    { value: 'unavailable' },
  ]);
  expect(cache()).toBeNull();
});

test('the payment sheet can stay open for as long as the person needs', async () => {
  billing.purchase.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 600_000, 'purchased')),
  );
  const outcome = entitlement.purchase('weekly');
  await jest.runAllTimersAsync();
  expect(await outcome).toBe('purchased');
});
