import type { Time } from '@/domain/dates';
import type { Permission } from '@/domain/reminders';
import type { Slot } from '@/domain/slots';

export type NotifierAccess = {
  permission: Permission;
  /** False when Android withholds exact alarms, so a reminder can come late. */
  isExact: boolean;
};

export type DailyNotice = { slot: Slot; time: Time; title: string; body: string };

export type Notifier = {
  getAccess: () => Promise<NotifierAccess>;
  /** Shows the system's prompt, if the system still allows one. */
  requestAccess: () => Promise<NotifierAccess>;
  /** Replaces all that was scheduled before. An empty list cancels everything. */
  schedule: (notices: DailyNotice[]) => Promise<void>;
  openSettings: () => Promise<void>;
  openAlarmSettings: () => Promise<void>;
  /** Fires on a tap, including the one that launched the app. Returns the way to stop. */
  onOpen: (listener: (slot: Slot) => void) => () => void;
};
