import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InsulinFigure } from '@/components/insulin-figure';
import { Button } from '@/components/ui/button';
import { Notice, SaveFailure } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { carbsOf } from '@/domain/entry';
import { leadOf } from '@/domain/lead';
import type { Outsize } from '@/domain/outsize';
import { useAction } from '@/hooks/use-action';
import { formatGrams, servingLine } from '@/services/format';

export function OutsizeSheet({
  now,
  onClose,
  onConfirm,
  questions,
}: {
  now: Date;
  onClose: () => void;
  onConfirm: () => Promise<void>;
  questions: Outsize[];
}): ReactNode {
  const { t } = useTranslation();
  const action = useAction();
  return (
    <Sheet onClose={onClose} title={t('outsize.title')}>
      {questions.map(({ entry, sitting }) => (
        <Fragment key={sitting.key}>
          <Notice
            text={t('outsize.text', { carbs: formatGrams(carbsOf([entry])) })}
            title={servingLine(entry)}
          />
          <InsulinFigure
            carbs={sitting.dose.carbs}
            label={t(
              sitting.record || leadOf(sitting, now).isStaggered
                ? 'dose.onlyIfNoneTaken'
                : 'dose.meal',
            )}
            units={sitting.dose.units}
          />
        </Fragment>
      ))}
      <SaveFailure hasFailed={action.hasFailed} />
      <Button
        isBusy={action.isBusy}
        kind="caution"
        label={t('outsize.confirm')}
        onPress={() => action.run(onConfirm)}
      />
      {/* Last, where the second half of a double tap on Add lands. */}
      <Button label={t('outsize.change')} onPress={onClose} />
    </Sheet>
  );
}
