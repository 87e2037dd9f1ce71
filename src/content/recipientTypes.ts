import type { RecipientType } from '@/domain/profile';

export const RECIPIENT_TYPE_LABELS: Record<RecipientType, string> = {
  parent: 'My parent',
  spouse: 'My spouse or partner',
  child: 'My child',
  other: 'Someone else',
};
