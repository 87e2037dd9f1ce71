import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AnswerList } from '@/components/AnswerList';
import { FocusedHeading } from '@/components/FocusedHeading';
import { NextStepRow } from '@/components/NextStepRow';
import { RestCard } from '@/components/RestCard';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StrainBandBadge } from '@/components/StrainBandBadge';
import { useHeaderDate } from '@/components/useHeaderDate';
import { describeBaselineComparison, RESULT_HEADLINES } from '@/content/checkInResult';
import { compareWithBaseline, getBaselineRange } from '@/domain/baseline';
import type { LocalDate } from '@/domain/localDate';
import { listNextSteps } from '@/domain/nextSteps';
import { useCheckIn, useCheckInsInRange } from '@/state/checkIns/checkInQueries';
import { useCurrentRestPermission } from '@/state/restPermissions';
import { useHasAccess } from '@/state/subscription/entitlement';
import { Button } from '@/ui/Button';
import { Card, RowGroup } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';
import { StrainGauge } from './StrainGauge';

type CheckInResultScreenProps = StaticScreenProps<{
  localDate: LocalDate;
  /** True when the form was opened on another date than the one on which it was saved. */
  hasDateChanged: boolean;
}>;

export function CheckInResultScreen({ route }: CheckInResultScreenProps): ReactNode {
  const { localDate, hasDateChanged } = route.params;
  const navigation = useNavigation();
  const guardDoubleTap = useDoubleTapGuard({ isOpenedByTap: true });
  const { isSmallScreen } = useTheme();
  const dateText = useHeaderDate(localDate);
  const checkIn = useCheckIn(localDate);
  const baselineCheckIns = useCheckInsInRange(getBaselineRange(localDate));
  const restPermission = useCurrentRestPermission();
  const hasAccess = useHasAccess();
  const header = <ScreenHeader exit="close" title={dateText} />;

  if (!checkIn || !baselineCheckIns || restPermission === undefined)
    return <Screen header={header} />;

  return (
    <Screen
      header={header}
      footer={<Button label="Done" onPress={() => guardDoubleTap(navigation.goBack)} />}
    >
      {hasDateChanged && (
        <Notice kind="info" message="The date changed, so this is saved as today's check-in." />
      )}
      <Column gap="xs">
        <FocusedHeading align="center">{RESULT_HEADLINES[checkIn.band]}</FocusedHeading>
        <Caption align="center">
          {describeBaselineComparison(compareWithBaseline(checkIn, baselineCheckIns))}
        </Caption>
      </Column>
      <Column align="center" gap="sm">
        <StrainGauge strain={checkIn.strain} band={checkIn.band} />
        <StrainBandBadge band={checkIn.band} />
      </Column>
      {restPermission?.response === 'pending' && (
        <RestCard permission={restPermission} isCompact={isSmallScreen} />
      )}
      <Card>
        <AnswerList answers={checkIn} />
      </Card>
      <RowGroup>
        {listNextSteps(checkIn, restPermission, hasAccess).map((step) => (
          <NextStepRow key={step.tool} step={step} />
        ))}
      </RowGroup>
      {checkIn.sittingNote !== null && (
        <Card gap="xs">
          <Text variant="label" color="textSecondary">
            What you wrote
          </Text>
          <Text>{checkIn.sittingNote}</Text>
        </Card>
      )}
    </Screen>
  );
}
