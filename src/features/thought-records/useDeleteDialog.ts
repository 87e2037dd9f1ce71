import { useConfirmDialog } from '@/components/ConfirmDialog';

/** Returns a function that asks for confirmation, then calls `deleteRecord`. */
export function useDeleteDialog(
  noun: 'record' | 'draft',
  deleteRecord: () => Promise<void>,
): () => void {
  const showConfirmDialog = useConfirmDialog();

  return () =>
    showConfirmDialog({
      title: `Delete this ${noun}?`,
      message: 'Everything you wrote in it will be gone for good.',
      confirmLabel: 'Delete',
      onConfirm: deleteRecord,
    });
}
