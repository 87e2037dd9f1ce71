import FileSearch from 'lucide-react-native/icons/file-search';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { BACKUP_FORMAT } from '@/domain/backup';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { formatPreviewError } from './backupText';
import { PercentProgress } from './PercentProgress';

interface ImportFileStepProps {
  /** Why the last file was rejected. */
  error: Error | null;
  isBusy: boolean;
  /** The validated fraction of the file. Null while the picker is open. */
  progress: number | null;
  onChooseFile: () => void;
}

export function ImportFileStep({
  error,
  isBusy,
  progress,
  onChooseFile,
}: ImportFileStepProps): ReactNode {
  return (
    <Screen
      contentKey={error ? 'error' : 'introduction'}
      header={<ScreenHeader title="Restore from a backup" />}
      footer={
        <>
          {isBusy && progress !== null && (
            <PercentProgress label="Checking the file" fraction={progress} />
          )}
          <Button
            label={error ? 'Choose another file' : 'Choose a file'}
            icon={FolderOpen}
            isBusy={isBusy}
            onPress={onChooseFile}
          />
        </>
      }
    >
      <Heading>{error ? "That file didn't work" : 'Bring your records back'}</Heading>
      {error && <Notice kind="error" message={formatPreviewError(error)} />}
      <Text color="textSecondary">
        {error
          ? 'Nothing on this phone has changed.'
          : 'Use a file that you exported from this app, on this phone or another.'}
      </Text>
      <RowGroup>
        <ListRow
          icon={FileSearch}
          tone="primary"
          title="Find the file"
          description={`Unless you renamed it, its name starts with "${BACKUP_FORMAT}".`}
        />
        {!error && (
          <ListRow
            icon={ListChecks}
            tone="support"
            title="See what it adds"
            description="Nothing changes until you confirm."
          />
        )}
        {!error && (
          <ListRow
            icon={Layers}
            tone="energy"
            title="Keep what is here"
            description="The backup joins the records already on this phone."
          />
        )}
      </RowGroup>
    </Screen>
  );
}
