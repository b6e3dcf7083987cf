import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { dayOf, MINUTE_MS, timeOf } from '@/domain/dates';
import { inTimeOrder } from '@/domain/sittings';
import { LEAD_MINUTES } from '@/domain/thresholds';
import { useDay } from '@/hooks/use-stored';
import { useStores } from '@/hooks/use-stores';
import { formatTime } from '@/services/format';

/** Soon after midnight, points to the meal just logged, so that it is not logged and dosed again. */
export function LateMealNotice({ now }: { now: Date }): ReactNode {
  const { t } = useTranslation();
  const { view } = useStores();
  const since = new Date(now.getTime() - LEAD_MINUTES * MINUTE_MS);
  const date = dayOf(since);
  const entries = useDay(date).value?.entries ?? [];
  const meal = inTimeOrder(entries).findLast(({ isLow, time }) => !isLow && time >= timeOf(since));
  return meal && date !== dayOf(now) ? (
    <Notice text={t('diary.lateMeal', { time: formatTime(meal.time) })}>
      <Button
        isCompact
        kind="plain"
        label={t('diary.showLateMeal')}
        onPress={() => view.showSaved(meal)}
      />
    </Notice>
  ) : null;
}
