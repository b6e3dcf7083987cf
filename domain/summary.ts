import { type Day, type Period, type Time } from '@/domain/dates';
import { exact, exactSum } from '@/domain/exact';
import { byNutrient } from '@/domain/nutrients';
import { isSameRatios, type RatioChange, ratiosOn } from '@/domain/ratios';
import { bySlot, type Slot } from '@/domain/slots';
import type { DayFigures, Low, SlotFigures } from '@/domain/summary-day';
import type { Totals } from '@/domain/totals';

export type Spread = { days: number; median: number; min: number; max: number };

/** A slot's daily totals, over the days on which it holds food. */
type SlotSummary = {
  carbs: Spread;
  suggested: Spread;
  /** Over the days on which every sitting has a record, since a part would read as too little. */
  recorded: Spread | null;
  isOneDose: boolean;
};

/** The figures of a period, for the doctor's report and for Trends alike. */
export type Summary = {
  period: Period;
  /** The days with food. No figure counts any other day. */
  logged: DayFigures[];
  averages: Totals;
  /** The sittings' suggested units in a day, to one decimal. */
  averageUnits: number;
  slots: Record<Slot, SlotSummary | null>;
  lows: Low[];
};

export const QUARTERS = [
  { name: 'night', from: '00:00', to: '05:59' },
  { name: 'morning', from: '06:00', to: '11:59' },
  { name: 'afternoon', from: '12:00', to: '17:59' },
  { name: 'evening', from: '18:00', to: '23:59' },
] as const;

const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

function spreadOf(values: readonly number[]): Spread {
  const sorted = [...values].sort((a, b) => a - b);
  const last = sorted.length - 1;
  const middle = [sorted[Math.floor(last / 2)], sorted[Math.ceil(last / 2)]];
  return {
    days: sorted.length,
    median: exactSum(middle.map(exact)).div(2).valueOf(),
    min: sorted[0],
    max: sorted[last],
  };
}

function slotSummaryOf(days: readonly SlotFigures[]): SlotSummary | null {
  if (days.length === 0) return null;
  const suggested = spreadOf(days.map(({ total }) => total.units));
  const recorded = days.flatMap(({ sittings }) => {
    const taken = sittings.flatMap(({ record }) => (record ? [record.units] : []));
    return taken.length === sittings.length ? [sum(taken)] : [];
  });
  return {
    carbs: spreadOf(days.map(({ total }) => total.carbs)),
    // Suggestions come in half units, and the mean of the middle two may not.
    suggested: { ...suggested, median: Math.round(suggested.median * 2) / 2 },
    recorded: recorded.length > 0 ? spreadOf(recorded) : null,
    isOneDose: days.every(({ sittings }) => sittings.length === 1),
  };
}

/** Null when no day has food. */
export function summaryOf(days: readonly DayFigures[], period: Period): Summary | null {
  const logged = days.filter((day) => day.hasFood);
  if (logged.length === 0) return null;
  const sittings = logged.flatMap((day) =>
    Object.values(day.slots).flatMap((slot) => slot.sittings),
  );
  return {
    period,
    logged,
    averages: byNutrient((key) => {
      const known = logged.flatMap(({ totals }) => totals[key].amount ?? []);
      return {
        amount: known.length > 0 ? sum(known) / logged.length : null,
        lacking: sum(logged.map(({ totals }) => totals[key].lacking)),
      };
    }),
    averageUnits: exact(sum(sittings.map(({ dose }) => dose.units)))
      .div(logged.length)
      .round(1)
      .valueOf(),
    slots: bySlot((slot) =>
      slotSummaryOf(logged.map((day) => day.slots[slot]).filter(({ hasFood }) => hasFood)),
    ),
    lows: logged.flatMap((day) => day.lows),
  };
}

export function lowsIn(lows: readonly Low[], { from, to }: { from: Time; to: Time }): number {
  return lows.filter(({ time }) => time >= from && time <= to).length;
}

/** The ratios in force when a period starts, then each change within it. */
export function ratiosDuring(
  history: readonly RatioChange[],
  { from, to }: Period,
): Omit<RatioChange, 'id'>[] {
  const dates: Day[] = history.map(({ date }) => date).filter((date) => date > from && date <= to);
  return [from, ...dates.sort()]
    .map((date) => ({ date, ratios: ratiosOn(history, date) }))
    .filter((step, index, all) => index === 0 || !isSameRatios(step.ratios, all[index - 1].ratios));
}
