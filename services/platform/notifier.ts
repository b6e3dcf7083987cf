import type * as Notifee from '@notifee/react-native';
import { t } from 'i18next';
import { Linking, NativeModules, Platform } from 'react-native';

import { LIGHT } from '@/constants/palette';
import { nextOccurrence, type Permission } from '@/domain/reminders';
import { type Slot, SLOTS } from '@/domain/slots';
import type { DailyNotice, Notifier, NotifierAccess } from '@/services/ports/reminders';

const CHANNEL = 'meal-reminders';
// Notifee throws on a time that has passed by the moment it checks.
const LEAD_MS = 1000;

const noticeId = (slot: Slot): string => `meal-${slot}`;
const isLinked = (): boolean => Boolean(NativeModules.NotifeeApiModule);

function library(): typeof Notifee {
  // Without its native half the import throws, and Metro treats that as fatal even inside `try`.
  if (!isLinked()) throw new Error('This build has no notification module');
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@notifee/react-native');
}

function slotOf(notification: Notifee.Notification | undefined): Slot | undefined {
  return SLOTS.find((slot) => noticeId(slot) === notification?.id);
}

async function permissionOf(status: Notifee.AuthorizationStatus): Promise<Permission> {
  const { AuthorizationStatus, default: notifee } = library();
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (status === AuthorizationStatus.DENIED)
    return Platform.OS === 'android' ? 'unclear' : 'denied';
  return (await notifee.isChannelBlocked(CHANNEL)) ? 'denied' : 'granted';
}

async function accessOf(settings: Notifee.NotificationSettings): Promise<NotifierAccess> {
  return {
    permission: await permissionOf(settings.authorizationStatus),
    isExact: settings.android.alarm === library().AndroidNotificationSetting.ENABLED,
  };
}

async function getAccess(): Promise<NotifierAccess> {
  return accessOf(await library().default.getNotificationSettings());
}

async function schedule(notices: DailyNotice[]): Promise<void> {
  const {
    AlarmType,
    AndroidImportance,
    default: notifee,
    RepeatFrequency,
    TriggerType,
  } = library();
  await notifee.cancelTriggerNotifications();
  if (notices.length === 0) return;

  await notifee.createChannel({
    id: CHANNEL,
    importance: AndroidImportance.HIGH,
    name: t('reminders.channel'),
    sound: 'default',
  });
  // An exact alarm without its permission is saved, raises no error and never fires.
  const type = (await getAccess()).isExact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  for (const { body, slot, time, title } of notices) {
    await notifee.createTriggerNotification(
      {
        id: noticeId(slot),
        title,
        body,
        android: {
          channelId: CHANNEL,
          color: LIGHT.accent,
          pressAction: { id: 'default' },
          smallIcon: 'notification_icon',
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: nextOccurrence(time, new Date(Date.now() + LEAD_MS)).getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
        alarmManager: { type },
      },
    );
  }
}

function watchTaps(): Notifier['onOpen'] {
  if (!isLinked()) return () => () => {};
  const { default: notifee, EventType } = library();
  let listener: ((slot: Slot) => void) | undefined;
  let unheard: Slot | undefined;

  function deliver(slot: Slot | undefined): void {
    if (!slot) return;
    unheard = listener ? undefined : slot;
    listener?.(slot);
  }

  async function onEvent({ detail, type }: Notifee.Event): Promise<void> {
    if (type === EventType.PRESS) deliver(slotOf(detail.notification));
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS sends the launching tap as an event too.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((tap) => deliver(slotOf(tap?.notification)));
  }

  return (next) => {
    listener = next;
    deliver(unheard);
    return () => {
      listener = undefined;
    };
  };
}

/** Call it as the entry loads: Android can start the app for a tap alone, with no screen. */
export function createNotifier(): Notifier {
  return {
    getAccess,
    requestAccess: async () =>
      accessOf(await library().default.requestPermission({ badge: false, carPlay: false })),
    schedule,
    // Notifee's own call does nothing on iOS.
    openSettings: async () =>
      Platform.OS === 'ios' ? Linking.openSettings() : library().default.openNotificationSettings(),
    openAlarmSettings: async () => library().default.openAlarmPermissionSettings(),
    onOpen: watchTaps(),
  };
}
