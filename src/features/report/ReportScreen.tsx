import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatCount } from '@/content/formatCount';
import { filterCheckIns } from '@/domain/trend';
import { useStore } from '@/state/AppContext';
import { REPORT_DAY_COUNTS, type ReportOptions } from '@/state/report/readReportData';
import { useTrendData } from '@/state/trends/trends';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SettingsSwitchRow } from '@/ui/SettingsRow';
import { Caption, Heading, Text } from '@/ui/Text';
import { ReportPreview } from './ReportPreview';
import { shareReport } from './shareReport';

const RANGE_OPTIONS = REPORT_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

export function ReportScreen(): ReactNode {
  const { trendDayCount } = useStore();
  const [dayCount, setDayCount] = useState<ReportOptions['dayCount']>(
    trendDayCount === 90 ? 90 : 30,
  );
  const [shouldIncludeNotes, setShouldIncludeNotes] = useState(false);
  const data = useTrendData(dayCount);
  const sharing = useAction(shareReport);
  const header = <ScreenHeader />;

  if (!data) return <Screen header={header} />;

  const { trend, assessments, recentCheckIns } = data;
  const hasRecords = trend.summary.checkInCount > 0 || assessments.length > 0;
  const noteCount = filterCheckIns(recentCheckIns, trend.summary).filter(
    ({ sittingNote }) => sittingNote,
  ).length;

  const footer = hasRecords && (
    <>
      {sharing.isError && <Notice kind="error" message="Couldn't make the summary. Try again." />}
      <Button
        label="Share or print"
        icon={Share}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate({ dayCount, shouldIncludeNotes })}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Column gap="xs">
        <Heading>Summary for a doctor</Heading>
        <Text color="textSecondary">{"One page, for when it's hard to say."}</Text>
      </Column>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {hasRecords ? (
        <>
          <RowGroup>
            <SettingsSwitchRow
              icon={MessageSquareText}
              label="Include my notes"
              isOn={shouldIncludeNotes}
              onChange={setShouldIncludeNotes}
            />
          </RowGroup>
          <Caption>
            {describeNoteOption(shouldIncludeNotes, noteCount)} Thought records are never included.
          </Caption>
          <ReportPreview trend={trend} assessments={assessments} />
        </>
      ) : (
        <EmptyState
          scene="support"
          title="Nothing to summarize yet"
          description={`There are no check-ins in the last ${dayCount} days. ${dayCount === 30 ? 'Try 90 days, or come' : 'Come'} back after your next one.`}
        />
      )}
    </Screen>
  );
}

function describeNoteOption(shouldIncludeNotes: boolean, noteCount: number): string {
  if (noteCount === 0) return 'There are no notes in these days.';
  const notes = noteCount === 1 ? 'check-in note' : formatCount(noteCount, 'check-in note');
  return shouldIncludeNotes
    ? `Your ${notes} will follow the first page, word for word.`
    : `Your ${notes} will stay private.`;
}
