import { useState, type ReactNode } from 'react';
import { previewImport } from '@/state/backup/importBackup';
import { useAction } from '@/state/useAction';
import { ImportFileStep } from './ImportFileStep';
import { ImportPreviewStep } from './ImportPreviewStep';

export function ImportScreen(): ReactNode {
  const { data: preview, error, isPending, mutate } = useAction(previewImport);
  const [progress, setProgress] = useState<number | null>(null);

  function chooseFile(): void {
    setProgress(null);
    mutate({ onProgress: setProgress });
  }

  return preview ? (
    <ImportPreviewStep preview={preview} onChooseFile={chooseFile} />
  ) : (
    <ImportFileStep
      error={error}
      isBusy={isPending}
      progress={progress}
      onChooseFile={chooseFile}
    />
  );
}
