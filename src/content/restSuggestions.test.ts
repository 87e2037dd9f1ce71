import { DIMENSIONS } from '@/domain/checkIn';
import { getTrailingRange, listDatesInRange } from '@/domain/localDate';
import { chooseRestSuggestions, REST_SUGGESTIONS } from './restSuggestions';

const DATES = listDatesInRange(getTrailingRange('2027-01-14', 60));

test('has at least 24 distinct suggestions', () => {
  expect(new Set(REST_SUGGESTIONS.map(({ text }) => text)).size).toBeGreaterThanOrEqual(24);
});

describe.each(DIMENSIONS)('for %s', (dimension) => {
  const choices = DATES.map((localDate) => chooseRestSuggestions(localDate, dimension));

  test('chooses three distinct suggestions on every date', () => {
    expect(choices.map((choice) => new Set(choice).size)).toEqual(DATES.map(() => 3));
  });

  test('chooses at least two that are possible on duty', () => {
    const onDutyCounts = choices.map(
      (choice) => choice.filter(({ isPossibleOnDuty }) => isPossibleOnDuty).length,
    );

    expect(Math.min(...onDutyCounts)).toBeGreaterThanOrEqual(2);
  });

  test('chooses differently on consecutive dates', () => {
    choices
      .slice(1)
      .forEach((choice, previousIndex) => expect(choice).not.toEqual(choices[previousIndex]));
  });
});
