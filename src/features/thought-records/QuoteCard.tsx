import { useState, type ReactNode } from 'react';
import { Card } from '@/ui/Card';
import type { Tone } from '@/ui/colors';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const MAX_PREVIEW_LENGTH = 120;

interface QuoteCardProps {
  label: string;
  text: string;
  tone: Tone;
}

/** Repeats an earlier answer. A long one is shortened until pressed, to leave room for the step. */
export function QuoteCard({ label, text, tone }: QuoteCardProps): ReactNode {
  const { isLargeText, isSmallScreen } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const quote = `“${text.trim()}”`;
  const isLong = quote.length > MAX_PREVIEW_LENGTH || quote.includes('\n');

  return (
    <Card tone={tone} gap="xs">
      <Text variant="label" color={tone}>
        {label}
      </Text>
      {isLong ? (
        <Touchable
          label={quote}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Column gap="xs">
            <Text numberOfLines={isExpanded ? undefined : 3}>{quote}</Text>
            <Text variant="captionStrong" color={tone}>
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
