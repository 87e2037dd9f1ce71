import { screen } from '@testing-library/react-native';
import { completeCheckIn, WORST_ANSWERS } from '../../test/checkInActions';
import { renderApp } from '../../test/renderApp';
import { pressControl } from '../../test/userActions';

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Keep your tools and trends' });
}

function advanceClock({ fakes, setTime }, duration) {
  return setTime(fakes.clock.getNow().plus(duration));
}

test.each(['Tools', 'Trends'])('%s shows the paywall when access ends', async (tabName) => {
  const app = await renderApp({ scenario: 'trial-ending' });
  await pressControl(tabName, 'tab');
  expect(queryPaywall()).not.toBeOnTheScreen();

  await advanceClock(app, { days: 1 });

  expect(queryPaywall()).toBeOnTheScreen();
});

test('a cached purchase works offline for 7 days after lastVerifiedAt and not after', async () => {
  const app = await renderApp({ scenario: 'subscribed' });
  app.fakes.billing.connection = 'offline';
  await pressControl('Tools', 'tab');

  await app.suspendApp({ days: 7 });
  expect(queryPaywall()).not.toBeOnTheScreen();

  await app.suspendApp({ minutes: 1 });
  expect(screen.getByText("We couldn't confirm your subscription")).toBeOnTheScreen();
});

test('the check-in and Rest work without access', async () => {
  const { selectRows } = await renderApp({ scenario: 'trial-ended' });

  await completeCheckIn(WORST_ANSWERS);
  await pressControl(/permission to stop/);
  await pressControl("I'll rest");

  expect(selectRows('SELECT response FROM restPermissions')).toEqual([{ response: 'accepted' }]);
});

test('export works without access', async () => {
  const { fakes } = await renderApp({ scenario: 'expired' });
  jest.spyOn(fakes.files, 'shareJsonFile');

  await pressControl('Settings', 'tab');
  await pressControl('Export data');
  await pressControl('Export file');

  expect(fakes.files.shareJsonFile).toHaveBeenCalledTimes(1);
});

describe.each([
  ['Assessments', 'Take the assessment'],
  ['Thought records', 'New record'],
])('%s in Your records', (listName, buttonName) => {
  async function openList(scenario) {
    const app = await renderApp({ scenario });
    await pressControl('Settings', 'tab');
    await pressControl('Your records');
    await pressControl(listName);
    return app;
  }

  test('opens without access, and shows the paywall for a new record', async () => {
    await openList('trial-ended');

    await pressControl(buttonName);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('reveals the new record after subscribing', async () => {
    await openList('trial-ended');
    await pressControl(buttonName);

    await pressControl('Subscribe');

    expect(queryPaywall()).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: buttonName })).not.toBeOnTheScreen();
  });

  test('keeps a new record open when access ends', async () => {
    const app = await openList('trial-ending');
    await pressControl(buttonName);

    await advanceClock(app, { days: 1 });

    expect(queryPaywall()).not.toBeOnTheScreen();
  });
});
