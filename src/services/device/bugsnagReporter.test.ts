import Bugsnag, { type Event } from '@bugsnag/expo';

import { startCrashReporter } from './bugsnagReporter';

// The real SDK runs. Only the step that would post a report or queue it on disk is replaced.
const mockSendEvent = jest.fn();
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent }));

const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJBQjEyMzQifQ.c2lnbmF0dXJl';
const fetchSpy = jest.spyOn(globalThis, 'fetch');

async function getSentReports(): Promise<Event[]> {
  await jest.runAllTimersAsync();
  return mockSendEvent.mock.calls.map(([payload]) => JSON.parse(JSON.stringify(payload.events[0])));
}

beforeEach(() => {
  jest.useFakeTimers();
  mockSendEvent.mockClear();
  fetchSpy.mockResolvedValue(new Response());
});

test('does not start Bugsnag without an API key', () => {
  startCrashReporter(undefined).reportError(new Error('Failure'));

  expect(Bugsnag.isStarted()).toBe(false);
});

describe('with an API key', () => {
  let reporter: ReturnType<typeof startCrashReporter>;
  beforeAll(() => {
    reporter = startCrashReporter('0123456789abcdef0123456789abcdef');
  });

  test('identifies the client by ID alone', async () => {
    reporter.setClientId('AB1234');
    reporter.reportError(new Error('Failure'));

    const [report] = await getSentReports();
    expect(report).toHaveProperty('user', { id: 'AB1234' });
    expect(report?.device.id).toBeUndefined();
    expect(report?.breadcrumbs).toEqual([]);
  });

  test('identifies nobody after sign-out', async () => {
    reporter.setClientId(undefined);
    reporter.reportError(new Error('Failure'));

    expect((await getSentReports())[0]).toHaveProperty('user', {});
  });

  test('removes a code, a PIN and a token from the message', async () => {
    reporter.reportError(new Error(`code=481903 pin=2580 Bearer ${TOKEN}`));

    const [report] = await getSentReports();
    expect(report).toHaveProperty(
      'exceptions.0.errorMessage',
      'code=[removed] pin=[removed] Bearer [removed]',
    );
    expect(JSON.stringify(report)).not.toMatch(/code=481903|pin=2580|eyJhbG/);
  });

  test('drops the report when Bugsnag is unreachable', async () => {
    fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
    reporter.reportError(new Error('Failure'));

    expect(await getSentReports()).toEqual([]);
  });
});
