import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatThoughtLabel } from '@/content/thoughtRecordText';
import { isBlank } from '@/domain/text';
import type { Emotion, ThoughtRecord } from '@/domain/thoughtRecord';
import type { ThoughtRecordStep } from '@/domain/thoughtRecordSteps';
import { RowGroup } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface AnswerRowsProps {
  record: ThoughtRecord;
  onEditStep: (step: ThoughtRecordStep) => void;
}

function formatEmotion({ name, intensity }: Emotion): string {
  return intensity === null ? name : `${name} ${intensity}%`;
}

/** The answers that are not blank. Each opens the editor at its step. */
export function AnswerRows({ record, onEditStep }: AnswerRowsProps): ReactNode {
  const { beliefBefore } = record;
  const answers: { title: string; text: string; step: ThoughtRecordStep }[] = [
    { title: 'What happened', text: record.situation, step: 'situation' },
    { title: formatThoughtLabel(beliefBefore), text: record.automaticThought, step: 'thought' },
    {
      title: 'What you felt',
      text: record.emotions.map(formatEmotion).join(', '),
      step: 'emotions',
    },
    { title: 'What made it seem true', text: record.evidenceFor, step: 'evidence' },
    { title: 'What it left out', text: record.evidenceAgainst, step: 'evidence' },
  ];

  return (
    <RowGroup>
      {answers
        .filter(({ text }) => !isBlank(text))
        .map(({ title, text, step }) => (
          <Touchable
            key={title}
            label={`${title}: ${text}`}
            accessibilityHint="Edits this answer"
            onPress={() => onEditStep(step)}
            style={styles.row}
          >
            <Row justify="space-between">
              <Text variant="label" color="textSecondary">
                {title}
              </Text>
              <Icon icon={Pencil} color="textSecondary" size={16} />
            </Row>
            <Text>{text.trim()}</Text>
          </Touchable>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.lg },
});
