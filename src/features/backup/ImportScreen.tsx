import type { ReactNode } from 'react';
import { previewImport } from '@/state/backup/importBackup';
import { useAction } from '@/state/useAction';
import { ImportFileStep } from './ImportFileStep';
import { ImportPreviewStep } from './ImportPreviewStep';

export function ImportScreen(): ReactNode {
  const { data: preview, error, isPending, mutate: chooseFile } = useAction(previewImport);

  return preview ? (
    <ImportPreviewStep preview={preview} onChooseFile={chooseFile} />
  ) : (
    <ImportFileStep error={error} isBusy={isPending} onChooseFile={chooseFile} />
  );
}
