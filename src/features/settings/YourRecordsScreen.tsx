import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ToolRow } from '@/components/ToolRow';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';

export function YourRecordsScreen(): ReactNode {
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader />}>
      <Heading>Your records</Heading>
      <Text color="textSecondary">
        What you wrote is always yours to read, with or without a subscription.
      </Text>
      <RowGroup>
        <ListRow
          icon={CalendarDays}
          tone="energy"
          title="Check-ins"
          description="Each day's answers and note"
          onPress={() => navigation.navigate('History')}
        />
        <ListRow
          icon={PenLine}
          tone="guilt"
          title="Thought records"
          description="Finished ones and drafts"
          onPress={() => navigation.navigate('ThoughtRecordList')}
        />
        <ListRow
          icon={ClipboardList}
          tone="support"
          title="Assessments"
          description="Your scores over time"
          onPress={() => navigation.navigate('AssessmentHistory')}
        />
        <ToolRow
          tool="report"
          title="Summary for a doctor"
          description="One page to print or share"
        />
      </RowGroup>
    </Screen>
  );
}
