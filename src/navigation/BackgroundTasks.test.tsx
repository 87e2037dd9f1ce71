import { screen } from '@testing-library/react-native';
import { answerCards, BEST_ANSWERS, completeCheckIn, NOTE_LABEL } from '../../test/checkInActions';
import { acceptAndStartTrial, openDisclaimerCard } from '../../test/onboardingActions';
import { renderApp } from '../../test/renderApp';
import { fillField, pressControl } from '../../test/userActions';
import { seedOnboardedUser } from '../../dev/scenarios/seed';

function countCheckInForms() {
  return screen.queryAllByRole('heading', {
    name: 'How much energy do you have today?',
    includeHiddenElements: true,
  }).length;
}

describe('reminder schedule', () => {
  test("a check-in cancels today's reminder and keeps tomorrow's", async () => {
    const { fakes } = await renderApp({ scenario: 'reminder-on' });
    expect(fakes.notifications.scheduled[0].id).toBe('reminder-2027-01-14');

    await completeCheckIn();

    expect(fakes.notifications.scheduled[0].id).toBe('reminder-2027-01-15');
  });

  test('keeps 20:00 after a time zone change', async () => {
    const { fakes, setTime } = await renderApp({ scenario: 'reminder-on' });

    await setTime(fakes.clock.getNow().setZone('Europe/London'));

    expect(fakes.notifications.scheduled[0].deliverAt.toUTC().toISO()).toBe(
      '2027-01-14T20:00:00.000Z',
    );
  });

  test('extends the schedule when the date changes', async () => {
    const { fakes, setTime } = await renderApp({ scenario: 'reminder-on' });

    await setTime(fakes.clock.getNow().plus({ days: 1 }));

    expect(fakes.notifications.scheduled.at(-1).id).toBe('reminder-2027-02-13');
  });
});

describe('reminder tap', () => {
  test('opens the check-in when it launched the app', async () => {
    await renderApp({
      async scenario(context) {
        await seedOnboardedUser(context);
        context.fakes.notifications.tapNotification();
      },
    });

    expect(countCheckInForms()).toBe(1);
  });

  test('does not stack a second form', async () => {
    const { fakes, runAndSettle } = await renderApp({ scenario: 'first-day' });
    await pressControl('Check in');

    await runAndSettle(fakes.notifications.tapNotification);

    expect(countCheckInForms()).toBe(1);
  });

  test('returns to a form that is under another screen', async () => {
    const { fakes, runAndSettle } = await renderApp({ scenario: 'write-failure' });
    await pressControl('Check in');
    await answerCards(BEST_ANSWERS);
    await fillField(NOTE_LABEL, 'thinking about ending my life');
    await pressControl('Save check-in');
    expect(screen.queryByRole('button', { name: 'Save check-in' })).not.toBeOnTheScreen();

    await runAndSettle(fakes.notifications.tapNotification);

    expect(
      screen.getAllByRole('button', { name: 'Save check-in', includeHiddenElements: true }),
    ).toEqual([screen.getByRole('button', { name: 'Save check-in' })]);
  });

  test("edits the day's check-in instead of creating a second one", async () => {
    const { fakes, runAndSettle, selectRows } = await renderApp({ scenario: 'checked-in' });

    await runAndSettle(fakes.notifications.tapNotification);
    await answerCards(BEST_ANSWERS);
    await pressControl('Save check-in');

    expect(selectRows("SELECT id, strain FROM checkIns WHERE localDate >= '2027-01-14'")).toEqual([
      { id: 'check-in-2027-01-14', strain: 0 },
    ]);
  });

  test('waits until onboarding is complete', async () => {
    const { fakes, runAndSettle } = await renderApp();
    await runAndSettle(fakes.notifications.tapNotification);
    expect(countCheckInForms()).toBe(0);

    await openDisclaimerCard();
    await acceptAndStartTrial();

    expect(countCheckInForms()).toBe(1);
  });

  test('waits until the app is unlocked', async () => {
    const { fakes, runAndSettle } = await renderApp({ scenario: 'locked' });
    await runAndSettle(fakes.notifications.tapNotification);
    expect(countCheckInForms()).toBe(0);

    fakes.appLock.authenticationResult = 'succeeded';
    await pressControl('Unlock');

    expect(countCheckInForms()).toBe(1);
  });
});

describe('entitlement', () => {
  test('is read from the store at launch', async () => {
    const { selectRows } = await renderApp({
      async scenario(context) {
        await seedOnboardedUser(context);
        context.fakes.billing.status = 'active';
      },
    });

    expect(selectRows('SELECT status FROM entitlement')).toEqual([{ status: 'active' }]);
  });

  test('is read from the store on foreground', async () => {
    const { fakes, suspendApp, selectRows } = await renderApp({ scenario: 'subscribed' });
    fakes.billing.status = 'expired';

    await suspendApp();

    expect(selectRows('SELECT status FROM entitlement')).toEqual([{ status: 'expired' }]);
  });

  test('returns to a subscriber after Delete all data, without the trial offer', async () => {
    await renderApp({ scenario: 'subscribed' });
    await pressControl('Settings', 'tab');
    await pressControl('Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete everything');

    await openDisclaimerCard();
    await pressControl(/^I understand/, 'checkbox');
    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });
});
