import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { GAP, RADIUS, TOUCH } from '@/constants/layout';
import { type Day, shiftDay } from '@/domain/dates';
import { usePorts } from '@/hooks/use-ports';
import { useTheme } from '@/hooks/use-theme';
import { dayName } from '@/services/format';

export function DateBar({
  date,
  onChange,
  today,
}: {
  date: Day;
  onChange: (date: Day) => void;
  today: Day;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { DatePicker } = usePorts();
  const isToday = date === today;
  const name = dayName(date, today);
  return (
    <Stack
      gap={0}
      style={[styles.bar, { backgroundColor: isToday ? theme.card : theme.cautionWash }]}>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          label={t('diary.previous')}
          onPress={() => onChange(shiftDay(date, -1))}
        />
        <Stack isGrowing>
          <DatePicker
            label={t('diary.calendar')}
            mode="date"
            onChange={onChange}
            value={date}
            valueText={name}>
            <Row gap={6} style={styles.face}>
              <Icon colour={isToday ? 'accent' : 'caution'} name="calendar-today" size={16} />
              <Text colour={isToday ? 'heading' : 'caution'} isCentred variant="strong">
                {name}
              </Text>
            </Row>
          </DatePicker>
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('diary.next')}
          onPress={() => onChange(shiftDay(date, 1))}
        />
      </Row>
      {isToday ? null : (
        <Row isSpread style={styles.away}>
          <Text colour="caution" variant="label">
            {t('diary.notToday')}
          </Text>
          <Button
            isCompact
            kind="plain"
            label={t('diary.toToday')}
            onPress={() => onChange(today)}
          />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  away: { paddingLeft: GAP },
  bar: { borderRadius: RADIUS, padding: 2 },
  face: { justifyContent: 'center', minHeight: TOUCH },
});
