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

/** Whatever the form hides (the slot fields, or without premium the mode too) is kept as saved. */
export function ratioForm(
  saved: RatioSettings,
  isPremium: boolean,
): z.ZodType<RatioSettings, RatioInput> {
  const single = z.object({
    ratioMode: z.custom<RatioInput['ratioMode']>().transform(() => saved.ratioMode),
    ratioSingle: ratioField,
    slotRatios: z.custom<RatioInput['slotRatios']>().transform(() => saved.slotRatios),
  });
  if (!isPremium) return single;
  return z.discriminatedUnion('ratioMode', [
    single.extend({ ratioMode: z.literal('single') }),
    single.extend({
      ratioMode: z.literal('perSlot'),
      slotRatios: z.object(bySlot(() => ratioField)),
    }),
  ]);
}

export type RatioEffect = { sitting: Sitting; units: number };

/** What new ratios would make of those of today's sittings that they touch. */
export function ratioEffects(today: Log, ratios: SlotRatios): RatioEffect[] {
  const entries = today.entries.map((entry) => ({ ...entry, ratioUsed: ratios[entry.slot] }));
  const after = sittingsOfDay({ ...today, entries });
  return sittingsOfDay(today)
    .map((sitting, index) => ({ sitting, units: after[index].dose.units }))
    .filter(({ sitting }) =>
      sitting.entries.some((entry) => entry.ratioUsed !== ratios[entry.slot]),
    );
}
