import '@/test/helpers/android-dialogs';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '@/services/i18n';
import { DatePicker } from '@/services/platform/date-picker';

const isIos = Platform.OS === 'ios';
const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
const onChange = jest.fn();

const picker = () =>
  isIos ? screen.UNSAFE_getByType(DateTimePicker).props : openDialog.mock.lastCall[0];
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const turnTo = (instant) => act(async () => picker().onValueChange({}, instant));

async function open(props) {
  render(
    <SafeAreaInsetsContext value={{ bottom: 0, top: 0 }}>
      <DatePicker
        label="When"
        mode="date"
        onChange={onChange}
        value={null}
        valueText=""
        {...props}
      />
    </SafeAreaInsetsContext>,
  );
  await press('When');
}

async function pick(instant) {
  await turnTo(instant);
  if (isIos) await press('Done');
}

beforeEach(() => onChange.mockClear());

test('a birth date has both limits, so that it can be before 1970', async () => {
  await open({ maximum: '2020-01-07' });
  expect(picker()).toMatchObject({
    minimumDate: new Date(1900, 0, 1),
    maximumDate: new Date(2020, 0, 7, 23, 59),
    value: new Date(2020, 0, 7, 12),
  });
  await pick(new Date(1958, 4, 3));
  expect(onChange.mock.calls).toEqual([['1958-05-03']]);
});

test('limits the wrong way round are put in order', async () => {
  await open({ minimum: '2027-03-10', maximum: '2027-03-01' });
  expect(picker().minimumDate).toEqual(new Date(2027, 2, 1));
});

test.each([0, 23])('a pick at hour %i is that local date', async (hour) => {
  await open({ value: '2027-03-01' });
  await pick(new Date(2027, 2, 10, hour, 30));
  expect(onChange.mock.calls).toEqual([['2027-03-10']]);
});

test('a time goes in and comes out on the wall clock', async () => {
  await open({ mode: 'time', value: '02:30' });
  expect(picker().value.toTimeString()).toMatch(/^02:30/);
  await pick(new Date(2001, 0, 15, 19, 5));
  expect(onChange.mock.calls).toEqual([['19:05']]);
});

if (isIos) {
  test('closing the sheet drops the draft', async () => {
    await open({ value: '2027-03-01' });
    await turnTo(new Date(2027, 2, 10));
    await press('Close');
    expect(onChange).not.toHaveBeenCalled();
    await press('When');
    expect(picker().value).toEqual(new Date(2027, 2, 1, 12));
  });
} else {
  test('a dialog that fails to open says so', async () => {
    await open();
    await act(async () => picker().onError(new Error('No activity')));
    expect(screen.getByText(/did not open/)).toBeVisible();
  });
}
