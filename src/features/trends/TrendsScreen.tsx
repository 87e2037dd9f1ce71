import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactNode } from 'react';
import { InsightCard } from '@/components/InsightCard';
import { TabHeader } from '@/components/TabHeader';
import { ToolRow } from '@/components/ToolRow';
import { describePendingKinds } from '@/content/insightText';
import { describeCheckIns } from '@/domain/insightFallback';
import { listInsights } from '@/domain/insightSelection';
import { MIN_TREND_CHECK_IN_COUNT, TREND_DAY_COUNTS } from '@/domain/trend';
import { useAppContext, useStore } from '@/state/AppContext';
import { setTrendDayCount, useMostFrequentGuiltTypes, useTrendData } from '@/state/trends/trends';
import { RowGroup } from '@/ui/Card';
import { HeaderButton } from '@/ui/HeaderBar';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Caption } from '@/ui/Text';
import { ChartCard } from './ChartCard';
import { DescriptionCard } from './DescriptionCard';
import { EmptyTrend } from './EmptyTrend';
import { SummaryCard } from './SummaryCard';

const RANGE_OPTIONS = TREND_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

export function TrendsScreen(): ReactNode {
  const navigation = useNavigation();
  const { store } = useAppContext();
  const { currentLocalDate, trendDayCount } = useStore();
  const data = useTrendData(trendDayCount);
  const guiltTypes = useMostFrequentGuiltTypes(trendDayCount);
  const checkIns = data?.recentCheckIns;

  const { insights, description } = useMemo(() => {
    const insights = listInsights(checkIns ?? [], currentLocalDate);
    const description =
      insights.length === 0 ? describeCheckIns(checkIns ?? [], currentLocalDate) : null;
    return { insights, description };
  }, [checkIns, currentLocalDate]);

  const header = (
    <TabHeader title="Trends">
      <HeaderButton
        label="History"
        icon={CalendarDays}
        onPress={() => navigation.navigate('History')}
      />
      <HeaderButton
        label="Share a summary"
        icon={Share}
        onPress={() => navigation.navigate('Report')}
      />
    </TabHeader>
  );

  if (!data || !guiltTypes) return <Screen header={header} />;

  const { averages, checkInCount } = data.trend.summary;
  const hasChart = averages !== null && checkInCount >= MIN_TREND_CHECK_IN_COUNT;
  const [firstInsight, ...otherInsights] = insights;
  const pendingText = description && describePendingKinds(description.pendingKinds);

  return (
    <Screen header={header}>
      {firstInsight && <InsightCard insight={firstInsight} />}
      {description && <DescriptionCard description={description} />}
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={trendDayCount}
        onChange={(dayCount) => setTrendDayCount(store, dayCount)}
      />
      {hasChart ? (
        <>
          <ChartCard {...data} />
          <SummaryCard averages={averages} checkInCount={checkInCount} guiltTypes={guiltTypes} />
        </>
      ) : (
        <EmptyTrend recentCheckIns={data.recentCheckIns} />
      )}
      {pendingText && <Caption align="center">{pendingText}</Caption>}
      {otherInsights.length > 0 && (
        <Section title="More patterns">
          {otherInsights.map((insight) => (
            <InsightCard key={insight.kind} insight={insight} />
          ))}
        </Section>
      )}
      {hasChart && (
        <RowGroup>
          <ToolRow
            tool="report"
            title="Summary for a doctor"
            description="One page to share or print"
          />
        </RowGroup>
      )}
    </Screen>
  );
}
