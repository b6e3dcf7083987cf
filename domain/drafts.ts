import {
  type Day,
  dayOf,
  instantOf,
  MINUTE_MS,
  minutesOf,
  shiftDay,
  type Time,
  timeOf,
} from '@/domain/dates';
import { type Dose, doseOf } from '@/domain/dose';
import {
  type DoseRecord,
  type Entry,
  type EntryDraft,
  type Log,
  type Placement,
  servingOf,
} from '@/domain/entry';
import { latestKey, leadOf } from '@/domain/lead';
import { type RatioChange, ratiosOn } from '@/domain/ratios';
import { entriesIn, inTimeOrder, type Sitting, sittingsOfDay } from '@/domain/sittings';
import type { Slot } from '@/domain/slots';
import { LEAD_MINUTES, SITTING_MINUTES } from '@/domain/thresholds';

export type DraftContext = {
  history: readonly RatioChange[];
  now: Date;
  newId: (index: number) => string;
};

/** A sitting as it would be after saving, and the part of it that is being saved. */
export type Forecast = { sitting: Sitting; own: Dose; isAlone: boolean; isLatest: boolean };

const USUAL_TIMES: Record<Slot, Time | null> = {
  breakfast: '08:00',
  lunch: '13:00',
  dinner: '19:00',
  snack: null,
};

/**
 * The day meant by a time chosen without a date. A low is never in the future, and just after
 * midnight 23:30 is the evening that has passed.
 */
export function defaultDate(time: Time | undefined, isLow: boolean, now: Date): Day {
  const today = dayOf(now);
  if (!time) return today;
  const yesterday = shiftDay(today, -1);
  const minutesSince = (date: Day): number =>
    (now.getTime() - instantOf(date, time).getTime()) / MINUTE_MS;
  const isPast = isLow
    ? minutesSince(today) < -SITTING_MINUTES
    : minutesSince(yesterday) <= LEAD_MINUTES;
  return isPast ? yesterday : today;
}

/** Null when the person has to be asked. */
export function defaultTime(day: Log, date: Day, slot: Slot, now: Date): Time | null {
  if (date === dayOf(now)) return timeOf(now);
  return inTimeOrder(entriesIn(day, slot)).at(-1)?.time ?? USUAL_TIMES[slot];
}

/** Food put off for hours is no longer covered by the dose that was taken for it. */
function isPutOff(original: Placement, draft: Placement): boolean {
  return (
    draft.date >= original.date && minutesOf(draft.time) - minutesOf(original.time) > LEAD_MINUTES
  );
}

/** The entries that the drafts become. Previews and saves both come through here. */
export function entriesFrom(
  drafts: readonly EntryDraft[],
  originals: readonly Entry[],
  { history, now, newId }: DraftContext,
): Entry[] {
  return drafts.map((draft, index) => {
    const { date, slot, time, isLow } = draft;
    const original = originals.find((entry) => entry.id === draft.id);
    const isInPlace = original?.date === date && original.slot === slot;
    return {
      ...servingOf(draft),
      id: original?.id ?? newId(index),
      date,
      slot,
      time,
      isLow,
      ratioUsed: isInPlace ? original.ratioUsed : ratiosOn(history, date)[slot],
      doseId: original && !isPutOff(original, draft) ? original.doseId : null,
      confirmed: original?.confirmed ?? null,
      createdAt: original?.createdAt ?? now.getTime(),
      updatedAt: now.getTime(),
    };
  });
}

export function replacing<T extends { id: string }>(
  items: readonly T[],
  changed: readonly T[],
): T[] {
  const ids = new Set(changed.map((item) => item.id));
  return [...items.filter((item) => !ids.has(item.id)), ...changed];
}

/**
 * A meal filed under the wrong slot or day takes its recorded dose along once all its foods have
 * moved, so that it is not offered for dosing again.
 */
export function refiledRecords(source: Log, saved: readonly Entry[]): DoseRecord[] {
  const entries = replacing(source.entries, saved);
  return source.doses.flatMap((record) => {
    const moved = saved.find((entry) => entry.doseId === record.id);
    if (!moved) return [];
    const { date, slot } = moved;
    const isTogether = entries.every(
      (entry) => entry.doseId !== record.id || (entry.date === date && entry.slot === slot),
    );
    return isTogether ? [{ ...record, date, slot }] : [];
  });
}

/** `source` holds the entries being changed, their recorded doses and those doses' other foods. */
export function dayAfter(day: Log, source: Log, saved: readonly Entry[]): Log {
  return {
    entries: replacing(day.entries, saved),
    doses: replacing(day.doses, refiledRecords(source, saved)),
  };
}

export function forecastOf(after: Log, saved: readonly Entry[], now: Date): Forecast[] {
  if (saved.length === 0) return [];
  const latest = latestKey(after, saved[0].date, now);
  return sittingsOfDay(after).flatMap((sitting) => {
    const own = sitting.entries.filter((entry) => saved.includes(entry));
    if (own.length === 0) return [];
    const lead = leadOf(sitting, now);
    const isAlone = lead.kind === 'uncovered' || lead.entries.every((entry) => own.includes(entry));
    const isLatest = sitting.key === latest;
    return [{ sitting, own: doseOf(own), isAlone, isLatest }];
  });
}

export function placedNow(slot: Slot, now: Date): Placement {
  return { date: dayOf(now), slot, time: timeOf(now), isLow: false };
}
