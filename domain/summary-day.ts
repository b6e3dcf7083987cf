import { type Day, minutesOf, type Time } from '@/domain/dates';
import { type Dose, doseOf } from '@/domain/dose';
import { carbsOf, type Entry, type Log } from '@/domain/entry';
import { groupByTime, lowsOf, type Sitting, sittingsOf } from '@/domain/sittings';
import { bySlot, type Slot } from '@/domain/slots';
import { type Totals, totalsOf } from '@/domain/totals';

/** One low, with all that was taken for it in the span of a sitting. */
export type Low = { date: Day; time: Time; entries: Entry[]; carbs: number };

/** `total` is one dose only if there is one sitting. */
export type SlotFigures = { sittings: Sitting[]; total: Dose; hasFood: boolean };

export type DayFigures = {
  date: Day;
  /** False for a day that holds only a recorded dose. */
  hasFood: boolean;
  carbs: number;
  totals: Totals;
  slots: Record<Slot, SlotFigures>;
  lows: Low[];
};

/** The days that hold anything, earliest first. */
export function splitByDay(log: Log): (Log & { date: Day })[] {
  const days = new Map<Day, Log & { date: Day }>();
  function dayFor(date: Day): Log {
    const day = days.get(date) ?? { date, entries: [], doses: [] };
    days.set(date, day);
    return day;
  }
  for (const entry of log.entries) dayFor(entry.date).entries.push(entry);
  for (const record of log.doses) dayFor(record.date).doses.push(record);
  return [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

export function figuresOf(day: Log & { date: Day }): DayFigures {
  const { date } = day;
  const totals = totalsOf(day.entries);
  return {
    date,
    hasFood: day.entries.length > 0,
    carbs: totals.carbs.amount ?? 0,
    totals,
    slots: bySlot((slot) => {
      const sittings = sittingsOf(day, slot);
      const entries = sittings.flatMap((sitting) => sitting.entries);
      const total = sittings.length === 1 ? sittings[0].dose : doseOf(entries);
      return { sittings, total, hasFood: entries.length > 0 };
    }),
    lows: groupByTime(lowsOf(day)).map((entries) => ({
      date,
      time: entries[0].time,
      entries,
      carbs: carbsOf(entries),
    })),
  };
}

/** A day's sittings and lows in the order that they happened. */
export function eventsOf({ lows, slots }: DayFigures): (Sitting | Low)[] {
  return [...lows, ...Object.values(slots).flatMap((slot) => slot.sittings)].sort(
    (a, b) => minutesOf(a.time) - minutesOf(b.time),
  );
}
