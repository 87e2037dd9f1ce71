import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { SUBSCALE_BAND_LABELS, SUBSCALE_NAMES } from '@/content/assessmentLabels';
import { describeScoreChange, getAssessmentHeadline } from '@/content/assessmentResult';
import { INSTRUMENT } from '@/content/instrument';
import { SUBSCALES, type AssessmentResult } from '@/domain/assessment';
import { useDateFormat } from '@/state/dateFormat';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { getBandTone } from './subscaleStyles';

const SHORT_SUBSCALE_NAMES = { cs: 'Satisfaction', bo: 'Burnout', sts: 'Stress' };

export function HistoryRow({
  result: { assessment, previous },
}: {
  result: AssessmentResult;
}): ReactNode {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { formatDate } = useDateFormat();
  const dateText = formatDate(assessment.completedLocalDate, 'monthDayYear');
  const hasCurrentInstrument = assessment.instrumentId === INSTRUMENT.instrumentId;
  const headline = getAssessmentHeadline(assessment);
  const cells = SUBSCALES.map((subscale) => {
    const score = assessment[`${subscale}Score`];
    const band = assessment[`${subscale}Band`];
    const changeText = previous && describeScoreChange(score - previous[`${subscale}Score`]);
    return { subscale, score, band, changeText };
  });
  const cellDescriptions = cells.map(({ subscale, score, band, changeText }) =>
    [SUBSCALE_NAMES[subscale], score, SUBSCALE_BAND_LABELS[band], changeText]
      .filter(Boolean)
      .join(', '),
  );
  const CellLayout = isLargeText ? Column : Row;
  const ScoreLayout = isLargeText ? Row : Column;

  return (
    <Touchable
      label={`${dateText}. ${headline} ${cellDescriptions.join('. ')}`}
      onPress={() => navigation.navigate('AssessmentResult', { id: assessment.id })}
    >
      <Card>
        <Row align="flex-start">
          <Column gap="xs" isFlexible>
            <Text variant="label" color="textSecondary">
              {hasCurrentInstrument ? dateText : `${dateText} · Different wording`}
            </Text>
            <Text variant="bodyStrong">{headline}</Text>
          </Column>
          <Icon icon={ChevronRight} color="textSecondary" size={20} />
        </Row>
        <CellLayout gap="sm" align="stretch">
          {cells.map(({ subscale, score, band, changeText }) => (
            <Column key={subscale} gap="none" isFlexible={!isLargeText}>
              <Text variant={isLargeText ? 'label' : 'gridLabel'} color="textSecondary">
                {SHORT_SUBSCALE_NAMES[subscale]}
              </Text>
              <ScoreLayout gap={isLargeText ? 'sm' : 'none'} align="baseline">
                <Text variant="heading" color={getBandTone(subscale, band)}>
                  {score}
                </Text>
                <Text variant="label" color={getBandTone(subscale, band)}>
                  {SUBSCALE_BAND_LABELS[band]}
                </Text>
              </ScoreLayout>
              {changeText && <Caption>{changeText}</Caption>}
            </Column>
          ))}
        </CellLayout>
      </Card>
    </Touchable>
  );
}
