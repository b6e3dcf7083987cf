// Importing Sentry starts an interval that would keep Jest running after the last test.
jest.useFakeTimers();
jest.requireActual('@sentry/react-native');
jest.useRealTimers();
