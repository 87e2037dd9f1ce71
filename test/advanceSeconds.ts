import { act } from '@testing-library/react-native';

/** Renders after each second, so that a timeout that an effect starts also elapses. */
export async function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}
