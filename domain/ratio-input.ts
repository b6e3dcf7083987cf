import { z } from 'zod';

import type { Log } from '@/domain/entry';
import { ratioField } from '@/domain/fields';
import type { RatioSettings, SlotRatios } from '@/domain/ratios';
import { type Sitting, sittingsOfDay } from '@/domain/sittings';
import { bySlot, type Slot } from '@/domain/slots';

export type RatioInput = {
  ratioMode: RatioSettings['ratioMode'];
  ratioSingle: string;
  slotRatios: Record<Slot, string>;
};

/** In single mode the slot fields are hidden, so the saved per-slot ratios are kept as they are. */
export function ratioForm(saved: RatioSettings): z.ZodType<RatioSettings, RatioInput> {
  return z.discriminatedUnion('ratioMode', [
    z.object({
      ratioMode: z.literal('single'),
      ratioSingle: ratioField,
      slotRatios: z.custom<RatioInput['slotRatios']>().transform(() => saved.slotRatios),
    }),
    z.object({
      ratioMode: z.literal('perSlot'),
      ratioSingle: ratioField,
      slotRatios: z.object(bySlot(() => ratioField)),
    }),
  ]);
}

export type RatioEffect = { sitting: Sitting; units: number };

/** What new ratios would make of each of today's sittings. */
export function ratioEffects(today: Log, ratios: SlotRatios): RatioEffect[] {
  const entries = today.entries.map((entry) => ({ ...entry, ratioUsed: ratios[entry.slot] }));
  const after = sittingsOfDay({ ...today, entries });
  return sittingsOfDay(today).map((sitting, index) => ({
    sitting,
    units: after[index].dose.units,
  }));
}
