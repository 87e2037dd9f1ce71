import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { exportBackup } from '@/state/backup/exportBackup';
import { useRecordCounts } from '@/state/backup/recordCounts';
import { useDeviceSettings } from '@/state/deviceSettings';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Caption, Heading, Text } from '@/ui/Text';
import { formatStoredData } from './backupText';
import { PercentProgress } from './PercentProgress';
import { useTimestampFormat } from './useTimestampFormat';

export function ExportScreen(): ReactNode {
  const counts = useRecordCounts();
  const { lastExportStartedAt } = useDeviceSettings();
  const formatTimestamp = useTimestampFormat();
  const exportAction = useAction(exportBackup);
  const [progress, setProgress] = useState(0);
  const header = <ScreenHeader title="Export data" />;
  if (!counts) return <Screen header={header} />;

  function startExport(): void {
    setProgress(0);
    exportAction.mutate({ onProgress: setProgress });
  }

  const footer = (
    <>
      {exportAction.isPending && <PercentProgress label="Preparing the file" fraction={progress} />}
      {exportAction.isError && (
        <Notice
          kind="error"
          message="Couldn't export. Check that this phone has free storage, then try again."
        />
      )}
      {exportAction.isSuccess && (
        <Notice
          kind="info"
          message="If you saved or sent the file, check that it arrived. The app can't see where it went."
        />
      )}
      <Button
        label="Export file"
        icon={Share}
        isBusy={exportAction.isPending}
        onPress={startExport}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Heading>Keep your own copy</Heading>
      <Text color="textSecondary">Your records are only on this phone.</Text>
      <RowGroup>
        <ListRow
          icon={Eye}
          tone="energy"
          title="Anyone with the file can read it"
          description="It has no password. Avoid a shared email account or folder."
        />
        <ListRow
          icon={FileText}
          tone="primary"
          title="Everything in one file"
          description={`It holds ${formatStoredData(counts)}.`}
        />
        <ListRow
          icon={Smartphone}
          tone="support"
          title="Save it somewhere else"
          description="If this phone is lost or replaced, the file brings your records back."
        />
      </RowGroup>
      <Caption align="center">
        {lastExportStartedAt
          ? `Last export started ${formatTimestamp(lastExportStartedAt)}`
          : 'No export from this phone yet'}
      </Caption>
    </Screen>
  );
}
