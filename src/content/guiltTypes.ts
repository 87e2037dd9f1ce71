import type { GuiltType } from '@/domain/thoughtRecord';

export const GUILT_TYPE_NAMES: Record<GuiltType, string> = {
  rest: 'Rest',
  patient: 'Patient',
  resentment: 'Resentment',
  facility: 'Facility',
  end_wish: 'End-Wish',
};

interface GuiltTypeSummary {
  /** What the type covers, in one line. */
  description: string;
  /** States that the feeling is normal. */
  note: string;
}

const SUMMARIES: Record<GuiltType, GuiltTypeSummary> = {
  rest: { description: 'I took time for myself', note: 'Needing a break is not neglect.' },
  patient: {
    description: 'I snapped, or I let them down',
    note: 'No one stays patient all the time.',
  },
  resentment: {
    description: 'I resent them, the role or others',
    note: 'Love and resentment can coexist.',
  },
  facility: {
    description: 'I chose or thought of outside care',
    note: 'Finding more care is still caring.',
  },
  end_wish: {
    description: 'I wished it would end',
    note: 'Many caregivers wish the caring were over.',
  },
};

const AFTER_CARING_SUMMARIES: Record<GuiltType, GuiltTypeSummary> = {
  rest: {
    description: 'I have time for myself again',
    note: 'Resting now is not forgetting them.',
  },
  patient: {
    description: 'I keep replaying my worst moments',
    note: 'Grief remembers the hard days first.',
  },
  resentment: {
    description: 'I resent what the caring cost me',
    note: 'You can miss them and not miss the work.',
  },
  facility: {
    description: 'I question the care I chose',
    note: 'You chose with what you knew then.',
  },
  end_wish: {
    description: 'I wished it would end, or I feel relief',
    note: 'Relief and grief often come together.',
  },
};

export function getGuiltTypeSummary(
  guiltType: GuiltType,
  hasCaringEnded: boolean,
): GuiltTypeSummary {
  return (hasCaringEnded ? AFTER_CARING_SUMMARIES : SUMMARIES)[guiltType];
}
