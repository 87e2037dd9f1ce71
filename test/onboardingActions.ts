import { pressControl } from './userActions';

export async function openDisclaimerCard() {
  await pressControl('Next');
  await pressControl('Next');
}

/** From the disclaimer card to Today. */
export async function acceptAndStartTrial() {
  await pressControl(/^I understand/, 'checkbox');
  await pressControl('Continue');
  await pressControl('Start trial');
}

/** From the first Welcome card to Today. */
export async function completeOnboarding() {
  await openDisclaimerCard();
  await acceptAndStartTrial();
}
