import type { GuiltType } from '@/domain/thoughtRecord';

export const GUILT_TYPE_NAMES: Record<GuiltType, string> = {
  rest: 'Rest',
  patient: 'Patient',
  resentment: 'Resentment',
  facility: 'Facility',
  end_wish: 'End-Wish',
};
