import { act, screen, userEvent } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/useDoubleTapGuard';

const SETTLE_ROUND_COUNT = 4;

/** Advances the fake timers, then lets the reads that each render starts complete. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Presses the control, then waits for longer than a double tap. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

/** Replaces the text of the field. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await advanceTime();
}
