import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Navigation } from '@/app/routes';
import { LateMealNotice } from '@/app/tabs/late-meal-notice';
import { SlotCard } from '@/app/tabs/slot-card';
import { DayRings } from '@/components/day-rings';
import { EntryRow } from '@/components/entry-row';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Reveal } from '@/components/ui/page-scroll';
import { Heading, Text } from '@/components/ui/text';
import { LOW_ICON } from '@/constants/slot-icons';
import { type Day, dayOf } from '@/domain/dates';
import { targetsOf } from '@/domain/energy';
import { carbsOf, type Entry } from '@/domain/entry';
import { latestKey } from '@/domain/lead';
import { lowsOf, sittingsOfDay } from '@/domain/sittings';
import { SLOTS } from '@/domain/slots';
import { totalsOf } from '@/domain/totals';
import { useNow, useSavedAmong, useSetUp } from '@/hooks/use-stores';
import { formatGrams } from '@/services/format';
import { type StoredLog, unreadableIn } from '@/services/storage/diary-reads';

export function DayMeals({ date, day }: { date: Day; day: StoredLog }): ReactNode {
  const { t } = useTranslation();
  const profile = useSetUp('profile');
  const now = useNow();
  const sittings = sittingsOfDay(day);
  const latest = latestKey(day, date, now);
  const lows = lowsOf(day);
  return (
    <>
      {date === dayOf(now) ? <LateMealNotice now={now} /> : null}
      <DayRings targets={targetsOf(profile, dayOf(now))} totals={totalsOf(day.entries)} />
      {day.entries.length + day.unreadable.length === 0 ? (
        <Notice text={t('diary.empty')} tone="accent" />
      ) : null}
      {SLOTS.map((slot) => (
        <SlotCard
          date={date}
          key={slot}
          latest={latest}
          sittings={sittings.filter((sitting) => sitting.slot === slot)}
          slot={slot}
          unreadableCount={unreadableIn(day, slot)}
        />
      ))}
      {lows.length > 0 ? <LowsCard lows={lows} /> : null}
    </>
  );
}

function LowsCard({ lows }: { lows: Entry[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <Reveal cue={useSavedAmong(lows)}>
      <Card aria-label={t('low.card')} role="group">
        <Row>
          <IconDisc name={LOW_ICON} tone="caution" />
          <Stack gap={0} isGrowing>
            <Heading variant="strong">{t('low.card')}</Heading>
            <Text colour="label">{t('low.total', { grams: formatGrams(carbsOf(lows)) })}</Text>
          </Stack>
        </Row>
        <Stack gap={6}>
          {lows.map((entry) => (
            <EntryRow
              key={entry.id}
              onPress={() => navigation.navigate('EntryEdit', { id: entry.id })}
              serving={entry}
            />
          ))}
        </Stack>
      </Card>
    </Reveal>
  );
}
