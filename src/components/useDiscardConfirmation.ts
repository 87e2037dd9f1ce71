import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDialog } from './ConfirmDialog';

/** While `hasChanges`, any exit from the screen asks first. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const navigation = useNavigation();
  const showConfirmDialog = useConfirmDialog();

  usePreventRemove(hasChanges, ({ data }) => {
    showConfirmDialog({
      title: 'Leave this screen?',
      message: "The changes you made won't be kept.",
      confirmLabel: 'Discard changes',
      onConfirm: async () => navigation.dispatch(data.action),
    });
  });
}
