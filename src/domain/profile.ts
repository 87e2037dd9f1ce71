import type { Timestamp } from './timestamp';

export const RECIPIENT_TYPES = ['parent', 'spouse', 'child', 'other'] as const;
export type RecipientType = (typeof RECIPIENT_TYPES)[number];

export const MAX_NAME_LENGTH = 40;
export const MAX_PHONE_NUMBER_LENGTH = 40;

export interface ProfileFields {
  firstName: string | null;
  recipientType: RecipientType | null;
  /** Null until Welcome is completed; an import or a support contact can create the row earlier. */
  disclaimerAcceptedAt: Timestamp | null;
  reminderEnabled: boolean;
  /** Wall-clock time as `HH:mm`. */
  reminderTime: string;
  /** `supportContactName` and `supportContactPhone` are both set or both null. */
  supportContactName: string | null;
  supportContactPhone: string | null;
  hasCaringEnded: boolean;
}

export interface Profile extends ProfileFields {
  createdAt: Timestamp;
}

export const DEFAULT_PROFILE_FIELDS: ProfileFields = {
  firstName: null,
  recipientType: null,
  disclaimerAcceptedAt: null,
  reminderEnabled: false,
  reminderTime: '20:00',
  supportContactName: null,
  supportContactPhone: null,
  hasCaringEnded: false,
};
