import { z } from 'zod';

import { type Day, daySchema } from '@/domain/dates';
import { exact } from '@/domain/exact';
import { RATIO_RANGE } from '@/domain/fields';
import { bySlot, SLOTS } from '@/domain/slots';
import { DOUBTFUL_RATIO_BELOW } from '@/domain/thresholds';

/** Grams of carbohydrate that one unit covers. */
export const ratioSchema = z.number().min(RATIO_RANGE.min).max(RATIO_RANGE.max);
const slotRatiosSchema = z.object(bySlot(() => ratioSchema));

export const ratioSettingsSchema = z.object({
  ratioMode: z.enum(['single', 'perSlot']),
  ratioSingle: ratioSchema,
  slotRatios: slotRatiosSchema.nullable(),
});

/** One step of the history, which is kept in the order of `id`. */
export const ratioChangeSchema = z.object({
  id: z.number().int(),
  date: daySchema,
  ratios: slotRatiosSchema,
});

export type SlotRatios = z.infer<typeof slotRatiosSchema>;
export type RatioSettings = z.infer<typeof ratioSettingsSchema>;
export type RatioChange = z.infer<typeof ratioChangeSchema>;

export function ratiosWanted(settings: RatioSettings, isPremium: boolean): SlotRatios {
  return isPremium && settings.ratioMode === 'perSlot' && settings.slotRatios
    ? settings.slotRatios
    : bySlot(() => settings.ratioSingle);
}

export function ratiosOn(history: readonly RatioChange[], date: Day): SlotRatios {
  const change = history.findLast((step) => step.date <= date) ?? history.at(0);
  if (!change) throw new Error('No ratio has been set');
  return change.ratios;
}

export function isOneRatio(ratios: SlotRatios): boolean {
  return new Set(Object.values(ratios)).size === 1;
}

export function isSameRatios(a: SlotRatios, b: SlotRatios): boolean {
  return SLOTS.every((slot) => a[slot] === b[slot]);
}

/** The first step always stays, even when replaced the same day: earlier days rely on it. */
export function withRatios(
  history: readonly RatioChange[],
  today: Day,
  ratios: SlotRatios,
): RatioChange[] {
  const kept = history.filter((step, index) => index === 0 || step.date < today);
  const last = kept.at(-1);
  return last && isSameRatios(last.ratios, ratios)
    ? kept
    : [...kept, { id: (last?.id ?? 0) + 1, date: today, ratios }];
}

/** For a suspiciously small ratio, what it would be had "units per 10 g" been meant. */
export function ratioIfInverted(typed: number): number | null {
  return typed < DOUBTFUL_RATIO_BELOW ? exact(10).div(exact(typed)).round(1).valueOf() : null;
}
