import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseFigure } from '@/components/dose-figure';
import { Notice } from '@/components/ui/notice';
import { type Day, dayOf } from '@/domain/dates';
import { isPlanned, leadOf } from '@/domain/lead';
import { carbsSinceRecord, type Sitting } from '@/domain/sittings';
import { formatGrams, formatTime } from '@/services/format';

/** The insulin for one sitting, worded the same on the Diary and in previews. */
export function SittingDose({
  date,
  isLatest,
  note,
  now,
  renderInSheet,
  sitting,
}: {
  date: Day;
  isLatest: boolean;
  note?: string;
  now: Date;
  renderInSheet?: (close: () => void) => ReactNode;
  sitting: Sitting;
}): ReactNode {
  const { t } = useTranslation();

  if (sitting.record) {
    const gap = carbsSinceRecord(sitting);
    return (
      <>
        <DoseFigure
          dose={sitting.dose}
          label={t('dose.taken', { time: formatTime(sitting.time) })}
          record={sitting.record}
          renderInSheet={renderInSheet}
        />
        {gap === 0 ? null : (
          <Notice
            text={t(gap > 0 ? 'dose.moreThanDosed' : 'dose.lessThanDosed', {
              grams: formatGrams(Math.abs(gap)),
            })}
          />
        )}
      </>
    );
  }

  const lead = leadOf(sitting, now);
  const isAhead = date > dayOf(now) || (date === dayOf(now) && isPlanned(sitting, now));
  const label = t(isAhead ? 'dose.planned' : 'dose.sitting', { time: formatTime(sitting.time) });
  const isPart = lead.dose !== sitting.dose;
  const wholeLabel = lead.isStaggered ? t('dose.onlyIfNoneTaken') : label;
  return (
    <>
      <DoseFigure
        dose={lead.dose}
        label={
          lead.kind === 'whole' || (lead.isStaggered && !isPart)
            ? wholeLabel
            : t(`dose.${lead.kind}`)
        }
        note={
          lead.kind === 'uncovered'
            ? t('dose.spare', { grams: formatGrams(sitting.spareCarbs) })
            : note
        }
        renderInSheet={renderInSheet}
        weight={isLatest ? 'lead' : 'normal'}
      />
      {isPart ? <DoseFigure dose={sitting.dose} label={wholeLabel} weight="minor" /> : null}
      {sitting.dose.foodAlone ? <Notice text={t('dose.alcoholNote')} /> : null}
    </>
  );
}
