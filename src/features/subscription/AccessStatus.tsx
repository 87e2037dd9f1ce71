import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { describeAccess } from '@/content/subscriptionStatus';
import type { AccessState } from '@/domain/entitlement';
import { convertTimestampToLocalDate } from '@/domain/localDate';
import { useStore } from '@/state/AppContext';
import { useDateFormat } from '@/state/dateFormat';
import { useAccessState } from '@/state/subscription/entitlement';
import { RowGroup } from '@/ui/Card';
import type { Tone } from '@/ui/colors';
import { ListRow } from '@/ui/ListRow';

const ACCESS_STYLES: Record<AccessState['kind'], { icon: LucideIcon; tone: Tone }> = {
  subscribed: { icon: BadgeCheck, tone: 'primary' },
  trial: { icon: CalendarCheck, tone: 'support' },
  not_started: { icon: Heart, tone: 'selfCompassion' },
  trial_ended: { icon: Heart, tone: 'selfCompassion' },
  subscription_ended: { icon: Heart, tone: 'selfCompassion' },
  unverified: { icon: CloudOff, tone: 'sittingWeight' },
};

export function AccessStatus(): ReactNode {
  const access = useAccessState();
  const { timeZone } = useStore();
  const { formatDate } = useDateFormat();
  const text = describeAccess(access, (timestamp) =>
    formatDate(convertTimestampToLocalDate(timestamp, timeZone), 'monthDayYear'),
  );

  return (
    <RowGroup>
      <ListRow {...ACCESS_STYLES[access.kind]} {...text} />
    </RowGroup>
  );
}
