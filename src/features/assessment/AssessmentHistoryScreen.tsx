import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { RETAKE_SUGGESTION } from '@/content/assessmentStatus';
import { useAssessmentHistory } from '@/state/assessments/assessmentQueries';
import { useAssessmentStatus } from '@/state/assessments/useAssessmentStatus';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { ListScreen } from '@/ui/ListScreen';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { HistoryChart } from './HistoryChart';
import { HistoryRow } from './HistoryRow';

export function AssessmentHistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const { items: results, loadNextPage } = useAssessmentHistory();
  const status = useAssessmentStatus();
  const header = <ScreenHeader title="Past results" />;

  if (!results || !status) return <Screen header={header} />;

  function openIntro(): void {
    navigation.navigate('AssessmentIntro');
  }

  if (results.length === 0) {
    const label = status.resumableDraft ? 'Continue the assessment' : 'Take the assessment';
    return (
      <Screen header={header} footer={<Button label={label} onPress={openIntro} />}>
        <EmptyState
          scene="support"
          title="No results yet"
          description="Each assessment you finish is kept here, so you can see what changes."
        />
      </Screen>
    );
  }

  return (
    <ListScreen
      header={header}
      data={results}
      keyExtractor={({ assessment }) => assessment.id}
      renderItem={({ item }) => <HistoryRow result={item} />}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column>
          {status.shouldSuggestRetake && (
            <Card tone="support">
              <Text>{RETAKE_SUGGESTION}</Text>
              <Button label="Start a new one" onPress={openIntro} />
            </Card>
          )}
          <HistoryChart results={results} />
        </Column>
      }
    />
  );
}
