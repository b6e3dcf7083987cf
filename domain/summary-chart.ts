import { type Day, dayCount, shiftDay } from '@/domain/dates';
import { isAdultEstimate, targetsOf } from '@/domain/energy';
import type { Profile } from '@/domain/profile';
import type { Summary } from '@/domain/summary';
import type { DayFigures } from '@/domain/summary-day';

export type CarbsTarget = { grams: number; source: 'team' | 'estimate' | 'adultEstimate' };

export type Chart = {
  /** Every date of the period. One that was not logged has no `day`. */
  columns: { date: Day; day: DayFigures | undefined }[];
  /** Round figures in grams, from zero to `top`. */
  ticks: number[];
  top: number;
};

const MAX_STEPS = 5;
const LEAST_TOP = 10;

export function carbsTargetOf(profile: Profile, today: Day): CarbsTarget | null {
  const grams = targetsOf(profile, today).carbs;
  if (grams === null) return null;
  if (profile.carbsTarget !== null) return { grams, source: 'team' };
  const isForAdults = profile.kcalTarget === null && isAdultEstimate(profile, today);
  return { grams, source: isForAdults ? 'adultEstimate' : 'estimate' };
}

export function chartOf({ logged, period }: Summary, target: CarbsTarget | null): Chart {
  const highest = Math.max(LEAST_TOP, target?.grams ?? 0, ...logged.map((day) => day.carbs));
  const power = 10 ** Math.floor(Math.log10(highest / MAX_STEPS));
  const step = power * ([1, 2, 5].find((times) => times * power * MAX_STEPS >= highest) ?? 10);
  const steps = Math.ceil(highest / step);
  const byDate = new Map(logged.map((day) => [day.date, day]));
  return {
    columns: Array.from({ length: dayCount(period) }, (_, index) => {
      const date = shiftDay(period.from, index);
      return { date, day: byDate.get(date) };
    }),
    ticks: Array.from({ length: steps + 1 }, (_, index) => index * step),
    top: steps * step,
  };
}
