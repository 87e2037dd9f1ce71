/** Anyone can read it on the lock screen, so it has no name, score or subject. */
export const REMINDER_TEXT = {
  title: 'A moment for you',
  body: 'Your check-in is here when you are ready.',
};
