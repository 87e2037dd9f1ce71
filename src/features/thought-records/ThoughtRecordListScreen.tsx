import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getGuiltTypeSummary, GUILT_TYPE_NAMES } from '@/content/guiltTypes';
import { GUILT_TYPES, type GuiltType } from '@/domain/thoughtRecord';
import { useProfile } from '@/state/profile';
import {
  useThoughtRecordCounts,
  useThoughtRecordList,
} from '@/state/thoughtRecords/thoughtRecordQueries';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { ListScreen } from '@/ui/ListScreen';
import { Screen } from '@/ui/Screen';
import { ThoughtRecordRow } from './ThoughtRecordRow';

export function ThoughtRecordListScreen(): ReactNode {
  const navigation = useNavigation();
  const { hasCaringEnded } = useProfile();
  const [selectedType, setSelectedType] = useState<GuiltType | null>(null);
  const { items: records, isPlaceholder, loadNextPage } = useThoughtRecordList(selectedType);
  const counts = useThoughtRecordCounts();
  const header = <ScreenHeader title="Thought records" />;

  if (!records || !counts) return <Screen header={header} />;

  const newRecordButton = (
    <Button
      label="New record"
      icon={Plus}
      onPress={() => navigation.navigate('ThoughtRecordEditor')}
    />
  );

  if (counts.completedCount + counts.draftCount === 0) {
    return (
      <Screen header={header} footer={newRecordButton}>
        <EmptyState
          scene="guilt"
          title="No records yet"
          description="Take one guilty thought and look for a fairer way to say it. Each step has an example, and you can stop at any point."
        />
      </Screen>
    );
  }

  return (
    <ListScreen
      header={header}
      footer={newRecordButton}
      data={records}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThoughtRecordRow record={item} />}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <ChipGroup role="radiogroup" label="Filter by guilt type">
          {[null, ...GUILT_TYPES].map((guiltType) => (
            <Chip
              key={guiltType ?? 'all'}
              role="radio"
              label={guiltType ? GUILT_TYPE_NAMES[guiltType] : 'All'}
              tone="guilt"
              isSelected={guiltType === selectedType}
              onPress={() => setSelectedType(guiltType)}
            />
          ))}
        </ChipGroup>
      }
      ListEmptyComponent={
        selectedType && !isPlaceholder ? (
          <EmptyState
            scene="guilt"
            title={`No ${GUILT_TYPE_NAMES[selectedType]} records`}
            description={getGuiltTypeSummary(selectedType, hasCaringEnded).note}
          >
            <Button variant="text" label="Show all records" onPress={() => setSelectedType(null)} />
          </EmptyState>
        ) : null
      }
    />
  );
}
