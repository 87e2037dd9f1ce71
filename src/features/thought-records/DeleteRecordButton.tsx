import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useConfirmDialog } from '@/components/ConfirmDialog';
import { Button } from '@/ui/Button';

interface DeleteRecordButtonProps {
  noun: 'record' | 'draft';
  onDelete: () => Promise<void>;
}

/** Asks, deletes, and leaves the screen. */
export function DeleteRecordButton({ noun, onDelete }: DeleteRecordButtonProps): ReactNode {
  const navigation = useNavigation();
  const showConfirmDialog = useConfirmDialog();

  function confirmDeletion(): void {
    showConfirmDialog({
      title: `Delete this ${noun}?`,
      message: "Everything you wrote in it will be removed from this phone. This can't be undone.",
      confirmLabel: 'Delete',
      onConfirm: () => onDelete().then(navigation.goBack),
    });
  }

  return <Button variant="dangerText" label={`Delete ${noun}`} onPress={confirmDeletion} />;
}
