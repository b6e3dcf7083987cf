import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Tap } from '@/components/ui/tap';
import { dayOf, FIRST_DAY, instantOf, LAST_DAY, timeOf } from '@/domain/dates';
import { useTheme } from '@/hooks/use-theme';
import type { DatePickerProps } from '@/services/ports/date-picker';
import { region } from '@/services/region';

// Times are picked on a day with no clock change, so that every one of them exists.
const STEADY_DAY = '2001-01-15';

type Options = {
  mode: DatePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
};

// Both limits are always given: with a maximum alone, Android moves any earlier pick to 1970.
function optionsOf({
  maximum = LAST_DAY,
  minimum = FIRST_DAY,
  mode,
  value,
}: DatePickerProps): Options {
  const now = new Date();
  if (mode === 'time') return { mode, value: instantOf(STEADY_DAY, value || timeOf(now)) };
  const [first, last] = [minimum, maximum].sort();
  const [, withinLimits] = [first, value || dayOf(now), last].sort();
  return {
    mode,
    value: instantOf(withinLimits),
    minimumDate: instantOf(first, '00:00'),
    maximumDate: instantOf(last, '23:59'),
  };
}

export function DatePicker(props: DatePickerProps): ReactNode {
  const { children, isDisabled, label, mode, onChange, valueText } = props;
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'picker' | 'failure' | null>(null);

  function onPick(instant: Date): void {
    setSheet(null);
    onChange(mode === 'date' ? dayOf(instant) : timeOf(instant));
  }

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setSheet('picker');
    DateTimePickerAndroid.open({
      ...optionsOf(props),
      is24Hour: region().is24Hour,
      onError: () => setSheet('failure'),
      onValueChange: (_, instant) => onPick(instant),
    });
  }

  return (
    <>
      <Tap aria-label={label} aria-valuetext={valueText} disabled={isDisabled} onPress={open}>
        {children}
      </Tap>
      {sheet ? (
        <Sheet onClose={() => setSheet(null)} title={label}>
          {sheet === 'picker' ? (
            <IosPicker onPick={onPick} options={optionsOf(props)} />
          ) : (
            <Notice text={t('picker.failed')} tone="danger" />
          )}
        </Sheet>
      ) : null}
    </>
  );
}

// iOS reports each turn of a wheel, so the choice is a draft until it is confirmed.
function IosPicker({
  onPick,
  options,
}: {
  onPick: (instant: Date) => void;
  options: Options;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [draft, setDraft] = useState(options.value);
  return (
    <>
      <DateTimePicker
        {...options}
        accentColor={theme.accent}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        onValueChange={(_, instant) => setDraft(instant)}
        style={styles.picker}
        value={draft}
      />
      <Button label={t('picker.done')} onPress={() => onPick(draft)} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
