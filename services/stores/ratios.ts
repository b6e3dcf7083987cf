import { dayOf } from '@/domain/dates';
import { isPremiumAt } from '@/domain/entitlement';
import { type RatioSettings, ratiosWanted } from '@/domain/ratios';
import { writeRatios } from '@/services/storage/ratio-history';
import type { Settings } from '@/services/storage/settings';
import type { Data } from '@/services/stores/data';

/** Saves the ratio settings, with any others, and puts them in force in the same transaction. */
export function applyRatios(
  data: Data,
  ratios: RatioSettings,
  others: Partial<Settings> = {},
): Promise<void> {
  const now = new Date();
  const wanted = ratiosWanted(ratios, isPremiumAt(data.store.getState().settings.entitlement, now));
  return data.commit((sql) => writeRatios(sql, dayOf(now), wanted), { ...others, ratios });
}
