import { addDays } from '@/domain/localDate';
import { buildThoughtRecord } from '../builders';
import { seedOnboardedUser, seedRecords, type Scenario, type SeedContext } from './seed';

const LONG_BALANCED_THOUGHT =
  'I lost my temper at the end of a very long day, and I went back and said sorry. '.repeat(8);

function seedSupportContact(
  context: SeedContext,
  supportContactName = 'Anna',
  supportContactPhone = '+44 (0)20 7946-0000',
): Promise<void> {
  return seedOnboardedUser(context, { supportContactName, supportContactPhone });
}

export const SUPPORT_SCENARIOS: Record<string, Scenario> = {
  'support-contact': seedSupportContact,
  'support-contact-long-name': (context) =>
    seedSupportContact(context, 'Dr. Alexandria Featherstonehaugh-Okafor'),
  'support-contact-invalid': (context) =>
    seedSupportContact(context, 'Anna', '555 010 0199?body=hello'),
  async 'support-contact-no-dialer'(context) {
    await seedSupportContact(context);
    context.fakes.system.canOpenUrls = false;
  },
  'support-caring-ended': (context) => seedOnboardedUser(context, { hasCaringEnded: true }),
  async 'share-failure'(context) {
    await seedOnboardedUser(context);
    context.fakes.system.shareText = () => Promise.reject(new Error('No activity is available'));
  },
  async 'balanced-thoughts'(context) {
    const { currentLocalDate } = context;
    await seedOnboardedUser(context);
    await seedRecords(context, {
      thoughtRecords: [
        buildThoughtRecord(addDays(currentLocalDate, -1)),
        buildThoughtRecord(addDays(currentLocalDate, -2), {
          balancedThought: LONG_BALANCED_THOUGHT.trim(),
        }),
      ],
    });
  },
};
