import '@/services/i18n';

import { entitlementOf } from '@/domain/entitlement';
import { isRefused } from '@/domain/reminders';
import { openStores } from '@/services/stores';
import { memoryKeyValue, memorySql } from '@/test/helpers/memory-storage';

async function open(permission) {
  const access = async () => ({ permission, isExact: true });
  const notifier = { getAccess: access, requestAccess: jest.fn(access), schedule: jest.fn() };
  const { data, reminders } = await openStores({
    notifier,
    keyValue: memoryKeyValue(),
    openSql: () => memorySql(),
  });
  await data.saveSettings({ entitlement: entitlementOf('monthly', new Date()) });
  return { notifier, reminders, saved: () => data.store.getState().settings.reminders };
}

test('permission is first asked for when a reminder is switched on', async () => {
  const { notifier, reminders, saved } = await open('unclear');
  await reminders.sync();
  await reminders.change('lunch', { time: '12:15' });
  expect(notifier.requestAccess).not.toHaveBeenCalled();
  expect(isRefused('unclear', saved())).toBe(false);

  await reminders.change('lunch', { enabled: true });
  expect(saved().slots.lunch).toEqual({ enabled: false, time: '12:15' });
  expect(isRefused('unclear', saved())).toBe(true);
});

test('quick changes to several reminders are all kept', async () => {
  const { notifier, reminders } = await open('granted');
  await Promise.all([
    reminders.change('breakfast', { enabled: true }),
    reminders.change('snack', { enabled: true }),
    reminders.change('breakfast', { time: '06:45' }),
    reminders.sync(),
  ]);
  expect(notifier.schedule.mock.lastCall[0]).toMatchObject([
    { slot: 'breakfast', time: '06:45' },
    { slot: 'snack', time: '16:00' },
  ]);
});

test('a schedule that the phone refuses is flagged until one succeeds', async () => {
  const { notifier, reminders } = await open('granted');
  notifier.schedule.mockRejectedValueOnce(new Error('Refused'));
  await reminders.sync();
  expect(reminders.store.getState().hasFailed).toBe(true);
  await reminders.sync();
  expect(reminders.store.getState().hasFailed).toBe(false);
});
