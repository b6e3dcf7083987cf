import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Navigation } from '@/app/routes';
import { RecordForm } from '@/app/tabs/record-form';
import { EntryRow } from '@/components/entry-row';
import { SittingDose } from '@/components/sitting-dose';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import { Reveal } from '@/components/ui/page-scroll';
import { Sheet } from '@/components/ui/sheet';
import type { Day } from '@/domain/dates';
import type { Sitting } from '@/domain/sittings';
import { useNow, useSavedAmong } from '@/hooks/use-stores';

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
