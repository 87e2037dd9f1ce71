import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppContext, type AppContext } from './AppContext';

/** Binds an action to the app's context and tracks its pending and error states. */
export function useAction<Result, Input = void>(
  action: (context: AppContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useAppContext();
  return useMutation({ mutationFn: (input: Input) => action(context, input) });
}
