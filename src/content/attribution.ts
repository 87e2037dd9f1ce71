/** The copyright lines and licenses are those in each package's license file. */
export const ASSET_CREDITS = [
  {
    title: 'Fraunces',
    description: 'Copyright 2018 The Fraunces Project Authors. SIL Open Font License 1.1.',
  },
  {
    title: 'Figtree',
    description: 'Copyright 2022 The Figtree Project Authors. SIL Open Font License 1.1.',
  },
  {
    title: 'Lucide',
    description: 'Copyright 2026 Lucide Icons and Contributors. ISC License.',
  },
  {
    title: 'Feather',
    description: 'The source of some Lucide icons. Copyright 2013-present Cole Bemis. MIT License.',
  },
];
