import { screen } from '@testing-library/react-native';
import { upsertDeviceSettings } from '@/database/deviceSettingsRepository';
import { DEFAULT_DEVICE_SETTINGS } from '@/domain/deviceSettings';
import { seedReminder } from '../../../dev/scenarios/reminderScenarios';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

const PERMISSION_NOTICE = 'Notifications are off in system settings';
const PICKER_LABEL = 'Time as HH:mm';

async function openSettings(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('Settings', 'tab');
  return { ...app, notifications: app.fakes.notifications };
}

test('schedules 20:00 after the user enables the reminder and allows notifications', async () => {
  const { notifications } = await openSettings('first-day');

  await pressControl('Daily reminder', 'switch');

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  expect(notifications.scheduled[0].deliverAt.toISO()).toBe('2027-01-14T20:00:00.000-05:00');
});

test('reschedules at the picked time', async () => {
  const { notifications } = await openSettings('reminder-on');

  await pressControl('Time');
  await fillField(PICKER_LABEL, '07:15');

  expect(screen.getByText(/7:15\sAM/)).toBeOnTheScreen();
  expect(notifications.scheduled[0].deliverAt.toISO()).toBe('2027-01-15T07:15:00.000-05:00');
});

test('unmounts the time picker when the app locks', async () => {
  const { fakes, suspendApp } = await openSettings(async (context) => {
    await seedReminder(context);
    await upsertDeviceSettings(context.database, {
      ...DEFAULT_DEVICE_SETTINGS,
      isAppLockEnabled: true,
    });
  });
  await pressControl('Time');
  expect(screen.getByLabelText(PICKER_LABEL)).toBeOnTheScreen();
  fakes.appLock.authenticationResult = 'failed';

  await suspendApp({ minutes: 2 });

  expect(screen.queryByLabelText(PICKER_LABEL, { includeHiddenElements: true })).toBeNull();
});

test('shows a revoked permission on the next foreground', async () => {
  const { notifications, suspendApp } = await openSettings('reminder-on');
  notifications.permission = 'blocked';

  await suspendApp();

  expect(screen.getByText(PERMISSION_NOTICE)).toBeOnTheScreen();
  expect(notifications.scheduled).toEqual([]);
});

test('starts the reminders once the permission is granted in system settings', async () => {
  const { fakes, notifications, suspendApp } = await openSettings('reminder-denied');
  await pressControl('Daily reminder', 'switch');
  await pressControl('Open system settings');
  expect(fakes.system.settingsOpenCount).toBe(1);
  notifications.permission = 'granted';

  await suspendApp();

  expect(screen.queryByText(PERMISSION_NOTICE)).not.toBeOnTheScreen();
  expect(notifications.scheduled).toHaveLength(30);
});

test('offers the prompt again while the system still allows one', async () => {
  const { notifications } = await openSettings(async (context) => {
    await seedReminder(context);
    context.fakes.notifications.permission = 'requestable';
  });

  await pressControl('Allow notifications');

  expect(screen.queryByText(PERMISSION_NOTICE)).not.toBeOnTheScreen();
  expect(notifications.scheduled).toHaveLength(30);
});

test('keeps the switch off and shows an error after a failed write', async () => {
  await openSettings('write-failure');

  await pressControl('Daily reminder', 'switch');

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});

test('replaces the switch with an explanation when caring has ended', async () => {
  await openSettings('reminder-caring-ended');

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Daily reminder' })).not.toBeOnTheScreen();
});

test('resumes the reminders when "Caring has ended" is undone', async () => {
  const { notifications } = await openSettings('reminder-caring-ended');
  expect(notifications.scheduled).toEqual([]);

  await pressControl('Profile');
  await pressControl('Caring has ended', 'switch');

  expect(notifications.scheduled).toHaveLength(30);
});
