import type Fraction from 'fraction.js';

import { minutesOf, type Time } from '@/domain/dates';
import { type Dose, doseOf } from '@/domain/dose';
import type { DoseRecord, Entry, Log } from '@/domain/entry';
import { exact } from '@/domain/exact';
import { type Slot, SLOTS } from '@/domain/slots';
import { SITTING_MINUTES } from '@/domain/thresholds';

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
  /** Carbohydrate that the dose just before was taken for, but that was not eaten. */
  spareCarbs: number;
  /** Holds food that was dosed under another slot. */
  hasMovedFood: boolean;
};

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

const NONE = exact(0);
const orNone = (carbs: Fraction): Fraction => (carbs.gt(0) ? carbs : NONE);

/** A dose smaller than was suggested covers only as much as its units do. */
function spareAfter(record: DoseRecord, eaten: Dose, carried: Fraction, ratio: number): Fraction {
  const dosedFor = exact(record.carbs);
  const byUnits = exact(record.units).mul(exact(ratio)).add(carried);
  const covered = byUnits.lt(dosedFor) ? byUnits : dosedFor;
  return orNone(covered.add(orNone(carried.sub(dosedFor))).sub(exact(eaten.carbs)));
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
  const parts = [...closed, ...open].sort((a, b) => minutesOf(a.time) - minutesOf(b.time));

  let spare = NONE;
  return parts.map((part, index) => {
    const dose = doseOf(part.entries);
    const isFollowing = parts.some(
      ({ record, time }, at) => at < index && record !== null && isWithinSitting(time, part.time),
    );
    const carried = isFollowing ? spare : NONE;
    if (part.record) spare = spareAfter(part.record, dose, carried, entries.at(0)?.ratioUsed ?? 0);
    return {
      ...part,
      slot,
      dose,
      isAfterRecord: isFollowing && !part.record,
      spareCarbs: carried.valueOf(),
      hasMovedFood:
        !part.record &&
        part.entries.some(({ doseId }) => day.doses.some(({ id }) => id === doseId)),
    };
  });
}

export function sittingsOfDay(day: Log): Sitting[] {
  return SLOTS.flatMap((slot) => sittingsOf(day, slot));
}

/** Grams more (or, below zero, fewer) than the recorded dose was taken for. */
export function carbsSinceRecord({ dose, record }: Sitting): number {
  return record ? exact(dose.carbs).sub(exact(record.carbs)).round(1).valueOf() : 0;
}
