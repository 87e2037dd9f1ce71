import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { GUILT_TYPE_NAMES } from '@/content/guiltTypes';
import { isBlank } from '@/domain/text';
import type { ThoughtRecord } from '@/domain/thoughtRecord';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon, IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { GUILT_TYPE_ICONS } from './guiltTypeIcons';
import { useRecordDate } from './useRecordDate';

/** A completed record shows its balanced thought, so that the list never repeats the harsh one. */
export function ThoughtRecordRow({ record }: { record: ThoughtRecord }): ReactNode {
  const navigation = useNavigation();
  const { isLargeText, isSmallScreen } = useTheme();
  const date = useRecordDate(record);
  const { id, guiltType, beliefBefore, beliefAfter } = record;
  const name = GUILT_TYPE_NAMES[guiltType];
  const isDraft = record.status === 'draft';
  const previewText = (isDraft ? record.situation : record.balancedThought).trim();

  return (
    <Touchable
      label={`${name}${isDraft ? ' draft' : ''}, ${date}`}
      accessibilityHint={previewText}
      onPress={() => navigation.navigate(isDraft ? 'ThoughtRecordEditor' : 'ThoughtRecord', { id })}
    >
      <Card>
        <Row>
          {!isLargeText && !isSmallScreen && (
            <IconTile icon={GUILT_TYPE_ICONS[guiltType]} tone="guilt" />
          )}
          <Row isFlexible canWrap gap="xs" justify="space-between">
            <Column gap="none">
              <Text variant="bodyStrong">{name}</Text>
              <Caption>{date}</Caption>
            </Column>
            {isDraft && <Badge label="Draft" tone="sittingWeight" />}
          </Row>
          <Icon icon={ChevronRight} color="textSecondary" size={20} />
        </Row>
        {!isBlank(previewText) && (
          <Text numberOfLines={3} color={isDraft ? 'textSecondary' : 'text'}>
            {previewText}
          </Text>
        )}
        {!isDraft && beliefAfter !== null && (
          <Text variant="label" color="guilt">
            {`Belief in the guilty thought: ${beliefBefore}%, then ${beliefAfter}%`}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
