import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';
import { createNotificationService } from './createNotificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REMINDER = {
  id: 'reminder-2027-03-14',
  title: 'Title',
  body: 'Body',
  deliverAt: DateTime.fromISO('2027-03-14T20:00', { zone: 'America/Los_Angeles' }),
};

let notifications;

function buildResponse(identifier) {
  return { notification: { date: 1000, request: { identifier } } };
}

function emitResponse(response) {
  addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  getLastNotificationResponse.mockReturnValue(null);
  setNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.DEFAULT });
  notifications = createNotificationService();
});

describe('permission', () => {
  test.each([
    ['granted', 'an allowed prompt', 'granted', true, true],
    ['requestable', 'iOS before the prompt', 'undetermined', false, true],
    ['requestable', 'Android 13 before the prompt', 'denied', false, true],
    ['blocked', 'a refused prompt', 'denied', false, false],
    ['blocked', 'Android 13 with the system switch off', 'denied', true, true],
  ])('is %s for %s', async (expectedPermission, _name, status, granted, canAskAgain) => {
    getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

    expect(await notifications.getPermission()).toBe(expectedPermission);
  });

  test('is blocked when the user turned off the Android channel', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    getPermissionsAsync.mockResolvedValue(GRANTED);
    setNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.NONE });

    expect(await notifications.getPermission()).toBe('blocked');
  });

  test('is requested after the Android channel is created', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    requestPermissionsAsync.mockResolvedValue(GRANTED);

    await notifications.requestPermission();

    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

test.each([
  ['ios', { type: 'calendar', year: 2027, month: 3, day: 14, hour: 20, minute: 0 }],
  ['android', { type: 'date', date: Date.parse('2027-03-15T03:00:00Z'), channelId: 'reminders' }],
])('schedules on %s with the trigger %j', async (platform, trigger) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifications.scheduleNotification(REMINDER);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: REMINDER.id,
    content: { title: 'Title', body: 'Body', sound: true },
    trigger,
  });
});

describe('addTapListener', () => {
  test('reports the tap that launched the app', () => {
    const listener = jest.fn();
    getLastNotificationResponse.mockReturnValue(buildResponse('first'));

    notifications.addTapListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a launch tap once when it is also emitted', () => {
    const listener = jest.fn();
    getLastNotificationResponse.mockReturnValue(buildResponse('first'));
    notifications.addTapListener(listener);

    emitResponse(buildResponse('first'));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a tap on each of two notifications', () => {
    const listener = jest.fn();
    notifications.addTapListener(listener);

    emitResponse(buildResponse('first'));
    emitResponse(buildResponse('second'));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('clears the stored response after a tap', () => {
    notifications.addTapListener(jest.fn());

    emitResponse(buildResponse('first'));

    expect(clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
