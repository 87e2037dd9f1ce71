import type { LocalDate } from './localDate';
import type { Timestamp } from './timestamp';

export const REST_REASONS = ['single_day', 'streak', 'trend'] as const;
export type RestReason = (typeof REST_REASONS)[number];

export const REST_RESPONSES = ['pending', 'accepted', 'dismissed'] as const;
export type RestResponse = (typeof REST_RESPONSES)[number];

export interface RestPermission {
  id: string;
  localDate: LocalDate;
  triggerReason: RestReason;
  response: RestResponse;
  createdAt: Timestamp;
}
