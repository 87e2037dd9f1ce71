import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FocusedHeading } from '@/components/FocusedHeading';
import { SUBSCALE_NAMES } from '@/content/assessmentLabels';
import { describeStrain, listDimensionValues } from '@/content/trendText';
import { SUBSCALES, type CompletedAssessment } from '@/domain/assessment';
import type { CheckIn, Dimension } from '@/domain/checkIn';
import type { TrendSummary } from '@/domain/trend';
import { useDateFormat } from '@/state/dateFormat';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useBucketLabel } from './useBucketLabel';

interface BucketDetailsProps {
  bucket: TrendSummary;
  latestCheckIn: CheckIn | undefined;
  assessments: CompletedAssessment[];
  dimensions: Dimension[];
  /** Undefined at the first point. */
  onPrevious: (() => void) | undefined;
  /** Undefined at the last point. */
  onNext: (() => void) | undefined;
  onClose: () => void;
}

/** The values of the selected point, with a link to each of its records. */
export function BucketDetails({
  bucket,
  latestCheckIn,
  assessments,
  dimensions,
  onPrevious,
  onNext,
  onClose,
}: BucketDetailsProps): ReactNode {
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  const { formatDate } = useDateFormat();
  const getBucketLabel = useBucketLabel();
  const { checkInCount } = bucket;
  const title = (
    <FocusedHeading variant="captionStrong" aria-live="polite">
      {getBucketLabel(bucket)}
    </FocusedHeading>
  );

  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <Row gap="none">
        <Row isFlexible>{!isLargeText && title}</Row>
        <IconButton
          label="Earlier point"
          icon={ChevronLeft}
          isDisabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <IconButton
          label="Later point"
          icon={ChevronRight}
          isDisabled={!onNext}
          onPress={() => onNext?.()}
        />
        <IconButton label="Close details" icon={X} onPress={onClose} />
      </Row>
      {isLargeText && title}
      {latestCheckIn && (
        <RecordLink
          title={describeStrain(bucket)}
          values={listDimensionValues(bucket, dimensions)}
          linkLabel={
            checkInCount === 1 ? 'See this check-in' : `See these ${checkInCount} check-ins`
          }
          onPress={() => navigation.navigate('History', { localDate: latestCheckIn.localDate })}
        />
      )}
      {assessments.map((assessment) => (
        <RecordLink
          key={assessment.id}
          title={`Assessment on ${formatDate(assessment.completedLocalDate, 'shortMonthDay')}`}
          values={SUBSCALES.map(
            (subscale) => `${SUBSCALE_NAMES[subscale]}: ${assessment[`${subscale}Score`]}`,
          )}
          linkLabel="See the result"
          onPress={() => navigation.navigate('AssessmentResult', { id: assessment.id })}
        />
      ))}
    </View>
  );
}

interface RecordLinkProps {
  title: string;
  values: string[];
  linkLabel: string;
  onPress: () => void;
}

function RecordLink({ title, values, linkLabel, onPress }: RecordLinkProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      label={[title, ...values, linkLabel].join('. ')}
      onPress={onPress}
      style={[styles.link, { borderColor: colors.border }]}
    >
      <Column gap="xxs" isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {values.map((value) => (
          <Caption key={value}>{value}</Caption>
        ))}
        <Text variant="captionStrong" color="primary">
          {linkLabel}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="primary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { paddingLeft: SPACING.md, borderRadius: RADIUS.control },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.minTouchTarget,
    marginRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
});
