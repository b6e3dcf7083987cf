import { t } from 'i18next';

import { dayCount, type Period } from '@/domain/dates';
import { RING_KEYS } from '@/domain/energy';
import { lowsIn, QUARTERS, type Summary } from '@/domain/summary';
import type { CarbsTarget } from '@/domain/summary-chart';
import { SITTING_MINUTES } from '@/domain/thresholds';
import {
  formatDate,
  formatGrams,
  formatNumber,
  formatNutrient,
  formatTime,
} from '@/services/format';

export type Tile = { label: string; value: string; note: string };

export function periodText({ from, to }: Period): string {
  return t('summary.period', { from: formatDate(from), to: formatDate(to) });
}

export function loggedText(logged: number, period: Period): string {
  return t('summary.logged', { count: dayCount(period), logged });
}

export function targetText({ grams, source }: CarbsTarget): string {
  return t(`summary.targets.${source}`, { grams: formatGrams(grams, 0) });
}

export function lowsText({ lows }: Summary): string {
  return lows.length > 0
    ? t('summary.lowsRule', { total: lows.length, minutes: SITTING_MINUTES })
    : t('summary.noLows');
}

export function chartSentence({ averages, logged, period }: Summary): string {
  const carbs = logged.map((day) => day.carbs);
  return t('summary.spoken', {
    period: periodText(period),
    logged: loggedText(logged.length, period),
    average: formatNumber(averages.carbs.amount ?? 0),
    min: formatNumber(Math.min(...carbs)),
    max: formatNumber(Math.max(...carbs)),
  });
}

export function averageTiles({ averages }: Summary): Tile[] {
  return RING_KEYS.map((key) => {
    const { amount, lacking } = averages[key];
    return {
      label: t(`nutrients.${key}`),
      value: formatNutrient(key, amount),
      note: lacking > 0 ? t('summary.lacking', { count: lacking }) : '',
    };
  });
}

export function lowTiles({ lows }: Summary): Tile[] {
  return QUARTERS.map((quarter) => ({
    label: t(`summary.quarters.${quarter.name}`),
    value: String(lowsIn(lows, quarter)),
    note: t('summary.period', { from: formatTime(quarter.from), to: formatTime(quarter.to) }),
  }));
}
