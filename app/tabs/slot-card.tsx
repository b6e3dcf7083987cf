import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Navigation } from '@/app/routes';
import { RepeatOffer } from '@/app/tabs/repeat-offer';
import { SittingBlock } from '@/app/tabs/sitting-block';
import { SlotMenu } from '@/app/tabs/slot-menu';
import { DoseFigure } from '@/components/dose-figure';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Heading } from '@/components/ui/text';
import { UnreadableNotice } from '@/components/unreadable-notice';
import { GAP } from '@/constants/layout';
import { SLOT_ICONS } from '@/constants/slot-icons';
import type { Day } from '@/domain/dates';
import { doseOf } from '@/domain/dose';
import type { Sitting } from '@/domain/sittings';
import type { Slot } from '@/domain/slots';
import { useToday } from '@/hooks/use-stores';

export function SlotCard({
  date,
  latest,
  sittings,
  slot,
  unreadableCount,
}: {
  date: Day;
  /** The key of the sitting to act on, in any slot. */
  latest: string | null;
  sittings: Sitting[];
  slot: Slot;
  unreadableCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const isToday = date === useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = t(`slots.${slot}`);
  const destination = isToday ? { slot } : { slot, date };
  const entries = sittings.flatMap((sitting) => sitting.entries);

  return (
    <Card aria-label={name} role="group" style={styles.card}>
      <Row gap={4} isSpread>
        <Row>
          <IconDisc name={SLOT_ICONS[slot]} />
          <Heading variant="strong">{name}</Heading>
        </Row>
        <Row gap={4} style={styles.actions}>
          {entries.length > 0 ? (
            <IconButton
              icon="more-horiz"
              label={t('diary.slotMenu', { slot: name })}
              onPress={() => setIsMenuOpen(true)}
            />
          ) : null}
          <IconButton
            icon="add"
            kind="primary"
            label={t('diary.addTo', { slot: name })}
            onPress={() => navigation.navigate('AddFood', destination)}
          />
        </Row>
      </Row>
      <UnreadableNotice count={unreadableCount} />
      {sittings.map((sitting) => (
        <SittingBlock
          date={date}
          isLatest={sitting.key === latest && unreadableCount === 0}
          key={sitting.key}
          sitting={sitting}
        />
      ))}
      {sittings.length > 1 ? (
        <DoseFigure
          dose={{ ...doseOf(entries), foodAlone: null }}
          label={t('dose.notOneDose')}
          weight="minor"
        />
      ) : null}
      {isToday && sittings.length + unreadableCount === 0 ? <RepeatOffer slot={slot} /> : null}
      {isMenuOpen ? (
        <SlotMenu entries={entries} onClose={() => setIsMenuOpen(false)} source={destination} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: 'auto' },
  card: { paddingVertical: GAP },
});
