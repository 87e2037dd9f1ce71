import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useConfirmDialog } from '@/components/ConfirmDialog';
import { CrisisLink } from '@/components/CrisisButton';
import { FocusedHeading } from '@/components/FocusedHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getAssessmentHeadline, PATTERN_SUMMARIES } from '@/content/assessmentResult';
import { INSTRUMENT } from '@/content/instrument';
import { MAX_SUBSCALE_SCORE, MIN_SUBSCALE_SCORE, SUBSCALES } from '@/domain/assessment';
import { getFatiguePattern } from '@/domain/assessmentFindings';
import { deleteAssessment } from '@/state/assessments/assessmentActions';
import { useAssessmentResult } from '@/state/assessments/assessmentQueries';
import { useDateFormat } from '@/state/dateFormat';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Caption, Text } from '@/ui/Text';
import { SubscaleCard } from './SubscaleCard';

const OTHER_INSTRUMENT_NOTE =
  'You took this with different wording, so it is not compared with results from the current wording.';

export function AssessmentResultScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const showConfirmDialog = useConfirmDialog();
  const deletion = useAction(deleteAssessment);
  const result = useAssessmentResult(id);
  const header = <ScreenHeader trailing={<CrisisLink />} />;

  if (!result) return <Screen header={header} />;

  const { assessment } = result;
  const dateText = formatDate(assessment.completedLocalDate, 'monthDayYear');
  const hasCurrentInstrument = assessment.instrumentId === INSTRUMENT.instrumentId;

  function confirmDeletion(): void {
    showConfirmDialog({
      title: 'Delete this result?',
      message: `Your answers and scores from ${dateText} will be gone for good.`,
      confirmLabel: 'Delete',
      onConfirm: () => deletion.mutateAsync(id).then(navigation.goBack),
    });
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="What might help"
          onPress={() => navigation.navigate('AssessmentHelp', { id })}
        />
      }
    >
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {dateText}
        </Text>
        <FocusedHeading>{getAssessmentHeadline(assessment)}</FocusedHeading>
        <Caption>{PATTERN_SUMMARIES[getFatiguePattern(assessment)]}</Caption>
      </Column>
      {SUBSCALES.map((subscale) => (
        <SubscaleCard key={subscale} subscale={subscale} result={result} />
      ))}
      <Section title="A guide for reflection, not a diagnosis">
        <Card gap="sm">
          <Caption>{`Each score runs from ${MIN_SUBSCALE_SCORE} to ${MAX_SUBSCALE_SCORE}. Higher is better for compassion satisfaction. Lower is better for the other two.`}</Caption>
          <Caption>{hasCurrentInstrument ? INSTRUMENT.attribution : OTHER_INSTRUMENT_NOTE}</Caption>
        </Card>
      </Section>
      <Button variant="dangerText" label="Delete this result" onPress={confirmDeletion} />
    </Screen>
  );
}
