import { createClock } from './createClock';

function mockDeviceZone(timeZone) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ timeZone });
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-14T23:58:45Z') });
});

afterEach(() => jest.useRealTimers());

test('follows a change of the device time zone', () => {
  const clock = createClock();
  mockDeviceZone('Pacific/Auckland');
  clock.getNow();

  mockDeviceZone('America/Los_Angeles');

  expect(clock.getNow().toISO()).toBe('2027-01-14T15:58:45.000-08:00');
});

test('uses the system offset when the zone name is invalid', () => {
  mockDeviceZone('Invalid/Zone');

  expect(createClock().getNow().toMillis()).toBe(Date.now());
});

test('calls the listener at the start of each minute', () => {
  const callTimes = [];
  createClock().addMinuteListener(() => callTimes.push(new Date().toISOString()));

  jest.advanceTimersByTime(120_000);

  expect(callTimes).toEqual(['2027-01-14T23:59:00.000Z', '2027-01-15T00:00:00.000Z']);
});

test('realigns to the minute after a late timeout', () => {
  const callSeconds = [];
  createClock().addMinuteListener(() => callSeconds.push(new Date().getUTCSeconds()));

  jest.setSystemTime(Date.now() + 20_000);
  jest.advanceTimersByTime(60_000);

  expect(callSeconds).toEqual([20, 0]);
});

test('stops when the listener unsubscribes during its call', () => {
  const listener = jest.fn(() => unsubscribe());
  const unsubscribe = createClock().addMinuteListener(listener);

  jest.advanceTimersByTime(180_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
