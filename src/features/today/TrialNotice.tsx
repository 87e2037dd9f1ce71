import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { formatTrialEnd } from '@/content/subscriptionStatus';
import { convertTimestampToLocalDate, countDaysBetween } from '@/domain/localDate';
import { useStore } from '@/state/AppContext';
import { useAccessState } from '@/state/subscription/entitlement';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

const NOTICE_DAY_COUNT = 2;

/** Mentions the end of the in-app trial during its last two days. */
export function TrialNotice(): ReactNode {
  const navigation = useNavigation();
  const access = useAccessState();
  const { currentLocalDate, timeZone } = useStore();
  if (access.kind !== 'trial' || access.remainingDayCount > NOTICE_DAY_COUNT) return null;

  const endLocalDate = convertTimestampToLocalDate(access.endsAt, timeZone);

  return (
    <RowGroup>
      <ListRow
        icon={CalendarCheck}
        tone="support"
        title={formatTrialEnd(countDaysBetween(currentLocalDate, endLocalDate))}
        description="You won't be charged, and check-ins stay free."
        onPress={() => navigation.navigate('Paywall')}
      />
    </RowGroup>
  );
}
