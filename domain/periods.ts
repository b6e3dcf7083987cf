import { type Day, dayCount, type Period, shiftDay } from '@/domain/dates';

export const MAX_EXPORT_DAYS = 366;

/** The last `count` days, weeks, months or years, today included. */
export function periodEnding(
  today: Day,
  count: number,
  unit?: Parameters<typeof shiftDay>[2],
): Period {
  return { from: shiftDay(shiftDay(today, -count, unit), 1), to: today };
}

/** Why a period cannot be exported, or null if it can. */
export function exportProblem(period: Period): 'endBeforeStart' | 'tooLong' | null {
  const days = dayCount(period);
  if (days < 1) return 'endBeforeStart';
  return days > MAX_EXPORT_DAYS ? 'tooLong' : null;
}
