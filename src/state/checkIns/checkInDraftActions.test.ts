import { createCheckInDraft } from '@/domain/checkInDraft';
import { startTestApp } from '../../../test/startTestApp';
import { expireCheckInDraft } from './checkInDraftActions';

test('keeps an edit that is made while the draft expires', async () => {
  const { context } = await startTestApp();
  const { store, services } = context;
  const now = services.clock.getNow();
  store.checkInDraft = createCheckInDraft(null, now.minus({ days: 1 }));

  const expiration = expireCheckInDraft(context);
  store.checkInDraft = { ...createCheckInDraft(null, now), sittingNote: 'Just typed' };
  await expiration;

  expect(store.checkInDraft.sittingNote).toBe('Just typed');
});
