import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Navigation } from '@/app/routes';
import { EntryRow } from '@/components/entry-row';
import { SittingDose } from '@/components/sitting-dose';
import { Button } from '@/components/ui/button';
import { NumberField } from '@/components/ui/field';
import { Stack } from '@/components/ui/layout';
import { SaveFailure } from '@/components/ui/notice';
import { Reveal } from '@/components/ui/page-scroll';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import type { Day } from '@/domain/dates';
import { numberField } from '@/domain/fields';
import type { Sitting } from '@/domain/sittings';
import { MAX_UNITS_TAKEN } from '@/domain/thresholds';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useNow, useSavedAmong, useStores } from '@/hooks/use-stores';
import { fieldText, formatGrams } from '@/services/format';

const recordSchema = z.object({ units: numberField({ min: 0, max: MAX_UNITS_TAKEN }) });

export function SittingBlock({
  date,
  isLatest,
  sitting,
}: {
  date: Day;
  isLatest: boolean;
  sitting: Sitting;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const now = useNow();
  const [isRecording, setIsRecording] = useState(false);
  const renderForm = (close: () => void): ReactNode => (
    <RecordForm date={date} onDone={close} sitting={sitting} />
  );
  const close = (): void => setIsRecording(false);

  return (
    <Stack gap={6}>
      {sitting.entries.map((entry) => (
        <EntryRow
          key={entry.id}
          onPress={() => navigation.navigate('EntryEdit', { id: entry.id })}
          serving={entry}
        />
      ))}
      <Reveal cue={useSavedAmong(sitting.entries)}>
        <Stack gap={6}>
          <SittingDose
            date={date}
            isLatest={isLatest}
            now={now}
            renderInSheet={renderForm}
            sitting={sitting}
          />
        </Stack>
        {isLatest && !sitting.record ? (
          <Button
            icon="check"
            isCompact
            kind="plain"
            label={t('record.open')}
            onPress={() => setIsRecording(true)}
          />
        ) : null}
      </Reveal>
      {isRecording ? (
        <Sheet onClose={close} title={t('record.open')}>
          {renderForm(close)}
        </Sheet>
      ) : null}
    </Stack>
  );
}

function RecordForm({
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
  const removal = useAction();
  const { dose, record } = sitting;
  const form = useForm({
    initialValues: { units: fieldText((record ?? dose).units) },
    schema: recordSchema,
    onSubmit: ({ units }) => diary.recordDose(date, sitting, units).then(onDone),
  });
  return (
    <>
      <NumberField
        {...form.text('units', { isEager: true })}
        hint={t('record.hint', { grams: formatGrams((record ?? dose).carbs) })}
        label={t('record.field')}
        unit={t('units.u')}
      />
      <SubmitButton form={form} label={t(record ? 'record.correct' : 'record.save')} />
      <SaveFailure hasFailed={removal.hasFailed} />
      {record ? (
        <Button
          kind="danger"
          label={t('record.remove')}
          onPress={() => removal.run(() => diary.removeDose(record))}
        />
      ) : null}
    </>
  );
}
