import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '@/App';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { FakeTimePicker } from '../dev/fakes/FakeTimePicker';
import { applyScenario } from '../dev/scenarios/applyScenario';
import type { Scenario } from '../dev/scenarios/seed';
import {
  createTestDatabaseFile,
  sqlJsPromise,
  type TestDatabaseFile,
} from './createTestDatabaseFile';
import { advanceTime } from './userActions';

interface RenderAppOptions {
  /** A name from `dev/scenarios`, or a function that seeds the database and configures the fakes. */
  scenario?: string | Scenario;
  /** An existing file to open instead of a scenario. */
  databaseFile?: TestDatabaseFile;
}

/** Starts the whole app on real SQLite, with fake services, and waits for its first screen. */
export async function renderApp({
  scenario,
  databaseFile = createTestDatabaseFile(),
}: RenderAppOptions = {}) {
  // WebAssembly compiles in real time, which advancing the fake timers does not wait for.
  await sqlJsPromise;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const fakes = { ...createFakeServices(databaseFile), TimePicker: FakeTimePicker };
  if (scenario) await applyScenario(scenario, fakes);
  // The navigator listens to BackHandler itself. Routing it to the fake keeps one listener order.
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => ({
    remove: fakes.input.addBackListener(listener),
  }));

  async function launchApp() {
    await render(<App services={fakes} />);
    await advanceTime();
  }

  async function runAndSettle(action: () => unknown) {
    await act(async () => void action());
    await advanceTime();
  }

  await launchApp();

  return {
    fakes,
    databaseFile,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    selectRows: databaseFile.selectRows,
    /** Runs an event from outside the app, such as a call on a fake, and waits for its effects. */
    runAndSettle,
    pressAndroidBack: () => runAndSettle(fakes.input.pressBack),
    /** Moves the clock while the app is in the foreground. */
    setTime: (now) =>
      runAndSettle(() => {
        fakes.clock.setNow(now);
        fakes.clock.emitMinute();
      }),
    /** Goes to the background, moves the clock by the luxon `duration`, and returns. */
    async suspendApp(duration = {}) {
      await runAndSettle(() => fakes.lifecycle.emitState('background'));
      fakes.clock.setNow(fakes.clock.getNow().plus(duration));
      await runAndSettle(() => fakes.lifecycle.emitState('active'));
    },
    /** Terminates the app and launches it again. As on a phone, nothing is saved during termination. */
    async restartApp() {
      databaseFile.closeFile();
      await screen.unmount();
      await advanceTime();
      await launchApp();
    },
  };
}
