import { z } from 'zod';

import { dayOf, instantOf, shiftDay, type Time, timeSchema } from '@/domain/dates';
import { slotSchema } from '@/domain/slots';

const reminderSchema = z.object({ enabled: z.boolean(), time: timeSchema });
export type Reminder = z.infer<typeof reminderSchema>;

export const remindersSchema = z.object({
  slots: z.record(slotSchema, reminderSchema),
  /** Whether the system's prompt was shown. Android reports "never asked" as denied. */
  asked: z.boolean(),
});
export type Reminders = z.infer<typeof remindersSchema>;

export const DEFAULT_REMINDERS: Reminders = {
  slots: {
    breakfast: { enabled: false, time: '08:00' },
    lunch: { enabled: false, time: '13:00' },
    dinner: { enabled: false, time: '19:00' },
    snack: { enabled: false, time: '16:00' },
  },
  asked: false,
};

/** `unclear` is Android's "denied", which it also says before anyone was asked. */
export type Permission = 'granted' | 'denied' | 'unasked' | 'unclear';

export function isRefused(permission: Permission, { asked }: Reminders): boolean {
  return permission === 'denied' || (permission === 'unclear' && asked);
}

/** The first instant after `now` at which the wall clock shows `time`. */
export function nextOccurrence(time: Time, now: Date): Date {
  const today = instantOf(dayOf(now), time);
  return today > now ? today : instantOf(shiftDay(dayOf(now), 1), time);
}
