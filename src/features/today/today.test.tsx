import { screen } from '@testing-library/react-native';
import { parseDateTime } from '../../../dev/fakes/createFakeClock';
import { DAILY_SCENARIOS } from '../../../dev/scenarios/dailyScenarios';
import { completeCheckIn, WORST_ANSWERS } from '../../../test/checkInActions';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

test.each([
  ['02:00', 'Hello, Ruth'],
  ['09:00', 'Good morning, Ruth'],
  ['13:00', 'Good afternoon, Ruth'],
  ['21:00', 'Good evening, Ruth'],
])('greets the user at %s with "%s"', async (time, expectedGreeting) => {
  const { setTime } = await renderApp({ scenario: 'first-day' });

  await setTime(parseDateTime(`2027-01-14T${time}`));

  expect(screen.getByRole('heading', { name: expectedGreeting })).toBeOnTheScreen();
});

test('names the band of each of the last seven days', async () => {
  await renderApp({ scenario: 'rest-needed' });

  const days = screen.getAllByRole('button', { name: /^\w+day: / });

  expect(days.map((day) => day.props.accessibilityLabel)).toEqual([
    'Friday: Stretched',
    'Saturday: Stretched',
    'Sunday: no check-in',
    'Monday: Running low',
    'Tuesday: Running low',
    'Wednesday: Stretched',
    'Today: Running low',
  ]);
});

test('offers a new check-in when midnight passes in the foreground', async () => {
  const { setTime } = await renderApp({ scenario: 'checked-in' });

  await setTime(parseDateTime('2027-01-15T00:00'));

  expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('offers a new check-in when midnight passes in the background', async () => {
  const { suspendApp } = await renderApp({ scenario: 'checked-in' });

  await suspendApp({ hours: 15 });

  expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test("hides the previous day's pending Rest card", async () => {
  const { suspendApp } = await renderApp({ scenario: 'rest-needed' });

  await suspendApp({ days: 1 });

  expect(screen.queryByText(/permission to stop/)).not.toBeOnTheScreen();
});

test('ignores a check-in saved in Auckland that is dated tomorrow in Los Angeles', async () => {
  const { fakes, setTime, restartApp } = await renderApp({ scenario: 'first-day' });
  await setTime(parseDateTime('2027-01-15T08:00', 'Pacific/Auckland'));
  await completeCheckIn(WORST_ANSWERS);

  fakes.clock.setNow(parseDateTime('2027-01-14T23:00', 'America/Los_Angeles'));
  await restartApp();

  expect(screen.getByRole('button', { name: 'Today: no check-in' })).toBeOnTheScreen();
  expect(screen.queryByText(/permission to stop/)).not.toBeOnTheScreen();
});

test('opens Crisis from "In crisis?"', async () => {
  await renderApp({ scenario: 'first-day' });

  await pressControl('In crisis?');

  expect(screen.getByText('Call your local emergency number.')).toBeOnTheScreen();
});

test('hides the splash screen only after every card has rendered', async () => {
  const insightCountsAtHide = [];

  await renderApp({
    async scenario(context) {
      await DAILY_SCENARIOS['rising-strain'](context);
      context.fakes.system.hideSplashScreen = () =>
        insightCountsAtHide.push(screen.queryAllByLabelText('Hide for two weeks').length);
    },
  });

  expect(insightCountsAtHide).toEqual([1]);
});

test("keeps the content mounted while the next day's data loads", async () => {
  const { suspendApp } = await renderApp({ scenario: 'first-weeks' });
  const checkInButton = screen.getByRole('button', { name: 'Check in' });

  await suspendApp({ days: 1 });

  expect(checkInButton).toBeOnTheScreen();
});
