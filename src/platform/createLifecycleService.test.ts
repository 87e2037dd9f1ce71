import { AppState } from 'react-native';
import { createLifecycleService } from './createLifecycleService';

test('reports only the active, inactive and background states', () => {
  const listener = jest.fn();
  createLifecycleService().addStateListener(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['unknown', 'inactive', 'background', 'extension', 'active'].forEach((state) => emitState(state));

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

test('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  createLifecycleService().addStateListener(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
