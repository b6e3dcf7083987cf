import { t } from 'i18next';

import { dayOf, timeOf } from '@/domain/dates';
import { isOneRatio, type SlotRatios } from '@/domain/ratios';
import type { Tally } from '@/services/backup/restore-plan';
import { formatDate, formatRatio, formatTime, slotRatioLines } from '@/services/format';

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
  return t('restore.ratios', {
    ratios: isOneRatio(ratios) ? formatRatio(ratios.breakfast) : slotRatioLines(ratios).join(', '),
  });
}
