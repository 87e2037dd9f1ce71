interface PrivacySection {
  title: string;
  items: { title: string; description: string }[];
}

export const PRIVACY_SUMMARY =
  'There is no account, no advertising and no tracking. The app sends nothing you enter to us or to anyone else.';

/** Must agree with docs/privacy.md. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'Stored on this phone',
    items: [
      {
        title: 'What you enter',
        description:
          'Your check-ins, rest choices, assessments, thought records, drafts, profile and support contact. Also your settings and subscription status.',
      },
      {
        title: 'Not in your cloud backup',
        description:
          'The app asks your phone to leave all this out of backups and transfers. If you lose the phone, only an export can bring your records back.',
      },
      {
        title: 'Words about a crisis',
        description:
          'The app checks what you write, on this phone, so it can offer help. It keeps no note of that and tells no one.',
      },
      {
        title: 'Until you delete it',
        description:
          'Delete any record, or choose Delete all data in Settings. Copies you have shared are not deleted.',
      },
    ],
  },
  {
    title: 'Leaves only when you choose',
    items: [
      {
        title: 'An export or a summary',
        description:
          'You choose where the file goes. It has no password, so anyone who has it can read it.',
      },
      {
        title: 'A message, call or text',
        description: 'The app passes the message or number to another app, and you send it.',
      },
    ],
  },
  {
    title: "Outside the app's control",
    items: [
      {
        title: 'The app store',
        description:
          'The app asks Apple or Google for prices and your subscription status. They handle payment, and never get your records.',
      },
      {
        title: 'Your keyboard and phone',
        description:
          'A keyboard may learn words you type and suggest them in other apps. Your phone may send crash reports to its maker, if you allow that.',
      },
      {
        title: 'People who can unlock your phone',
        description:
          "The app lock uses your phone's passcode, face or fingerprint, so it won't stop someone who can use those. Your support contact shows even while the app is locked.",
      },
    ],
  },
];
