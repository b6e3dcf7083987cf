import '@/test/helpers/load-sentry';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { nativeDialog } from '@/test/helpers/android-dialogs';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => jest.requireActual('@/test/helpers/memory-storage').memorySql(),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [{ decimalSeparator: '.', languageTag: 'en-GB', regionCode: 'GB' }],
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const PATIENT = { timeout: 30_000 };
const find = (role, name) => screen.findByRole(role, { name }, PATIENT);
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function press(name, role = 'button') {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
}

async function pickBirthDate(instant) {
  const timestamp = instant.getTime();
  nativeDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  await press('Birth date');
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await press('Done');
}

// Neither the billing module nor Notifee is linked here, and the diary must work all the same.
test('the release entry goes from a fresh install to a dose on its real adapters', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const App = register.mock.lastCall[1]();
  render(<App />);

  await press('I understand');
  for (const choice of ['Female', 'Moderate', 'Type 1']) await press(choice, 'radio');
  await pickBirthDate(new Date(1961, 5, 15));
  await type('Height', '165');
  await type('Weight', '60');
  await type('1 unit covers', '10');
  await press('Save');

  await press('Add to Breakfast');
  await type('Search foods', 'Jelly, blackberry');
  await press(/^Jelly, blackberry/);
  await type('Quantity', '50');
  await press('Add');
  expect(await screen.findByText('3 U', {}, PATIENT)).toBeOnTheScreen();

  await press(/Carbfolio Premium/);
  expect(await screen.findByText('Store unavailable, try later', {}, PATIENT)).toBeOnTheScreen();
}, 180_000);
