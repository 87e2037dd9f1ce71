import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { ListRow } from '@/ui/ListRow';

/** Shows neither the draft's type nor its text, because other people may see Today. */
export function ThoughtRecordShortcut({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();

  return (
    <ListRow
      icon={PenLine}
      tone="guilt"
      title="Continue your thought record"
      description="It's saved for when you're ready"
      onPress={() => navigation.navigate('ThoughtRecordEditor', { id })}
    />
  );
}
