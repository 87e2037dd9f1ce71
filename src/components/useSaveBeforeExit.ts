import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useConfirmDialog } from './ConfirmDialog';

/**
 * While `hasUnsavedChanges`, any exit from the screen waits for `saveChanges`. When that resolves
 * to false, the exit needs a confirmation.
 */
export function useSaveBeforeExit(
  hasUnsavedChanges: boolean,
  saveChanges: () => Promise<boolean>,
): void {
  const navigation = useNavigation();
  const route = useRoute();
  const showConfirmDialog = useConfirmDialog();

  function resumeAction(action: NavigationAction): void {
    const { key, routes } = navigation.getState() ?? {};
    // A second exit during the same write resumes after the first has removed the route.
    if (!routes?.some((candidate) => candidate.key === route.key)) return;
    // Crisis may have opened meanwhile. With `source` and `target`, the action removes this route
    // instead of the top one.
    navigation.dispatch({ ...action, source: route.key, target: key });
  }

  function confirmExit(action: NavigationAction): void {
    showConfirmDialog({
      title: 'Leave without saving?',
      message:
        "Your latest answers couldn't be saved and may be lost. Freeing some space on this phone can help.",
      confirmLabel: 'Leave anyway',
      onConfirm: async () => resumeAction(action),
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (await saveChanges()) return resumeAction(action);
    if (navigation.isFocused()) return confirmExit(action);
    // The dialog would cover Crisis, so it waits until this screen has the focus again.
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      confirmExit(action);
    });
  });
}
