import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const TITLE = 'Your fairer thought';
/** A longer `text` is set in the body font. */
const MAX_HEADING_LENGTH = 240;

interface BalancedThoughtCardProps {
  text: string;
  onEdit: () => void;
}

export function BalancedThoughtCard({ text, onEdit }: BalancedThoughtCardProps): ReactNode {
  return (
    <Touchable label={`${TITLE}: ${text}`} accessibilityHint="Edits this answer" onPress={onEdit}>
      <Card tone="primary" gap="xs" padding="screen">
        <Row justify="space-between">
          <Text variant="label" color="primary">
            {TITLE}
          </Text>
          <Icon icon={Pencil} color="primary" size={16} />
        </Row>
        <Text variant={text.length > MAX_HEADING_LENGTH ? 'body' : 'heading'}>
          {`“${text.trim()}”`}
        </Text>
      </Card>
    </Touchable>
  );
}
