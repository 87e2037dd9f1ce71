import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { describeScoreChange } from '@/content/assessmentResult';
import type { LocalDate } from '@/domain/localDate';
import { useDateFormat } from '@/state/dateFormat';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

interface ScoreChangeProps {
  difference: number;
  sinceLocalDate: LocalDate;
}

export function ScoreChange({ difference, sinceLocalDate }: ScoreChangeProps): ReactNode {
  const { isLargeText } = useTheme();
  const { formatDate } = useDateFormat();
  const directionIcon = difference > 0 ? TrendingUp : TrendingDown;

  return (
    <Row gap="sm">
      {!isLargeText && (
        <Icon icon={difference === 0 ? Equal : directionIcon} color="textSecondary" size={16} />
      )}
      <Text variant="label" color="textSecondary">
        {`${describeScoreChange(difference)} since ${formatDate(sinceLocalDate, 'shortMonthDayYear')}`}
      </Text>
    </Row>
  );
}
