import { subscribe } from 'valtio';
import { selectDeviceSettings } from '@/database/deviceSettingsRepository';
import { startTestApp } from '../../../test/startTestApp';
import { createAppLockController } from './createAppLockController';

async function startController(scenario = 'app-lock') {
  const { context, fakes } = await startTestApp(scenario);
  const controller = createAppLockController(context);

  return {
    fakes,
    controller,
    store: context.store,
    readIsEnabled: async () => (await selectDeviceSettings(context.database)).isAppLockEnabled,
    /** Emits `lifecycleState`, then moves the clock by `seconds`. */
    stayInState(lifecycleState, seconds = 0) {
      controller.handleLifecycleState(lifecycleState);
      fakes.clock.setNow(fakes.clock.getNow().plus({ seconds }));
    },
    /** Keeps the next prompt open until the returned function is called with its result. */
    deferPromptResult() {
      const { promise, resolve } = createDeferred();
      fakes.appLock.authenticateUser = () => promise;
      return resolve;
    },
  };
}

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

async function startUnlockedController() {
  const app = await startController();
  await app.controller.unlockApp();
  return app;
}

test.each([
  ['succeeded', false],
  ['failed', true],
  ['unavailable', true],
])('after the unlock result %s, isLocked is %s', async (result, expected) => {
  const { fakes, controller, store } = await startController();
  fakes.appLock.authenticationResult = result;

  await controller.unlockApp();

  expect(store.isLocked).toBe(expected);
});

test.each([
  ['background', 59, false],
  ['background', 60, true],
  ['background', -3600, true],
  ['inactive', 3600, false],
])('after %s for %i s, isLocked is %s', async (lifecycleState, seconds, expected) => {
  const { stayInState, store } = await startUnlockedController();

  stayInState(lifecycleState, seconds);
  stayInState('active');

  expect(store.isLocked).toBe(expected);
});

test('a repeated background event does not restart the timeout', async () => {
  const { stayInState, store } = await startUnlockedController();

  stayInState('background', 40);
  stayInState('inactive');
  stayInState('background', 40);
  stayInState('active');

  expect(store.isLocked).toBe(true);
});

test('the timeout does not lock while the lock is disabled', async () => {
  const { stayInState, store } = await startController('first-day');

  stayInState('background', 3600);
  stayInState('active');

  expect(store.isLocked).toBe(false);
});

test('isLocked is set before isSuspended is cleared', async () => {
  const { controller, stayInState, store } = await startUnlockedController();
  stayInState('background', 60);
  const lockStates = [];
  subscribe(controller.state, () => lockStates.push(store.isLocked), true);

  stayInState('active');

  expect(lockStates).toEqual([true]);
});

test('a slow prompt that succeeds before the active event does not relock', async () => {
  const { controller, stayInState, deferPromptResult, store } = await startController();
  const resolvePrompt = deferPromptResult();
  const unlock = controller.unlockApp();
  stayInState('background', 90);

  resolvePrompt('succeeded');
  await unlock;
  stayInState('active');

  expect(store.isLocked).toBe(false);
});

test('the active event does not lock while a prompt is open', async () => {
  const { controller, stayInState, deferPromptResult, store } = await startUnlockedController();
  deferPromptResult();
  controller.disableAppLock();
  stayInState('background', 90);

  stayInState('active');

  expect([store.isLocked, controller.state.isSuspended]).toEqual([false, true]);
});

test('a prompt that fails after the timeout does not bypass it', async () => {
  const { controller, stayInState, deferPromptResult, store } = await startUnlockedController();
  const resolvePrompt = deferPromptResult();
  const disable = controller.disableAppLock();
  stayInState('background', 3600);
  stayInState('active');

  resolvePrompt('failed');
  await disable;

  expect(store.isLocked).toBe(true);
});

test.each([
  ['enableAppLock', 'succeeded', true, 'first-day'],
  ['enableAppLock', 'failed', false, 'first-day'],
  ['enableAppLock', 'unavailable', false, 'first-day'],
  ['disableAppLock', 'succeeded', false, 'app-lock'],
  ['disableAppLock', 'failed', true, 'app-lock'],
  ['disableAppLock', 'unavailable', false, 'app-lock'],
])('after %s with the result %s, the setting is %s', async (method, result, expected, scenario) => {
  const { fakes, controller, readIsEnabled } = await startController(scenario);
  fakes.appLock.authenticationResult = result;

  await controller[method]();

  expect(await readIsEnabled()).toBe(expected);
});

test('a failed write does not keep a device without a passcode locked', async () => {
  const { fakes, controller, store } = await startController('passcode-removed');
  fakes.databaseFile.setWritesFailing(true);

  await expect(controller.disableAppLock()).rejects.toThrow();

  expect(store.isLocked).toBe(false);
});
