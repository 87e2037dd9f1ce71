import * as fc from 'fast-check';
import { parseDateTime } from '../../dev/fakes/createFakeClock';
import { listReminderTimes } from './reminderSchedule';

function listIsoTimes(nowText, reminderTime, checkInDates = []) {
  return listReminderTimes(parseDateTime(nowText), reminderTime, checkInDates).map((deliverAt) =>
    deliverAt.toISO({ suppressSeconds: true, suppressMilliseconds: true }),
  );
}

test.each([
  ['2027-01-14T19:59:00', '2027-01-14T20:00-05:00'],
  ['2027-01-14T19:59:01', '2027-01-15T20:00-05:00'],
  ['2027-01-14T23:30:00', '2027-01-15T20:00-05:00'],
])('at %s the first reminder is %s', (nowText, expectedTime) => {
  expect(listIsoTimes(nowText, '20:00')[0]).toBe(expectedTime);
});

test('skips every date that has a check-in', () => {
  const times = listIsoTimes('2027-01-14T09:00', '20:00', ['2027-01-14', '2027-01-16']);

  expect(times.slice(0, 2)).toEqual(['2027-01-15T20:00-05:00', '2027-01-17T20:00-05:00']);
});

test.each([
  ['2027-03-13T09:00', ['2027-03-13T20:00-05:00', '2027-03-14T20:00-04:00']],
  ['2027-11-06T09:00', ['2027-11-06T20:00-04:00', '2027-11-07T20:00-05:00']],
])('keeps 20:00 across the daylight saving change after %s', (nowText, expectedTimes) => {
  expect(listIsoTimes(nowText, '20:00').slice(0, 2)).toEqual(expectedTimes);
});

test('moves a time that daylight saving skips one hour later, on that date only', () => {
  expect(listIsoTimes('2027-03-14T00:00', '02:30').slice(0, 2)).toEqual([
    '2027-03-14T03:30-04:00',
    '2027-03-15T02:30-04:00',
  ]);
});

test('returns 30 future times on distinct dates for any instant, zone and time', () => {
  fc.assert(
    fc.property(
      fc.nat({ max: 366 * 24 * 60 }),
      fc.constantFrom('America/New_York', 'Europe/London', 'Asia/Kathmandu', 'Pacific/Auckland'),
      fc.constantFrom('00:00', '01:30', '02:30', '12:00', '20:00', '23:59'),
      (minutes, zone, reminderTime) => {
        const now = parseDateTime('2027-01-01T00:00', zone).plus({ minutes });

        const times = listReminderTimes(now, reminderTime, []);

        expect(new Set(times.map((deliverAt) => deliverAt.toISODate())).size).toBe(30);
        expect(times.filter((deliverAt) => deliverAt <= now)).toEqual([]);
      },
    ),
  );
});
