import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrisisLink } from '@/components/CrisisButton';
import { FocusedHeading } from '@/components/FocusedHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ToolRow } from '@/components/ToolRow';
import { getConcernAdvice } from '@/content/assessmentHelp';
import { TOOL_ACTION_LABELS } from '@/content/tools';
import { listAssessmentConcerns, type AssessmentConcern } from '@/domain/assessmentFindings';
import { chooseTool } from '@/domain/tool';
import { useAssessmentResult } from '@/state/assessments/assessmentQueries';
import { useProfile } from '@/state/profile';
import { useHasAccess } from '@/state/subscription/entitlement';
import { RowGroup } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Caption, Heading, Text } from '@/ui/Text';
import { SPACING } from '@/ui/tokens';
import { SceneBanner } from './SceneBanner';

export function AssessmentHelpScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const result = useAssessmentResult(route.params.id);
  const header = <ScreenHeader trailing={<CrisisLink />} />;

  if (!result) return <Screen header={header} />;

  const concerns = listAssessmentConcerns(result.assessment);

  return (
    <Screen header={header}>
      <SceneBanner treeCount={5} />
      <Column gap="xs">
        <FocusedHeading>What might help</FocusedHeading>
        <Text color="textSecondary">
          {concerns.length > 1
            ? 'These fit your answers. One is plenty.'
            : 'Nothing in your answers stands out. Rest still matters.'}
        </Text>
      </Column>
      {concerns.map((concern) => (
        <AdviceCard key={concern} concern={concern} />
      ))}
    </Screen>
  );
}

function AdviceCard({ concern }: { concern: AssessmentConcern }): ReactNode {
  const { hasCaringEnded } = useProfile();
  const hasAccess = useHasAccess();
  const { title, body, toolDescription } = getConcernAdvice(concern, hasCaringEnded);
  const tool = chooseTool(concern, hasAccess);

  return (
    <RowGroup>
      <View style={styles.advice}>
        <Heading variant="heading">{title}</Heading>
        <Caption>{body}</Caption>
      </View>
      <ToolRow tool={tool} title={TOOL_ACTION_LABELS[tool]} description={toolDescription} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  advice: { gap: SPACING.xs, padding: SPACING.lg },
});
