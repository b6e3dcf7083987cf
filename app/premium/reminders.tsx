import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card, Well } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Notice, SaveFailure } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { GAP } from '@/constants/layout';
import { SLOT_ICONS } from '@/constants/slot-icons';
import { DEFAULT_REMINDERS, isRefused, type Reminder } from '@/domain/reminders';
import { type Slot, SLOTS } from '@/domain/slots';
import { usePorts } from '@/hooks/use-ports';
import { useSetting, useStores } from '@/hooks/use-stores';
import { formatTime } from '@/services/format';

export default function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = usePorts();
  const { reminders } = useStores();
  const { access, hasFailed } = useStore(reminders.store);
  const saved = useSetting('reminders') ?? DEFAULT_REMINDERS;
  const [isUnsaved, setIsUnsaved] = useState(false);
  const isAnyOn = SLOTS.some((slot) => saved.slots[slot].enabled);
  const isOff = access !== null && isRefused(access.permission, saved);
  const isAllowed = access?.permission === 'granted';

  const change = (slot: Slot, wanted: Partial<Reminder>): void =>
    void reminders.change(slot, wanted).then(
      () => setIsUnsaved(false),
      () => setIsUnsaved(true),
    );

  return (
    <Page subtitle={t('reminders.subtitle')} title={t('reminders.title')}>
      {isOff ? (
        <Notice text={t('reminders.offText')} title={t('reminders.off')}>
          <Button isCompact label={t('reminders.openSettings')} onPress={notifier.openSettings} />
        </Notice>
      ) : null}
      <Stack gap={6}>
        {SLOTS.map((slot) => (
          <ReminderRow
            isDisabled={isOff}
            // A reminder restored from a backup is not on until this phone allows it.
            isOn={isAllowed && saved.slots[slot].enabled}
            key={slot}
            onChange={(wanted) => change(slot, wanted)}
            slot={slot}
            time={saved.slots[slot].time}
          />
        ))}
      </Stack>
      <SaveFailure hasFailed={isUnsaved} />
      {hasFailed ? (
        <Notice text={t('reminders.failed')} tone="danger">
          <Button isCompact label={t('common.retry')} onPress={reminders.sync} />
        </Notice>
      ) : null}
      {isAllowed && isAnyOn && !access.isExact ? (
        <Notice text={t('reminders.late')} tone="accent">
          <Button
            isCompact
            label={t('reminders.allowAlarms')}
            onPress={notifier.openAlarmSettings}
          />
        </Notice>
      ) : null}
      <Text variant="caption">{t('reminders.note')}</Text>
    </Page>
  );
}

function ReminderRow({
  isDisabled,
  isOn,
  onChange,
  slot,
  time,
}: {
  isDisabled: boolean;
  isOn: boolean;
  onChange: (wanted: Partial<Reminder>) => void;
  slot: Slot;
  time: Reminder['time'];
}): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePorts();
  const name = t(`slots.${slot}`);
  return (
    <Card style={styles.reminder}>
      <Row gap={8}>
        <IconDisc name={SLOT_ICONS[slot]} />
        <Text variant="strong">{name}</Text>
      </Row>
      <Row gap={8} style={styles.controls}>
        <DatePicker
          isDisabled={isDisabled}
          label={t('reminders.time', { slot: name })}
          mode="time"
          onChange={(picked) => onChange({ time: picked })}
          value={time}
          valueText={formatTime(time)}>
          <Well>
            <Text colour={isDisabled ? 'label' : 'heading'} isFigure variant="label">
              {formatTime(time)}
            </Text>
          </Well>
        </DatePicker>
        <Switch
          isBare
          isDisabled={isDisabled}
          isOn={isOn}
          label={t('reminders.switch', { slot: name })}
          onChange={(enabled) => onChange({ enabled })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { marginLeft: 'auto' },
  reminder: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, padding: GAP },
});
