import { useState, type ReactNode } from 'react';
import { FocusedHeading } from '@/components/FocusedHeading';
import { SaveError } from '@/components/SaveError';
import { ScreenHeader } from '@/components/ScreenHeader';
import { countRecordChanges } from '@/domain/backupMerge';
import { importBackup, type ImportPreview } from '@/state/backup/importBackup';
import { useOnboardingStage } from '@/state/onboarding';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ImportResultStep } from './ImportResultStep';
import { MergePlanSummary } from './MergePlanSummary';
import { PercentProgress } from './PercentProgress';
import { useTimestampFormat } from './useTimestampFormat';

interface ImportPreviewStepProps {
  preview: ImportPreview;
  onChooseFile: () => void;
}

export function ImportPreviewStep({
  preview: { backup, plan },
  onChooseFile,
}: ImportPreviewStepProps): ReactNode {
  const isOnboarded = useOnboardingStage() === 'complete';
  const exportDate = useTimestampFormat()(backup.exportedAt);
  const importAction = useAction(importBackup);
  const [progress, setProgress] = useState(0);
  const chooseFileButton = (
    <Button variant="text" label="Choose another file" onPress={onChooseFile} />
  );

  if (countRecordChanges(plan) === 0 && !plan.profile) {
    return (
      <ImportResultStep
        title="Nothing new to restore"
        description={`This phone already has everything in the backup from ${exportDate}.`}
        secondaryAction={chooseFileButton}
      />
    );
  }

  if (importAction.isSuccess) {
    return (
      <ImportResultStep
        title="Your records are back"
        description={
          isOnboarded
            ? 'Everything is in place, and you can pick up where you left off.'
            : 'They will be waiting for you after a few short welcome steps.'
        }
      />
    );
  }

  function startImport(): void {
    setProgress(0);
    importAction.mutate({ backup, onProgress: setProgress });
  }

  const footer = (
    <>
      <SaveError isVisible={importAction.isError} />
      {importAction.isPending && <PercentProgress label="Restoring" fraction={progress} />}
      <Button label="Restore" isBusy={importAction.isPending} onPress={startImport} />
      {!importAction.isPending && chooseFileButton}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Restore from a backup" />} footer={footer}>
      <FocusedHeading>Ready to restore</FocusedHeading>
      <Text color="textSecondary">{`This backup is from ${exportDate}.`}</Text>
      <MergePlanSummary plan={plan} />
    </Screen>
  );
}
