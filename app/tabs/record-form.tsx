import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { NumberField } from '@/components/ui/field';
import { Notice, SaveFailure } from '@/components/ui/notice';
import { SubmitButton } from '@/components/ui/submit-button';
import { Switch } from '@/components/ui/switch';
import type { Day } from '@/domain/dates';
import { numberField } from '@/domain/fields';
import { leadOf } from '@/domain/lead';
import { isOutsizeRecord } from '@/domain/outsize';
import { carbsSinceRecord, type Sitting } from '@/domain/sittings';
import { MAX_UNITS_TAKEN } from '@/domain/thresholds';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useNow, useStores } from '@/hooks/use-stores';
import { fieldText, formatGrams, spellUnits } from '@/services/format';

const schema = z.object({
  isToppedUp: z.boolean(),
  units: numberField({ min: 0, max: MAX_UNITS_TAKEN }),
});

export function RecordForm({
  date,
  onDone,
  sitting,
}: {
  date: Day;
  onDone: () => void;
  sitting: Sitting;
}): ReactNode {
  const { t } = useTranslation();
  const { diary } = useStores();
  const action = useAction();
  const [doubted, setDoubted] = useState<number | null>(null);
  const { dose, record } = sitting;
  const lead = leadOf(sitting, useNow());
  const expected = record ?? (lead.kind === 'uncovered' ? lead.dose : dose);

  async function save({ isToppedUp, units }: z.output<typeof schema>): Promise<void> {
    await diary.recordDose(date, sitting, units, isToppedUp);
    onDone();
  }

  const form = useForm({
    initialValues: { isToppedUp: false, units: fieldText(expected.units) },
    schema,
    onSubmit: async (taken) =>
      isOutsizeRecord(taken.units, dose.units) ? setDoubted(taken.units) : save(taken),
  });
  const { parsed, values } = form;

  return (
    <>
      <NumberField
        {...form.text('units', { isEager: true })}
        hint={t('record.hint', { grams: formatGrams((values.isToppedUp ? dose : expected).carbs) })}
        label={t(lead.isStaggered && expected === dose ? 'record.totalField' : 'record.field')}
        unit={t('units.u')}
      />
      {carbsSinceRecord(sitting) > 0 ? (
        <Switch
          isOn={values.isToppedUp}
          label={t('record.toppedUp', { grams: formatGrams(dose.carbs) })}
          onChange={(isOn) => form.set('isToppedUp', isOn)}
        />
      ) : null}
      {parsed?.units === doubted ? (
        <Notice text={t('record.doubt')}>
          <Button
            label={t('record.confirm', { units: spellUnits(parsed.units) })}
            onPress={() => action.run(() => save(parsed))}
          />
        </Notice>
      ) : null}
      <SaveFailure hasFailed={action.hasFailed} />
      {parsed?.units === doubted ? (
        <Button kind="quiet" label={t('common.cancel')} onPress={onDone} />
      ) : (
        <SubmitButton form={form} label={t(record ? 'record.correct' : 'record.save')} />
      )}
      {record ? (
        <Button
          kind="danger"
          label={t('record.remove')}
          onPress={() => action.run(() => diary.removeDose(record))}
        />
      ) : null}
    </>
  );
}
