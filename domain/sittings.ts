import { type Day, dayOf, MINUTE_MS, minutesOf, type Time, timeOf } from '@/domain/dates';
import { type Dose, doseOf } from '@/domain/dose';
import type { DoseRecord, Entry, Log } from '@/domain/entry';
import { exact } from '@/domain/exact';
import { type Slot, SLOTS } from '@/domain/slots';
import { HELPING_MINUTES, SITTING_MINUTES } from '@/domain/thresholds';

/** Foods eaten together, which one injection covers. */
export type Sitting = {
  key: string;
  slot: Slot;
  time: Time;
  entries: Entry[];
  dose: Dose;
  /** Closes the sitting, and outlives its foods. */
  record: DoseRecord | null;
  /** A second helping after a recorded dose. */
  isAfterRecord: boolean;
};

/** What a sitting asks for now. When `isStaggered`, part of it may already have been dosed. */
export type Lead = { entries: Entry[]; dose: Dose; isAddedSince: boolean; isStaggered: boolean };

export function inTimeOrder(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(
    (a, b) =>
      minutesOf(a.time) - minutesOf(b.time) || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
}

export function entriesIn(log: Pick<Log, 'entries'>, slot: Slot): Entry[] {
  return log.entries.filter((entry) => entry.slot === slot && !entry.isLow);
}

export function lowsOf(log: Pick<Log, 'entries'>): Entry[] {
  return inTimeOrder(log.entries.filter((entry) => entry.isLow));
}

function isWithinSitting(start: Time, time: Time): boolean {
  const minutes = minutesOf(time) - minutesOf(start);
  return minutes >= 0 && minutes <= SITTING_MINUTES;
}

export function groupByTime(entries: readonly Entry[]): Entry[][] {
  const groups: Entry[][] = [];
  for (const entry of inTimeOrder(entries)) {
    const group = groups.at(-1);
    if (group && isWithinSitting(group[0].time, entry.time)) group.push(entry);
    else groups.push([entry]);
  }
  return groups;
}

/** The sittings of one slot on one day, earliest first. */
export function sittingsOf(day: Log, slot: Slot): Sitting[] {
  const entries = entriesIn(day, slot);
  const records = day.doses
    .filter((record) => record.slot === slot)
    .sort((a, b) => a.createdAt - b.createdAt);
  const closed = records.map((record) => {
    const covered = inTimeOrder(entries.filter((entry) => entry.doseId === record.id));
    return { key: record.id, time: covered.at(0)?.time ?? record.time, entries: covered, record };
  });
  const open = groupByTime(
    entries.filter((entry) => !records.some((record) => record.id === entry.doseId)),
  ).map((group) => ({ key: group[0].id, time: group[0].time, entries: group, record: null }));
  return [...closed, ...open]
    .sort((a, b) => minutesOf(a.time) - minutesOf(b.time))
    .map((part) => ({
      ...part,
      slot,
      dose: doseOf(part.entries),
      isAfterRecord: !part.record && closed.some(({ time }) => isWithinSitting(time, part.time)),
    }));
}

export function sittingsOfDay(day: Log): Sitting[] {
  return SLOTS.flatMap((slot) => sittingsOf(day, slot));
}

const isLongAfter = (earlier: number, later: number): boolean =>
  later - earlier > HELPING_MINUTES * MINUTE_MS;

export function leadOf(sitting: Sitting, now: Date): Lead {
  const whole = {
    entries: sitting.entries,
    dose: sitting.dose,
    isAddedSince: sitting.isAfterRecord,
  };
  if (sitting.record || sitting.entries[0].date !== dayOf(now))
    return { ...whole, isStaggered: false };

  const saved = [...sitting.entries].sort((a, b) => a.createdAt - b.createdAt);
  const start = saved.findLastIndex(
    (entry, index) => index > 0 && isLongAfter(saved[index - 1].createdAt, entry.createdAt),
  );
  if (start < 0) {
    // Raising an amount later is a second helping too, though its share is no longer known.
    return {
      ...whole,
      isStaggered: saved.some((entry) => isLongAfter(entry.createdAt, entry.updatedAt)),
    };
  }
  const entries = saved.slice(start);
  return { entries, dose: doseOf(entries), isAddedSince: true, isStaggered: true };
}

/** Grams more (or, below zero, fewer) than the recorded dose was taken for. */
export function carbsSinceRecord({ dose, record }: Sitting): number {
  return record ? exact(dose.carbs).sub(exact(record.carbs)).round(1).valueOf() : 0;
}

/** Whether one of today's sittings was logged ahead, and is too far off to dose for yet. */
export function isPlanned(sitting: Pick<Sitting, 'time'>, now: Date): boolean {
  return minutesOf(sitting.time) - minutesOf(timeOf(now)) > SITTING_MINUTES;
}

const lastSaved = (sitting: Sitting): number =>
  Math.max(0, ...sitting.entries.map((entry) => entry.createdAt));

/** The only sitting whose figure may be acted on. No day but today has one. */
export function latestSitting(
  sittings: readonly Sitting[],
  date: Day,
  now: Date,
): Sitting | undefined {
  if (date !== dayOf(now)) return undefined;
  return sittings
    .filter((sitting) => !isPlanned(sitting, now))
    .sort((a, b) => minutesOf(a.time) - minutesOf(b.time) || lastSaved(a) - lastSaved(b))
    .at(-1);
}
