import { describeThoughtRecordCounts } from './toolStatus';

test.each([
  [0, 0, 'Seven short steps, at your own pace.'],
  [1, 0, '1 record.'],
  [0, 2, '2 drafts.'],
  [4, 1, '4 records and 1 draft.'],
])(
  'describes %i completed records and %i drafts as "%s"',
  (completedCount, draftCount, expectedText) => {
    expect(describeThoughtRecordCounts(completedCount, draftCount)).toBe(expectedText);
  },
);
