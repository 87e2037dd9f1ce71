import { convertTimestampToLocalDate } from '@/domain/localDate';
import type { Timestamp } from '@/domain/timestamp';
import { useStore } from '@/state/AppContext';
import { useDateFormat } from '@/state/dateFormat';

/** Returns a function that formats an instant as its date in the device's time zone. */
export function useTimestampFormat(): (timestamp: Timestamp) => string {
  const { timeZone } = useStore();
  const { formatDate } = useDateFormat();
  return (timestamp) =>
    formatDate(convertTimestampToLocalDate(timestamp, timeZone), 'monthDayYear');
}
