import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldBox, Labelled, type LabelProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePorts } from '@/hooks/use-ports';
import { formatDate, formatTime } from '@/services/format';
import type { DatePickerProps } from '@/services/ports/date-picker';

/** A date or a time, chosen with the platform's picker. */
export function DateField({
  error,
  hint,
  ...picker
}: LabelProps & Omit<DatePickerProps, 'children' | 'valueText'>): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePorts();
  const isDate = picker.mode === 'date';
  const format = isDate ? formatDate : formatTime;
  const valueText = picker.value ? format(picker.value) : t('common.choose');
  return (
    <Labelled error={error} hint={hint} label={picker.label}>
      <DatePicker {...picker} valueText={valueText}>
        <FieldBox isInvalid={Boolean(error)}>
          <Text colour={picker.value ? 'heading' : 'muted'} style={styles.value} variant="input">
            {valueText}
          </Text>
          <Icon colour="muted" name={isDate ? 'calendar-today' : 'schedule'} size={20} />
        </FieldBox>
      </DatePicker>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
