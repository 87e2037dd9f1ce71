import { useNavigation } from '@react-navigation/native';
import { useConfirmDialog } from '@/components/ConfirmDialog';

/** Returns a function that asks for confirmation, calls `deleteRecord` and leaves the screen. */
export function useDeleteDialog(
  noun: 'record' | 'draft',
  deleteRecord: () => Promise<void>,
): () => void {
  const navigation = useNavigation();
  const showConfirmDialog = useConfirmDialog();

  return () =>
    showConfirmDialog({
      title: `Delete this ${noun}?`,
      message: "Everything you wrote in it will be removed from this phone. This can't be undone.",
      confirmLabel: 'Delete',
      onConfirm: () => deleteRecord().then(navigation.goBack),
    });
}
