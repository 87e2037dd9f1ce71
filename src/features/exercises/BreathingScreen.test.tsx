import { screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { advanceSeconds } from '../../../test/advanceSeconds';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(() => Promise.resolve()),
  selectionAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const playHaptic = Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync;

beforeEach(() => {
  jest.clearAllMocks();
  useReducedMotion.mockReturnValue(false);
});

async function openBreathing(scenario = 'first-day') {
  const app = await renderApp({ scenario });
  await pressControl('Breathe');
  return app;
}

function getMoonStyle() {
  const { props } = screen.getAllByTestId('moon-disc', { includeHiddenElements: true }).at(-1);
  const { opacity, transform } = StyleSheet.flatten(props.style);
  return { opacity, scale: transform[0].scale };
}

test('starts without a further press', async () => {
  await openBreathing();

  await advanceSeconds(3);

  expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
});

test('announces each phase to a screen reader', async () => {
  await openBreathing();

  await advanceSeconds(8);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Get comfortable',
    'Breathe in',
    'Breathe out',
  ]);
});

test('plays one haptic per phase', async () => {
  await openBreathing();

  await advanceSeconds(8);

  expect(playHaptic).toHaveBeenCalledTimes(3);
});

test('keeps the screen awake until the session finishes', async () => {
  const { fakes } = await openBreathing();
  await advanceSeconds(60);
  expect(fakes.system.wakeLockCount).toBe(1);

  await advanceSeconds(15);

  expect(fakes.system.wakeLockCount).toBe(0);
});

test('choosing a longer duration keeps the completed breaths', async () => {
  await openBreathing();
  await advanceSeconds(16);

  await pressControl('3 min', 'radio');

  expect(screen.getByRole('progressbar', { name: 'Breath 2 of 18' })).toBeOnTheScreen();
});

test.each([
  ['on exit', () => pressControl("That's enough for now")],
  [
    'in the background',
    ({ runAndSettle, fakes }) => runAndSettle(() => fakes.lifecycle.emitState('background')),
  ],
])('stops haptics, announcements and the wake lock %s', async (_description, interruptSession) => {
  const app = await openBreathing();
  await advanceSeconds(4);

  await interruptSession(app);
  jest.clearAllMocks();
  await advanceSeconds(12);

  expect(playHaptic).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  expect(app.fakes.system.wakeLockCount).toBe(0);
});

test('Continue resumes a session that was in the background', async () => {
  const { suspendApp } = await openBreathing();
  await suspendApp();

  await pressControl('Continue');
  await advanceSeconds(3);

  expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
});

test('the moon grows during an inhale', async () => {
  await openBreathing();
  const initialStyle = getMoonStyle();

  await advanceSeconds(3);

  expect(getMoonStyle().scale).toBeGreaterThan(initialStyle.scale);
});

test('with reduced motion the moon brightens at a constant size', async () => {
  useReducedMotion.mockReturnValue(true);
  await openBreathing();
  const initialStyle = getMoonStyle();

  await advanceSeconds(3);

  expect(getMoonStyle().scale).toBe(initialStyle.scale);
  expect(getMoonStyle().opacity).toBeGreaterThan(initialStyle.opacity);
});

test('the finish has its own wording after caring has ended', async () => {
  await openBreathing('support-caring-ended');

  await advanceSeconds(75);

  expect(screen.getByText('Whatever you feel now, there is no hurry.')).toBeOnTheScreen();
});
