import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRAIN_BAND_STYLES } from '@/components/strainBandStyles';
import { STRAIN_BAND_LABELS } from '@/content/dimensions';
import type { CheckIn, StrainBand } from '@/domain/checkIn';
import { listDatesInRange, type DateRange } from '@/domain/localDate';
import { useDateFormat } from '@/state/dateFormat';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const MAX_MARKER_SIZE = 44;

/** The band of each date in `range`, which ends today. A date opens its history. */
export function WeekStrip({
  range,
  checkIns,
}: {
  range: DateRange;
  checkIns: CheckIn[];
}): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { isLargeText, isSmallScreen } = useTheme();
  const weekdayStyle = isLargeText || isSmallScreen ? 'narrowWeekday' : 'shortWeekday';

  return (
    <View style={styles.strip}>
      {listDatesInRange(range).map((localDate) => {
        const band = checkIns.find((checkIn) => checkIn.localDate === localDate)?.band;
        const isToday = localDate === range.endDate;
        const dateLabel = isToday ? 'Today' : formatDate(localDate, 'weekday');
        const shortLabel = isToday && !isLargeText ? 'Today' : formatDate(localDate, weekdayStyle);
        return (
          <Touchable
            key={localDate}
            label={`${dateLabel}: ${band ? STRAIN_BAND_LABELS[band] : 'no check-in'}`}
            onPress={() => navigation.navigate('History', { localDate })}
            style={styles.day}
          >
            <DayMarker band={band} isToday={isToday} />
            <View style={styles.label}>
              <Text variant="gridLabel" color={isToday ? 'text' : 'textSecondary'} align="center">
                {shortLabel}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function DayMarker({
  band,
  isToday,
}: {
  band: StrainBand | undefined;
  isToday: boolean;
}): ReactNode {
  const { colors } = useTheme();

  if (!band) {
    return (
      <View
        style={[
          styles.marker,
          styles.emptyMarker,
          isToday
            ? { borderColor: colors.primary, borderStyle: 'dashed' }
            : { borderColor: colors.border },
        ]}
      />
    );
  }

  const { tone, icon } = STRAIN_BAND_STYLES[band];
  return (
    <View style={[styles.marker, { backgroundColor: colors[`${tone}Muted`] }]}>
      <Icon icon={icon} color={tone} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.md },
  day: { flex: 1, alignItems: 'center', gap: 6, paddingTop: SPACING.lg, paddingBottom: 14 },
  // "Today" is wider than its column on a narrow screen.
  label: { alignSelf: 'stretch', marginHorizontal: -SPACING.sm },
  marker: {
    width: '88%',
    maxWidth: MAX_MARKER_SIZE,
    // Yoga derives the height from the width before it applies maxWidth.
    maxHeight: MAX_MARKER_SIZE,
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyMarker: { borderWidth: 1.5 },
});
