import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRAIN_BAND_STYLES } from '@/components/strainBandStyles';
import { STRAIN_BAND_LABELS } from '@/content/dimensions';
import { getMonth, listCalendarWeeks, type CalendarMonth } from '@/domain/calendar';
import type { CheckIn, StrainBand } from '@/domain/checkIn';
import type { LocalDate } from '@/domain/localDate';
import { useStore } from '@/state/AppContext';
import { useDateFormat } from '@/state/dateFormat';
import { useServices } from '@/state/ServicesContext';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface MonthGridProps {
  month: CalendarMonth;
  checkIns: CheckIn[];
  selectedDate: LocalDate | undefined;
  onSelectDate: (localDate: LocalDate) => void;
}

export function MonthGrid({
  month,
  checkIns,
  selectedDate,
  onSelectDate,
}: MonthGridProps): ReactNode {
  const { formatDate } = useDateFormat();
  const weeks = listCalendarWeeks(month, useServices().locale.getSettings().firstWeekday);

  return (
    <Column gap="none">
      {/* Each date's label includes its weekday. */}
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((localDate) => (
          <View key={localDate} style={[styles.cell, styles.weekday]}>
            <Text variant="gridLabel" color="textSecondary" align="center">
              {formatDate(localDate, 'narrowWeekday')}
            </Text>
          </View>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="none" align="stretch">
          {week.map((localDate) => (
            <View key={localDate} style={styles.cell}>
              {getMonth(localDate) === month && (
                <DayButton
                  localDate={localDate}
                  band={checkIns.find((checkIn) => checkIn.localDate === localDate)?.band}
                  isSelected={localDate === selectedDate}
                  onPress={() => onSelectDate(localDate)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

interface DayButtonProps {
  localDate: LocalDate;
  band: StrainBand | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ localDate, band, isSelected, onPress }: DayButtonProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useDateFormat();
  const { currentLocalDate } = useStore();
  const isToday = localDate === currentLocalDate;
  const bandStyle = band && STRAIN_BAND_STYLES[band];
  const dateLabel = `${isToday ? 'Today, ' : ''}${formatDate(localDate, 'weekdayMonthDay')}`;

  return (
    <Touchable
      label={`${dateLabel}: ${band ? STRAIN_BAND_LABELS[band] : 'no check-in'}`}
      aria-selected={isSelected}
      disabled={localDate > currentLocalDate && !band}
      onPress={onPress}
      style={[styles.button, { borderColor: isSelected ? colors.text : 'transparent' }]}
    >
      <View
        style={[
          styles.tile,
          bandStyle && { backgroundColor: colors[`${bandStyle.tone}Muted`] },
          isToday && !isSelected && !band && [styles.today, { borderColor: colors.primary }],
        ]}
      >
        <Text variant="gridLabel" color={bandStyle?.tone ?? 'textSecondary'}>
          {Number(localDate.slice(-2))}
        </Text>
        {bandStyle && <Icon icon={bandStyle.icon} color={bandStyle.tone} size={15} />}
      </View>
    </Touchable>
  );
}

const SELECTION_BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  cell: { flex: 1 },
  weekday: { paddingBottom: SPACING.xs },
  button: {
    flexGrow: 1,
    minHeight: SIZE.minTouchTarget,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderRadius: RADIUS.control + SELECTION_BORDER_WIDTH,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  today: { borderWidth: 1.5, borderStyle: 'dashed' },
});
