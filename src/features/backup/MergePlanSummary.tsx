import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { formatCount } from '@/content/formatCount';
import type { ListName } from '@/domain/backup';
import type { ListChanges, MergePlan } from '@/domain/backupMerge';
import { RowGroup } from '@/ui/Card';
import type { Tone } from '@/ui/colors';
import { ListRow } from '@/ui/ListRow';
import { Caption } from '@/ui/Text';
import { RECORD_NOUNS } from './backupText';

const ROWS: { listName: ListName; icon: LucideIcon; tone: Tone }[] = [
  { listName: 'checkIns', icon: Sunrise, tone: 'energy' },
  { listName: 'thoughtRecords', icon: PenLine, tone: 'guilt' },
  { listName: 'assessments', icon: ClipboardList, tone: 'support' },
  { listName: 'restPermissions', icon: Moon, tone: 'sittingWeight' },
];

function formatChanges({ added, replacements }: ListChanges<unknown>): string {
  const addedCount = added.length.toLocaleString('en-US');
  const replacedCount = replacements.length.toLocaleString('en-US');
  if (replacements.length === 0) return 'New to this phone';
  if (added.length === 0) return `Replaces ${replacedCount} on this phone`;
  return `Adds ${addedCount} and replaces ${replacedCount}`;
}

export function MergePlanSummary({ plan }: { plan: MergePlan }): ReactNode {
  const hasReplacements = ROWS.some(({ listName }) => plan[listName].replacements.length > 0);

  return (
    <>
      <RowGroup>
        {ROWS.map(({ listName, icon, tone }) => {
          const changes = plan[listName];
          const changeCount = changes.added.length + changes.replacements.length;
          return (
            changeCount > 0 && (
              <ListRow
                key={listName}
                icon={icon}
                tone={tone}
                title={formatCount(changeCount, RECORD_NOUNS[listName])}
                description={formatChanges(changes)}
              />
            )
          );
        })}
        {plan.profile && (
          <ListRow
            icon={UserRound}
            tone="primary"
            title="Your profile"
            description="Fills in only what you haven't set"
          />
        )}
      </RowGroup>
      {hasReplacements && (
        <Caption>
          A record is replaced only when the backup has a newer or more complete version of it.
        </Caption>
      )}
    </>
  );
}
