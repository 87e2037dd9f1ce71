import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { CrisisLink } from '@/components/CrisisButton';
import { FreeToolRows } from '@/components/FreeToolRows';
import { TabHeader } from '@/components/TabHeader';
import { useAssessmentStatus } from '@/state/assessments/useAssessmentStatus';
import { useDateFormat } from '@/state/dateFormat';
import { useThoughtRecordCounts } from '@/state/thoughtRecords/thoughtRecordQueries';
import { Screen } from '@/ui/Screen';
import { ToolEntry } from './ToolEntry';
import { describeAssessmentStatus, describeThoughtRecordCounts } from './toolStatus';

export function ToolsScreen(): ReactNode {
  const navigation = useNavigation();
  const dateFormat = useDateFormat();
  const assessmentStatus = useAssessmentStatus();
  const recordCounts = useThoughtRecordCounts();
  const header = (
    <TabHeader title="Tools">
      <CrisisLink />
    </TabHeader>
  );

  if (!assessmentStatus || !recordCounts) return <Screen header={header} />;

  const assessmentRoute =
    assessmentStatus.draftState === 'recent' ? 'Assessment' : 'AssessmentIntro';

  return (
    <Screen header={header}>
      <ToolEntry
        scene={{ name: 'support', value: 3, bottomCrop: 16 }}
        title="Compassion fatigue"
        description="Name what you are going through."
        status={describeAssessmentStatus(assessmentStatus, dateFormat)}
        onPress={() => navigation.navigate(assessmentRoute)}
        link={{
          label: 'Past results',
          icon: ChartLine,
          onPress: () => navigation.navigate('AssessmentHistory'),
        }}
      />
      <ToolEntry
        scene={{ name: 'guilt', value: 2, bottomCrop: 70 }}
        title="Guilt thought records"
        description="Find a fairer way to talk to yourself."
        status={describeThoughtRecordCounts(recordCounts.completedCount, recordCounts.draftCount)}
        onPress={() => navigation.navigate('ThoughtRecordList')}
        link={{
          label: 'Start a new record',
          icon: PenLine,
          onPress: () => navigation.navigate('ThoughtRecordEditor'),
        }}
      />
      <FreeToolRows />
    </Screen>
  );
}
