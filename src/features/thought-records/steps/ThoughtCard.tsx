import { useState, type ReactNode } from 'react';
import { formatThoughtLabel } from '@/content/thoughtRecordText';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const MAX_PREVIEW_LENGTH = 120;

interface ThoughtCardProps {
  text: string;
  belief: number | null;
}

/** Repeats the automatic thought. A long one is shortened until pressed, to leave room for the step. */
export function ThoughtCard({ text, belief }: ThoughtCardProps): ReactNode {
  const { isLargeText, isSmallScreen } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const quote = `“${text.trim()}”`;
  const isLong = quote.length > MAX_PREVIEW_LENGTH || quote.includes('\n');

  return (
    <Card tone="guilt" gap="xs">
      <Text variant="label" color="guilt">
        {formatThoughtLabel(belief)}
      </Text>
      {isLong ? (
        <Touchable
          label={quote}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Column gap="xs">
            <Text numberOfLines={isExpanded ? undefined : 3}>{quote}</Text>
            <Text variant="captionStrong" color="guilt">
              {isExpanded ? 'Show less' : 'Show all'}
            </Text>
          </Column>
        </Touchable>
      ) : (
        <Text variant={isLargeText || isSmallScreen ? 'captionStrong' : 'heading'}>{quote}</Text>
      )}
    </Card>
  );
}
