import { t } from 'i18next';

import { isUnweighed } from '@/domain/amount-input';
import { type Day, shiftDay, type Time } from '@/domain/dates';
import { isBareCarbs, type Serving } from '@/domain/entry';
import { exact } from '@/domain/exact';
import { type NutrientKey, REFERENCE_INTAKES } from '@/domain/nutrients';
import type { SlotRatios } from '@/domain/ratios';
import { SLOTS } from '@/domain/slots';
import { asTyped } from '@/domain/typed-number';
import { region } from '@/services/region';

export const NO_VALUE = '–';

const DATE_STYLES = {
  /** 7 Jan 2027 */
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Thu 7 Jan */
  weekday: { day: 'numeric', month: 'short', weekday: 'short' },
  /** Thu 7 Jan 2027 */
  weekdayFull: { day: 'numeric', month: 'short', weekday: 'short', year: 'numeric' },
} as const;

const formatters = new Map<string, Intl.DateTimeFormat>();

// Formatting in UTC keeps a cached formatter right after the phone changes time zone.
function formatWallClock(day: Day, time: Time, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify([region().locale, options]);
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(region().locale, { ...options, timeZone: 'UTC' });
  formatters.set(key, formatter);
  return formatter.format(new Date(`${day}T${time}:00Z`));
}

/** No thousands mark and no trailing zero: either can be misread as a larger figure. */
export function formatNumber(value: number, decimals = 1): string {
  return String(exact(value).round(decimals).valueOf()).replace('.', region().decimalMark);
}

/** A number to prefill a field with. */
export function fieldText(value: number | null): string {
  return asTyped(value, region().decimalMark);
}

export function formatGrams(value: number, decimals = 1): string {
  return t('amounts.g', { value: formatNumber(value, decimals) });
}

export function formatRatio(ratio: number): string {
  return t('amounts.ratio', { value: formatNumber(ratio, 6) });
}

export function slotRatioLines(ratios: SlotRatios): string[] {
  return SLOTS.map((slot) =>
    t('ratio.slotSummary', { slot: t(`slots.${slot}`), ratio: formatRatio(ratios[slot]) }),
  );
}

export function formatNutrient(key: NutrientKey, value: number | null): string {
  const { unit } = REFERENCE_INTAKES[key];
  return value === null
    ? NO_VALUE
    : t(`amounts.${unit}`, { value: formatNumber(value, unit === 'g' ? 1 : 0) });
}

export function formatUnits(units: number): string {
  return t('amounts.u', { value: formatNumber(units, 3) });
}

/** "3 units", for speech and print. */
export function spellUnits(units: number): string {
  return t('amounts.units', { count: units, value: formatNumber(units, 3) });
}

export function formatDate(day: Day, style: keyof typeof DATE_STYLES = 'full'): string {
  return formatWallClock(day, '12:00', DATE_STYLES[style]);
}

export function formatTime(time: Time): string {
  return formatWallClock(
    '2000-01-01',
    time,
    region().is24Hour
      ? { hour: '2-digit', hourCycle: 'h23', minute: '2-digit' }
      : { hour: 'numeric', hourCycle: 'h12', minute: '2-digit' },
  );
}

/** "Today, 7 Jan" and the like for the days next to `today`, and otherwise the date. */
export function dayName(day: Day, today: Day): string {
  const near = (['yesterday', 'today', 'tomorrow'] as const).find(
    (_, index) => day === shiftDay(today, index - 1),
  );
  if (near) return t(`days.${near}`, { date: formatDate(day, 'short') });
  return formatDate(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'weekdayFull');
}

export function servingName(
  serving: Pick<Serving, 'foodNameSnapshot'> & { isLow?: boolean },
): string {
  return serving.foodNameSnapshot || t(serving.isLow ? 'servings.unnamedLow' : 'servings.unnamed');
}

/** "2 × medium (236 g)" or "50 g". */
export function servingAmount(serving: Serving): string {
  const weight = formatGrams(serving.grams, 3);
  if (isBareCarbs(serving)) return t('amounts.carbs', { value: weight });
  return serving.portionCount === null
    ? weight
    : t(isUnweighed(serving) ? 'servings.unweighed' : 'servings.portions', {
        number: formatNumber(serving.portionCount, 3),
        label: serving.portionLabel ?? '',
        weight,
      });
}

/** "Banana, raw: 1 × medium (118 g)". */
export function servingLine(serving: Serving): string {
  return `${servingName(serving)}: ${servingAmount(serving)}`;
}
