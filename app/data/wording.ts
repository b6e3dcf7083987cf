import { t } from 'i18next';

import { dayOf, timeOf } from '@/domain/dates';
import type { SlotRatios } from '@/domain/ratios';
import { SLOTS } from '@/domain/slots';
import type { Tally } from '@/services/backup/restore-plan';
import { formatDate, formatRatio, formatTime } from '@/services/format';

export function momentText(at: string | number): string {
  const instant = new Date(at);
  return t('restore.moment', {
    date: formatDate(dayOf(instant)),
    time: formatTime(timeOf(instant)),
  });
}

/** "412 entries, 3 saved meals". */
export function tallyText(tally: Tally): string {
  const counts = tally.map(({ count, kind }) => t(`restore.counts.${kind}`, { count }));
  return counts.join(', ') || t('restore.nothing');
}

export function ratiosText(ratios: SlotRatios): string {
  const perSlot = SLOTS.map((slot) =>
    t('ratio.slotSummary', { slot: t(`slots.${slot}`), ratio: formatRatio(ratios[slot]) }),
  );
  const isSingle = SLOTS.every((slot) => ratios[slot] === ratios.breakfast);
  return t('restore.ratios', {
    ratios: isSingle ? formatRatio(ratios.breakfast) : perSlot.join(', '),
  });
}
