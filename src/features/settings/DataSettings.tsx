import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { getYear } from '@/domain/calendar';
import { convertTimestampToLocalDate } from '@/domain/localDate';
import { useStore } from '@/state/AppContext';
import { useDateFormat } from '@/state/dateFormat';
import { useDeviceSettings } from '@/state/deviceSettings';
import { RowGroup } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { SettingsLinkRow } from '@/ui/SettingsRow';
import { AppLockSetting } from './AppLockSetting';

export function DataSettings(): ReactNode {
  const navigation = useNavigation();
  const lastExportText = useLastExportText();

  return (
    <Section title="Your data stays on this phone">
      <RowGroup>
        <AppLockSetting />
        <SettingsLinkRow
          icon={FolderHeart}
          label="Your records"
          onPress={() => navigation.navigate('YourRecords')}
        />
        <SettingsLinkRow
          icon={Share}
          label="Export data"
          value={lastExportText}
          onPress={() => navigation.navigate('Export')}
        />
        <SettingsLinkRow
          icon={Download}
          label="Restore from a backup"
          onPress={() => navigation.navigate('Import')}
        />
        <SettingsLinkRow
          icon={Trash}
          label="Delete all data"
          isDestructive
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
    </Section>
  );
}

function useLastExportText(): string {
  const { lastExportStartedAt } = useDeviceSettings();
  const { currentLocalDate, timeZone } = useStore();
  const { formatDate } = useDateFormat();
  if (lastExportStartedAt === null) return 'Not yet';

  const exportDate = convertTimestampToLocalDate(lastExportStartedAt, timeZone);
  const isCurrentYear = getYear(exportDate) === getYear(currentLocalDate);
  return `Last: ${formatDate(exportDate, isCurrentYear ? 'shortMonthDay' : 'shortMonthDayYear')}`;
}
