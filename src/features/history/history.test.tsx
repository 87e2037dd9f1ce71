import { screen } from '@testing-library/react-native';
import { buildCheckIn } from '../../../dev/builders';
import { seedOnboardedUser, seedRecords } from '../../../dev/scenarios/seed';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

function createCheckInScenario(...localDates) {
  return async (context) => {
    await seedOnboardedUser(context);
    await seedRecords(context, { checkIns: localDates.map((date) => buildCheckIn(date)) });
  };
}

async function deleteSelectedCheckIn() {
  await pressControl('Delete');
  await pressControl('Delete check-in');
}

test("a date of Today's week opens its answers, note and strain", async () => {
  await renderApp({ scenario: 'history' });

  await pressControl(/^Tuesday:/);

  expect(screen.getByRole('button', { name: /January 12: Running low/ })).toBeSelected();
  expect(screen.getByText(/Hospital again/)).toBeVisible();
  expect(screen.getByText('Strain 70 out of 100')).toBeVisible();
  expect(screen.getByLabelText('Energy: Low')).toBeVisible();
});

test('a five-year-old check-in can be opened and deleted', async () => {
  const { selectRows } = await renderApp({ scenario: 'history' });
  await pressControl(/^Today:/);
  await pressControl('January 2027');
  await pressControl('2021', 'radio');
  expect(screen.getByText(/The first day I tried this/)).toBeVisible();

  await deleteSelectedCheckIn();

  expect(selectRows("SELECT id FROM checkIns WHERE localDate < '2022'")).toEqual([]);
  expect(screen.getByText('No check-in on this day.')).toBeVisible();
});

test('the arrows reach from the first check-in to one dated after today', async () => {
  await renderApp({ scenario: createCheckInScenario('2027-01-03', '2027-02-02') });
  await pressControl(/^Today:/);
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();

  await pressControl('Next month');

  expect(screen.getByRole('heading', { name: 'Tuesday, February 2' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('a deletion does not select another check-in', async () => {
  await renderApp({ scenario: createCheckInScenario('2026-12-03', '2026-12-04') });
  await pressControl(/^Today:/);
  await pressControl('Previous month');

  await deleteSelectedCheckIn();

  expect(screen.getByRole('button', { name: /December 4: no check-in/ })).toBeSelected();
});

test("deleting today's check-in removes its score and Rest card from Today", async () => {
  await renderApp({ scenario: 'rest-needed' });
  await pressControl(/^Today:/);

  await deleteSelectedCheckIn();
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Today: no check-in' })).toBeVisible();
  expect(screen.queryByText(/permission to stop/)).not.toBeOnTheScreen();
});

test("only today's check-in can be edited", async () => {
  await renderApp({ scenario: createCheckInScenario('2027-01-13', '2027-01-14') });
  await pressControl(/^Wednesday:/);
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();

  await pressControl(/^Today, /);
  await pressControl('Edit');

  expect(screen.getByRole('radio', { name: 'Some' })).toBeChecked();
});

test("the first column is the locale's first weekday", async () => {
  const { fakes } = await renderApp({ scenario: 'history' });
  const settings = fakes.locale.getSettings();
  fakes.locale.getSettings = () => ({ ...settings, firstWeekday: 1 });

  await pressControl(/^Today:/);

  const labels = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(labels.map(({ children }) => children[0]).join('')).toBe('MTWTFSS');
});

test('a future date without a check-in cannot be selected', async () => {
  await renderApp({ scenario: 'history' });

  await pressControl(/^Today:/);

  expect(screen.getByRole('button', { name: /January 15: no check-in/ })).toBeDisabled();
});

test('selects today when the current month has no check-in', async () => {
  await renderApp({ scenario: createCheckInScenario('2026-12-03') });
  await pressControl('Trends', 'tab');

  await pressControl('History');

  expect(screen.getByRole('button', { name: /^Today, .*: no check-in/ })).toBeSelected();
});

test('without check-ins, History offers the first one', async () => {
  await renderApp({ scenario: 'first-day' });

  await pressControl(/^Today:/);

  expect(screen.getByRole('heading', { name: 'No check-ins yet' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeVisible();
});
