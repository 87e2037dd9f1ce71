import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addMonths,
  getDateRangeOfMonth,
  getYear,
  listYears,
  moveToYear,
  type CalendarMonth,
  type MonthRange,
} from '@/domain/calendar';
import { useDateFormat } from '@/state/dateFormat';
import { IconButton } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Heading } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface MonthNavigatorProps {
  month: CalendarMonth;
  range: MonthRange;
  onChangeMonth: (month: CalendarMonth) => void;
}

/** The month's name between two arrows. When `range` spans several years, the name lists them. */
export function MonthNavigator({ month, range, onChangeMonth }: MonthNavigatorProps): ReactNode {
  const { formatDate } = useDateFormat();
  const { isLargeText, isSmallScreen } = useTheme();
  const [isYearListOpen, setIsYearListOpen] = useState(false);
  const years = listYears(range);
  const title = formatDate(getDateRangeOfMonth(month).startDate, 'monthYear');
  const heading = (
    <Heading variant={isLargeText || isSmallScreen ? 'barTitle' : 'heading'} align="center">
      {title}
    </Heading>
  );

  function selectYear(year: number): void {
    onChangeMonth(moveToYear(month, year, range));
    setIsYearListOpen(false);
  }

  return (
    <>
      <Row gap="none">
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          isDisabled={month <= range.startMonth}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        {years.length === 1 ? (
          <View style={styles.title}>{heading}</View>
        ) : (
          <Touchable
            label={title}
            accessibilityHint="Choose a year"
            aria-expanded={isYearListOpen}
            onPress={() => setIsYearListOpen(!isYearListOpen)}
            style={styles.title}
          >
            {heading}
            <Icon icon={isYearListOpen ? ChevronUp : ChevronDown} color="primary" size={18} />
          </Touchable>
        )}
        <IconButton
          label="Next month"
          icon={ChevronRight}
          isDisabled={month >= range.endMonth}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </Row>
      {isYearListOpen && (
        <View style={styles.years}>
          <ChipGroup role="radiogroup" label="Year">
            {years.map((year) => (
              <Chip
                key={year}
                role="radio"
                label={String(year)}
                isSelected={year === getYear(month)}
                onPress={() => selectYear(year)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.minTouchTarget,
  },
  years: { alignItems: 'center', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
