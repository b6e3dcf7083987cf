import {
  type Day,
  dayOf,
  instantOf,
  MINUTE_MS,
  minutesOf,
  type Time,
  timeOf,
} from '@/domain/dates';
import { type Dose, doseForCarbs, doseOf } from '@/domain/dose';
import { type Entry, exactCarbs, type Log } from '@/domain/entry';
import { exact } from '@/domain/exact';
import { lowsOf, type Sitting, sittingsOfDay } from '@/domain/sittings';
import { HELPING_MINUTES, LEAD_MINUTES, SITTING_MINUTES } from '@/domain/thresholds';

/** What a sitting asks for now. */
export type Lead = {
  /** All of it, what was added since the last helping, or what a recorded dose leaves over. */
  kind: 'whole' | 'addedSince' | 'uncovered';
  entries: Entry[];
  dose: Dose;
  /** Part of the sitting may have been dosed already. */
  isStaggered: boolean;
};

export function leadOf(sitting: Sitting, now: Date): Lead {
  const { dose, entries, hasMovedFood, isAfterRecord, record, spareCarbs } = sitting;
  const whole: Lead = {
    kind: isAfterRecord ? 'addedSince' : 'whole',
    entries,
    dose,
    isStaggered: false,
  };
  if (record || entries[0].date !== dayOf(now)) return whole;

  // A meal planned ahead cannot have been dosed before its time drew near.
  const nearAt = instantOf(entries[0].date, sitting.time).getTime() - SITTING_MINUTES * MINUTE_MS;
  const isLongAfter = (earlier: number, later: number): boolean =>
    later - Math.max(earlier, nearAt) > HELPING_MINUTES * MINUTE_MS;

  const saved = [...entries].sort((a, b) => a.createdAt - b.createdAt);
  const start = saved.findLastIndex(
    (entry, index) => index === 0 || isLongAfter(saved[index - 1].createdAt, entry.createdAt),
  );
  const helping = saved.slice(start);

  // Grazing, or raising an amount later, is a second helping whose share is not known.
  const since = helping[0].createdAt;
  const isBlurred = saved.some(
    ({ createdAt, updatedAt }) =>
      isLongAfter(Math.min(createdAt, since), updatedAt) && !isLongAfter(updatedAt, since),
  );

  const uncovered = exactCarbs(entries).sub(exact(spareCarbs));
  if (uncovered.lt(exactCarbs(helping))) {
    const rest = doseForCarbs(Math.max(0, uncovered.valueOf()), entries[0].ratioUsed);
    return { kind: 'uncovered', entries: helping, dose: rest, isStaggered: true };
  }
  if (isBlurred) return { ...whole, isStaggered: true };
  if (start > 0)
    return { kind: 'addedSince', entries: helping, dose: doseOf(helping), isStaggered: true };
  return { ...whole, isStaggered: hasMovedFood };
}

const minutesUntil = (time: Time, now: Date): number => minutesOf(time) - minutesOf(timeOf(now));

/** Whether one of today's sittings was logged ahead, and is too far off to dose for yet. */
export function isPlanned(sitting: Sitting, now: Date): boolean {
  return minutesUntil(sitting.time, now) > SITTING_MINUTES;
}

const lastSaved = (sitting: Sitting): number =>
  Math.max(0, ...sitting.entries.map((entry) => entry.createdAt));

/** A sitting that has not begun yet ranks from when it came within reach, or was saved if later. */
function rankOf(sitting: Sitting, now: Date): number {
  const startsAt = instantOf(dayOf(now), sitting.time).getTime();
  return startsAt <= now.getTime()
    ? startsAt
    : Math.max(startsAt - SITTING_MINUTES * MINUTE_MS, lastSaved(sitting));
}

/**
 * The key of the only sitting whose figure may be acted on: today's latest, until it is too long
 * ago or a low has been treated since.
 */
export function latestKey(day: Log, date: Day, now: Date): string | null {
  if (date !== dayOf(now)) return null;
  const latest = sittingsOfDay(day)
    .filter((sitting) => !isPlanned(sitting, now))
    .sort((a, b) => rankOf(a, now) - rankOf(b, now) || lastSaved(a) - lastSaved(b))
    .at(-1);
  if (!latest || latest.hasMovedFood) return null;
  const { time } = latest.entries.at(-1) ?? latest;
  const isOver =
    minutesUntil(time, now) < -LEAD_MINUTES || lowsOf(day).some((low) => low.time > time);
  return isOver ? null : latest.key;
}
