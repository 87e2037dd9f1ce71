import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useLatestDraftId } from '@/state/thoughtRecords/thoughtRecordQueries';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

/** Shows neither the draft's type nor its text, because other people may see Today. */
export function ThoughtRecordShortcut(): ReactNode {
  const navigation = useNavigation();
  const id = useLatestDraftId();
  if (!id) return null;

  return (
    <RowGroup>
      <ListRow
        icon={PenLine}
        tone="guilt"
        title="Continue your thought record"
        description="It's saved for when you're ready"
        onPress={() => navigation.navigate('ThoughtRecordEditor', { id })}
      />
    </RowGroup>
  );
}
