import { AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import '@/services/i18n';
import { createNotifier } from '@/services/platform/notifier';

// Notifee's own JavaScript runs here, validators included. Only its native half is stood in for.
const isAndroid = Platform.OS === 'android';
const onAndroid = (...args) => isAndroid && test(...args);
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [DISMISSED, PRESS] = [0, 1];
const [INEXACT_WHILE_IDLE, EXACT_WHILE_IDLE, DAILY] = [1, 3, 1];
const EVENT = 'app.notifee.notification-event';

const notice = (slot, time) => ({ slot, time, title: 'Title', body: 'Body' });
const eventFor = (type, id) => ({ type, detail: { notification: { id } } });
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
let phone;

const settings = async () => ({
  authorizationStatus: phone.status,
  android: { alarm: phone.alarm },
});
const native = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    phone.status = AUTHORIZED;
    return settings();
  },
  isChannelBlocked: async () => phone.isChannelBlocked,
  createChannel: async (channel) => phone.channels.push(channel),
  cancelTriggerNotifications: async () => phone.scheduled.splice(0),
  createTriggerNotification: async (notification, trigger) =>
    phone.scheduled.push({ notification, trigger }),
  getInitialNotification: async () => phone.launchTap,
  openNotificationSettings: jest.fn(async () => {}),
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 9, 30) });
  phone = { alarm: 1, channels: [], isChannelBlocked: false, scheduled: [], status: AUTHORIZED };
  NativeModules.NotifeeApiModule = native;
});

test('a build without the native module still starts, and says why it cannot remind', async () => {
  NativeModules.NotifeeApiModule = undefined;
  const notifier = createNotifier();
  notifier.onOpen(jest.fn())();
  await expect(notifier.getAccess()).rejects.toThrow('no notification module');
});

test('a phone that was never asked is not reported as refusing', async () => {
  phone.status = isAndroid ? DENIED : NOT_DETERMINED;
  const notifier = createNotifier();
  expect((await notifier.getAccess()).permission).toBe(isAndroid ? 'unclear' : 'unasked');
  expect(await notifier.requestAccess()).toEqual({ permission: 'granted', isExact: true });
});

test('a refusal on iOS and a blocked channel on Android are denied', async () => {
  Object.assign(phone, isAndroid ? { isChannelBlocked: true } : { status: DENIED });
  expect((await createNotifier().getAccess()).permission).toBe('denied');
});

test('each reminder repeats daily from its next wall-clock time', async () => {
  await createNotifier().schedule([
    notice('breakfast', '08:00'),
    notice('snack', '09:30'),
    notice('lunch', '13:00'),
  ]);
  expect(phone.scheduled).toMatchObject(
    [
      ['meal-breakfast', new Date(2027, 2, 11, 8)],
      ['meal-snack', new Date(2027, 2, 11, 9, 30)],
      ['meal-lunch', new Date(2027, 2, 10, 13)],
    ].map(([id, at]) => ({
      notification: { id },
      trigger: { repeatFrequency: DAILY, timestamp: at.getTime() },
    })),
  );
});

test('scheduling replaces what was there, and nothing cancels it', async () => {
  const notifier = createNotifier();
  await notifier.schedule([notice('breakfast', '08:00'), notice('lunch', '13:00')]);
  await notifier.schedule([notice('lunch', '12:00')]);
  expect(phone.scheduled).toMatchObject([{ notification: { id: 'meal-lunch' } }]);
  await notifier.schedule([]);
  expect(phone.scheduled).toEqual([]);
});

onAndroid('a reminder has its channel, opens the app, and is exact only if allowed', async () => {
  const notifier = createNotifier();
  await notifier.schedule([notice('lunch', '13:00')]);
  expect(phone.channels[0].name).toBe('Meal reminders');
  expect(phone.scheduled[0]).toMatchObject({
    notification: {
      android: { channelId: phone.channels[0].id, pressAction: { launchActivity: 'default' } },
    },
    trigger: { alarmManager: { type: EXACT_WHILE_IDLE } },
  });

  phone.alarm = 0;
  await notifier.schedule([notice('lunch', '13:00')]);
  expect(phone.scheduled[0].trigger.alarmManager.type).toBe(INEXACT_WHILE_IDLE);
});

test('the settings link uses the call that works on this platform', async () => {
  await createNotifier().openSettings();
  expect(isAndroid ? native.openNotificationSettings : Linking.openSettings).toHaveBeenCalled();
});

test('a tap names its slot, from the foreground or the background', async () => {
  const listener = jest.fn();
  const stop = createNotifier().onOpen(listener);
  DeviceEventEmitter.emit(EVENT, eventFor(DISMISSED, 'meal-breakfast'));
  DeviceEventEmitter.emit(EVENT, eventFor(PRESS, 'another'));
  DeviceEventEmitter.emit(EVENT, eventFor(PRESS, 'meal-lunch'));

  const tap = eventFor(PRESS, 'meal-dinner');
  if (isAndroid) await registerTask.mock.calls.find(([name]) => name === EVENT)[1]()(tap);
  else DeviceEventEmitter.emit(`${EVENT}-background`, tap);

  stop();
  DeviceEventEmitter.emit(EVENT, eventFor(PRESS, 'meal-snack'));
  expect(listener.mock.calls).toEqual([['lunch'], ['dinner']]);
});

test('the tap that launched the app waits for the screens and is heard once', async () => {
  phone.launchTap = { notification: { id: 'meal-snack' } };
  const notifier = createNotifier();
  if (!isAndroid) DeviceEventEmitter.emit(EVENT, eventFor(PRESS, 'meal-snack'));
  await jest.runAllTimersAsync();

  const listener = jest.fn();
  notifier.onOpen(listener)();
  notifier.onOpen(listener)();
  expect(listener.mock.calls).toEqual([['snack']]);
});
