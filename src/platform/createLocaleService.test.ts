import { getCalendars } from 'expo-localization';
import { createLocaleService } from './createLocaleService';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [
    { languageTag: 'en-GB', regionCode: 'CA' },
    { languageTag: 'cy-GB', regionCode: 'CA' },
  ],
  getCalendars: jest.fn(),
}));

test('returns the preferred language and the clock setting', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);

  expect(createLocaleService().getSettings()).toMatchObject({
    languageTag: 'en-GB',
    uses24HourClock: true,
  });
});

test("returns the device's region instead of the language's", () => {
  getCalendars.mockReturnValue([{}]);

  expect(createLocaleService().getSettings().regionCode).toBe('CA');
});

test.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('converts %s from weekday %d to ISO weekday %d', (_name, firstWeekday, expectedWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(createLocaleService().getSettings().firstWeekday).toBe(expectedWeekday);
});

test('uses US conventions when the calendar settings are null', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);

  expect(createLocaleService().getSettings()).toMatchObject({
    uses24HourClock: false,
    firstWeekday: 7,
  });
});
