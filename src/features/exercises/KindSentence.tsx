import PenLine from 'lucide-react-native/icons/pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRecentBalancedThoughts } from '@/state/thoughtRecords/thoughtRecordQueries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const MAX_HEADING_LENGTH = 160;

type Source = 'suggested' | 'own';

/** One sentence at a time. Balanced thoughts are private, so they appear only on request. */
export function KindSentence({ suggestions }: { suggestions: string[] }): ReactNode {
  const { isLargeText } = useTheme();
  const balancedThoughts = useRecentBalancedThoughts() ?? [];
  const [selection, setSelection] = useState({ source: 'suggested' as Source, index: 0 });
  const sentences: Record<Source, string[]> = {
    suggested: suggestions,
    own: balancedThoughts.map(({ balancedThought }) => balancedThought),
  };
  const isOwn = selection.source === 'own';
  const sentence = sentences[selection.source][selection.index] ?? '';

  function showNextSentence(source: Source): void {
    const index =
      source === selection.source ? (selection.index + 1) % sentences[source].length : 0;
    setSelection({ source, index });
    AccessibilityInfo.announceForAccessibility(sentences[source][index] ?? '');
  }

  return (
    <>
      <Card tone="selfCompassion" padding="screen" gap="xs">
        {isOwn && (
          <Text variant="label" color="selfCompassion">
            You wrote this
          </Text>
        )}
        <Text variant={sentence.length <= MAX_HEADING_LENGTH ? 'heading' : 'body'}>{sentence}</Text>
      </Card>
      <Column gap="none">
        <Button
          variant="text"
          icon={isLargeText ? undefined : RefreshCw}
          label={isOwn ? 'Use a suggested sentence' : 'Try another sentence'}
          onPress={() => showNextSentence('suggested')}
        />
        {sentences.own.length > (isOwn ? 1 : 0) && (
          <Button
            variant="text"
            icon={isLargeText ? undefined : PenLine}
            label={isOwn ? 'Try another of mine' : 'Use a thought I wrote'}
            onPress={() => showNextSentence('own')}
          />
        )}
      </Column>
    </>
  );
}
