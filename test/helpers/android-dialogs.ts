import { NativeModules } from 'react-native';

/** The native half of the date picker. On Android the library cannot be imported without it. */
export const nativeDialog = { open: jest.fn() };

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = nativeDialog;
}
