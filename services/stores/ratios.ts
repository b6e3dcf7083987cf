import { dayOf } from '@/domain/dates';
import { isPremiumAt } from '@/domain/entitlement';
import type { Profile } from '@/domain/profile';
import { isOneRatio, type RatioSettings, ratiosOn, ratiosWanted } from '@/domain/ratios';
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

/**
 * A diary can outlive its settings, as on a new iPhone. Its ratios then stay in force, per slot if
 * they were, and any difference from the one typed is shown for the person to accept.
 */
export function finishSetup(data: Data, profile: Profile, ratioSingle: number): Promise<void> {
  const { history, settings } = data.store.getState();
  const single: RatioSettings = {
    ratioMode: 'single',
    ratioSingle,
    slotRatios: settings.ratios?.slotRatios ?? null,
  };
  if (history.length === 0) return applyRatios(data, single, { profile });
  const slotRatios = ratiosOn(history, dayOf(new Date()));
  return data.saveSettings({
    profile,
    ratios: isOneRatio(slotRatios) ? single : { ratioMode: 'perSlot', ratioSingle, slotRatios },
  });
}
