import { seedReminder } from '../../../dev/scenarios/reminderScenarios';
import { startTestApp } from '../../../test/startTestApp';
import { updateProfile } from '../profile';
import { setReminderEnabled } from './reminderActions';
import { syncReminders } from './syncReminders';

async function startWithSchedule() {
  const app = await startTestApp('reminder-on');
  await syncReminders(app.context);
  return { ...app, notifications: app.fakes.notifications };
}

test('leaves one reminder a day and none in the past after 20 concurrent calls', async () => {
  const { context, fakes } = await startTestApp('reminder-on');
  fakes.clock.setNow(fakes.clock.getNow().set({ hour: 21 }));

  await Promise.all(Array.from({ length: 20 }, () => syncReminders(context)));

  const ids = fakes.notifications.scheduled.map(({ id }) => id);
  expect(ids).toHaveLength(30);
  expect(new Set(ids).size).toBe(30);
  expect(ids[0]).toBe('reminder-2027-01-15');
});

test('uses the same text for every user', async () => {
  const { notifications } = await startWithSchedule();
  const other = await startTestApp((context) =>
    seedReminder(context, { firstName: 'Omar', recipientType: 'child' }),
  );

  await syncReminders(other.context);

  expect(other.fakes.notifications.scheduled).toEqual(notifications.scheduled);
});

test.each([{ reminderEnabled: false }, { hasCaringEnded: true }])(
  'cancels the schedule after the profile change %j',
  async (changes) => {
    const { context, notifications } = await startWithSchedule();
    await updateProfile(context, changes);

    await syncReminders(context);

    expect(notifications.scheduled).toEqual([]);
  },
);

test('keeps the schedule when the database cannot be read', async () => {
  const { context, fakes, notifications } = await startWithSchedule();
  fakes.databaseFile.shouldFail = () => true;

  await expect(syncReminders(context)).rejects.toThrow();

  expect(notifications.scheduled).toHaveLength(30);
});

test('completes the schedule on the call after a failed one', async () => {
  const { context, notifications } = await startWithSchedule();
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('failed'));
  await expect(syncReminders(context)).rejects.toThrow('failed');

  await syncReminders(context);

  expect(notifications.scheduled).toHaveLength(30);
});

test.each([
  ['first-day', 1],
  ['checked-in', 0],
])('in scenario %s leaves %i delivered reminders', async (scenario, expectedCount) => {
  const { context, fakes } = await startTestApp(scenario);
  await setReminderEnabled(context, true);
  fakes.notifications.deliveredCount = 1;

  await syncReminders(context);

  expect(fakes.notifications.deliveredCount).toBe(expectedCount);
});

test('never shows the permission prompt', async () => {
  const { context, notifications } = await startWithSchedule();
  notifications.permission = 'requestable';

  await syncReminders(context);

  expect(notifications.permission).toBe('requestable');
});
