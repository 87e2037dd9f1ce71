import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { findResumeStep, type ThoughtRecordStep } from '@/domain/thoughtRecordSteps';
import { useThoughtRecord } from '@/state/thoughtRecords/thoughtRecordQueries';
import { Screen } from '@/ui/Screen';
import { ThoughtRecordEditor } from './ThoughtRecordEditor';

type EditorParams = {
  id: string;
  /** Defaults to the last step that has an answer. */
  step?: ThoughtRecordStep;
};

/** Without parameters, it starts a new record. */
export function ThoughtRecordEditorScreen({
  route,
}: StaticScreenProps<EditorParams | undefined>): ReactNode {
  if (!route.params) return <ThoughtRecordEditor record={null} initialStep="guiltType" />;
  return <StoredRecordEditor key={route.params.id} {...route.params} />;
}

function StoredRecordEditor({ id, step }: EditorParams): ReactNode {
  const storedRecord = useThoughtRecord(id);
  // The form owns the content once it opens, so a later read must not replace or unmount it.
  const [record, setRecord] = useState(storedRecord);
  if (!record && storedRecord) setRecord(storedRecord);

  if (!record) return <Screen header={<ScreenHeader />} />;
  return <ThoughtRecordEditor record={record} initialStep={step ?? findResumeStep(record)} />;
}
