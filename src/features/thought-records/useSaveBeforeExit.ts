import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

/**
 * Delays the screen's removal until `saveChanges` succeeds. After it fails the screen stays, and
 * the result is a function that completes the removal without saving. Otherwise it is null.
 */
export function useSaveBeforeExit(
  hasUnsavedChanges: boolean,
  saveChanges: () => Promise<boolean>,
): (() => void) | null {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function resumeAction(action: NavigationAction): void {
    const { key, routes } = navigation.getState() ?? {};
    // A second exit during the same write resumes after the first has removed the route.
    if (!routes?.some((candidate) => candidate.key === route.key)) return;
    // Crisis may have opened meanwhile. With `source` and `target`, the action removes this route
    // instead of the top one.
    navigation.dispatch({ ...action, source: route.key, target: key });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (await saveChanges()) resumeAction(action);
    else setBlockedAction(action);
  });

  if (blockedAction && !hasUnsavedChanges) setBlockedAction(null);
  return blockedAction && (() => resumeAction(blockedAction));
}
