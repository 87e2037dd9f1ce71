import { addDays } from '@/domain/localDate';
import { buildCheckIn } from '../dev/builders';

/** Consecutive check-ins from `firstOffset` to `lastOffset` days before `localDate`, oldest first. */
export function buildCheckInSeries(localDate, [firstOffset, lastOffset], overrides = {}) {
  return Array.from({ length: firstOffset - lastOffset + 1 }, (_, index) =>
    buildCheckIn(addDays(localDate, index - firstOffset), overrides),
  );
}
