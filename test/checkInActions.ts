import { pressControl } from './userActions';

export const WORST_ANSWERS = ['Empty', 'Constant', 'On my own', 'Harsh', 'Very heavy'];
/** Strain 50, with energy 3. */
export const MIDDLE_ANSWERS = ['Some', 'Some', 'Somewhat', 'In between', 'Noticeable'];
export const BEST_ANSWERS = ['Full', 'None', 'Well supported', 'Very kind', 'Nothing much'];
export const NOTE_LABEL = 'What is on your mind?';

/** Answers the open check-in from its first card, and stays on the card of the last answer. */
export async function answerCards(answers: string[]) {
  for (const [index, answer] of answers.entries()) {
    if (index > 0) await pressControl('Next');
    await pressControl(answer, 'radio');
  }
}

/** From Today to Result. */
export async function completeCheckIn(answers = MIDDLE_ANSWERS) {
  await pressControl('Check in');
  await answerCards(answers);
  await pressControl('Save check-in');
}
