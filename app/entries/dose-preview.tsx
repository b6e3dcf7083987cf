import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Logging } from '@/app/entries/use-logging';
import { InsulinFigure } from '@/components/insulin-figure';
import { SittingDose } from '@/components/sitting-dose';
import { Row } from '@/components/ui/layout';
import { NotReady } from '@/components/ui/not-ready';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { UnreadableNotice } from '@/components/unreadable-notice';
import { dayOf } from '@/domain/dates';
import { dayAfter, entriesFrom, forecastOf } from '@/domain/drafts';
import type { EntryDraft, Log } from '@/domain/entry';
import { totalsOf } from '@/domain/totals';
import { useHeld } from '@/hooks/use-held';
import { useDay } from '@/hooks/use-stored';
import { useData, useNow } from '@/hooks/use-stores';
import { dayName, formatNutrient, formatUnits, NO_VALUE } from '@/services/format';
import { unreadableIn } from '@/services/storage/diary-reads';
import { TICK_MS } from '@/services/stores/view';

const NOTHING: Log = { entries: [], doses: [] };

/** What the Diary will show once `drafts` are saved. Without drafts it shows dashes. */
export function DosePreview({
  drafts,
  logging: { date, isSaving, slot },
  source = NOTHING,
  ticked = [],
}: {
  drafts: EntryDraft[];
  logging: Logging;
  source?: Log;
  /** Other foods that will be saved with the drafts. */
  ticked?: EntryDraft[];
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow(TICK_MS);
  const history = useData((state) => state.history);
  // Once stored, the drafts are in the day as well, and would be counted twice.
  const day = useHeld(useDay(date), isSaving);
  if (day.status === 'failed') return <NotReady state={day} />;

  const saved = entriesFrom([...ticked, ...drafts], source.entries, {
    history,
    now,
    newId: (index) => `draft${index}`,
  });
  const forecasts = day.value
    ? forecastOf(dayAfter(day.value, source, saved), saved.slice(ticked.length), now)
    : [];
  const unreadable = day.value ? unreadableIn(day.value, slot) : 0;
  const { carbs, kcal } = totalsOf(drafts);
  const carbsText = t('amounts.carbs', { value: formatNutrient('carbs', carbs.amount) });
  const text =
    kcal.amount === null ? carbsText : `${carbsText} · ${formatNutrient('kcal', kcal.amount)}`;

  return (
    <>
      {date === dayOf(now) ? null : (
        <Text colour="caution" variant="label">
          {t('entry.otherDay', { day: dayName(date, dayOf(now)) })}
        </Text>
      )}
      <UnreadableNotice count={unreadable} />
      {forecasts.map(({ isAlone, isLatest, own, sitting }) => (
        <SittingDose
          date={date}
          isLatest={isLatest && unreadable === 0}
          key={sitting.key}
          note={isAlone ? undefined : t('dose.adds', { units: formatUnits(own.share) })}
          now={now}
          sitting={sitting}
        />
      ))}
      {drafts.at(0)?.isLow ? <Notice text={t('dose.low')} /> : null}
      {forecasts.length === 0 && !drafts.at(0)?.isLow ? (
        <InsulinFigure carbs={null} label={t('dose.meal')} units={null} weight="lead" />
      ) : null}
      <Row isSpread testID="preview">
        <Text variant="label">{t('dose.thisAmount', { count: Math.max(drafts.length, 1) })}</Text>
        <Text colour="heading" variant="label">
          {drafts.length > 0 ? text : NO_VALUE}
        </Text>
      </Row>
    </>
  );
}
