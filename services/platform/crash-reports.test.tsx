import '@/test/helpers/load-sentry';

import * as Sentry from '@sentry/react-native';

import { startCrashReports } from '@/services/platform/crash-reports';

// The real SDK runs, and its requests stop at this `fetch`.
const DSN = 'https://key@sentry.invalid/1';
const PRIVATE = /banana|17\.25|g\/U|Amira|patient-7/i;
const send = jest.fn(async () => ({ status: 200, headers: new Map() }));
globalThis.fetch = send;

let onUncaught = () => {};
globalThis.ErrorUtils = {
  getGlobalHandler: () => onUncaught,
  setGlobalHandler: (handler) => (onUncaught = handler),
};

async function sent() {
  await Sentry.flush();
  return send.mock.calls.map(([, { body }]) => body);
}

beforeEach(() => send.mockClear());

test('without a DSN nothing starts and nothing is sent', async () => {
  startCrashReports(undefined)(new Error('Crash'));
  expect(Sentry.getClient()).toBeUndefined();
  expect(await sent()).toEqual([]);
});

test('an uncaught crash is sent as its type and code positions, and nothing else', async () => {
  startCrashReports(DSN);
  Sentry.setUser({ id: 'patient-7' });
  Sentry.setExtra('name', 'Amira');
  Sentry.addBreadcrumb({ message: 'Searched for banana' });
  await onUncaught(new RangeError('Cannot dose Banana, raw at 17.25 g/U'), true);

  const bodies = await sent();
  expect(bodies).toHaveLength(1);
  const [header, , event] = bodies[0].split('\n').map((line) => JSON.parse(line));
  expect(Object.keys(header).sort()).toEqual(['event_id', 'sdk', 'sent_at']);
  expect(Object.keys(event).sort()).toEqual([
    'environment',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
  expect(event.sdk.settings.infer_ip).toBe('never');

  const [{ stacktrace, ...rest }] = event.exception.values;
  expect(rest).toEqual({ type: 'RangeError' });
  expect(stacktrace.frames.at(-1)).toEqual({
    colno: expect.any(Number),
    filename: expect.stringMatching(/^app:.*bundle$/),
    lineno: expect.any(Number),
  });
});

test.each([
  ['a message', new Error('Cannot dose Banana, raw at 17.25 g/U')],
  ['lines that look like frames', new Error('Bad\nBanana at 17.25 g/U\n at Banana (12:30:05)')],
  ['a cause', new Error('Save failed', { cause: new Error('Banana') })],
  ['a thrown string', 'Banana at 17.25 g/U'],
  ['a thrown object', { name: 'Banana', ratio: 17.25 }],
])('a food and a ratio in %s stay on the phone', async (_, thrown) => {
  startCrashReports(DSN)(thrown);
  const bodies = await sent();
  expect(bodies).toHaveLength(1);
  expect(bodies[0].replace(/"(sent_at|timestamp)":[^,]+/g, '')).not.toMatch(PRIVATE);
});

test('what is not a crash is not sent', async () => {
  startCrashReports(DSN);
  Sentry.captureEvent({ message: 'Banana' });
  expect(await sent()).toEqual([]);
});
