import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DosePreview } from '@/app/entries/dose-preview';
import { PlacementFields } from '@/app/entries/placement-fields';
import { useLogging } from '@/app/entries/use-logging';
import type { ScreenProps } from '@/app/routes';
import { EntryRow } from '@/components/entry-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { SaveFailure } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { PendingPage } from '@/components/ui/pending-page';
import { Text } from '@/components/ui/text';
import { UnreadableNotice } from '@/components/unreadable-notice';
import { type Day, shiftDay } from '@/domain/dates';
import { servingOf } from '@/domain/entry';
import { entriesIn, groupByTime } from '@/domain/sittings';
import { useAction } from '@/hooks/use-action';
import { useStored } from '@/hooks/use-stored';
import { useToday } from '@/hooks/use-stores';
import { dayName } from '@/services/format';
import type { Sql } from '@/services/ports/storage';
import { readDay, type StoredLog } from '@/services/storage/diary-reads';
import { readRenewed } from '@/services/storage/food-reads';

async function readCopyable(sql: Sql, date: Day): Promise<StoredLog> {
  const day = await readDay(sql, date);
  return { ...day, entries: await readRenewed(sql, day.entries) };
}

export default function CopySlotScreen({ route: { params } }: ScreenProps<'CopySlot'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [from] = useState(params.date ?? today);
  const logging = useLogging({
    slot: params.slot,
    date: from === today ? shiftDay(today, 1) : undefined,
  });
  const day = useStored(
    useCallback((sql: Sql) => readCopyable(sql, from), [from]),
    { isLive: false },
  );
  const action = useAction();
  const title = t('copy.title', { slot: t(`slots.${params.slot}`) });

  const sittings = day.value ? groupByTime(entriesIn(day.value, params.slot)) : [];
  if (sittings.length === 0)
    return <PendingPage missing={t('copy.empty')} state={day} title={title} />;

  const { date, slot } = logging;
  const entries = sittings.flat();
  const isOneSitting = sittings.length === 1;
  const drafts = isOneSitting
    ? logging.draftsOf(entries)
    : entries.map((entry) => ({ ...servingOf(entry), date, slot, time: entry.time, isLow: false }));

  return (
    <Page
      action={
        <>
          <SaveFailure hasFailed={action.hasFailed} />
          <Button
            isBusy={action.isBusy}
            isDisabled={drafts.length === 0}
            label={t('copy.action')}
            onPress={() => action.run(() => logging.save(drafts))}
          />
        </>
      }
      subtitle={t('copy.from', { day: dayName(from, today) })}
      summary={<DosePreview drafts={drafts} logging={logging} />}
      title={title}>
      <PlacementFields hasDate hasTime={isOneSitting} placing={logging}>
        {isOneSitting ? null : <Text variant="caption">{t('copy.keepsTimes')}</Text>}
      </PlacementFields>
      <UnreadableNotice count={day.value?.unreadable.length ?? 0} />
      <Card>
        <Stack gap={6}>
          {entries.map((entry) => (
            <EntryRow key={entry.id} serving={entry} />
          ))}
        </Stack>
      </Card>
      {logging.question}
    </Page>
  );
}
