import {
  buildBackup,
  buildDraftAssessment,
  buildProfile,
  buildRestPermission,
} from '../../dev/backupBuilders';
import { buildAssessment, buildCheckIn, buildThoughtRecord } from '../../dev/builders';
import { planMerge } from './backupMerge';

const DATE = '2027-01-02';
const LATER = '2027-01-02T21:00:00.000Z';
const UNCHANGED = { added: [], replacements: [] };

function planListMerge(listName, localRecords, importedRecords) {
  const local = buildBackup({ [listName]: localRecords });
  return planMerge(local, buildBackup({ [listName]: importedRecords }))[listName];
}

describe('check-ins', () => {
  const earlier = buildCheckIn(DATE, { id: 'earlier', strain: 20 });
  const later = buildCheckIn(DATE, { id: 'later', strain: 80, updatedAt: LATER });

  test('adds a check-in on a new date', () => {
    expect(planListMerge('checkIns', [buildCheckIn('2027-01-01')], [later]).added).toEqual([later]);
  });

  test('replaces the check-in of the same date with a later one', () => {
    expect(planListMerge('checkIns', [earlier], [later]).replacements).toEqual([later]);
  });

  test.each([
    ['later', later],
    ['equal', buildCheckIn(DATE, { strain: 80 })],
  ])('keeps the local check-in when its updatedAt is %s', (_, local) => {
    expect(planListMerge('checkIns', [local], [earlier])).toEqual(UNCHANGED);
  });

  test.each([
    ['local', { ...earlier, sittingNote: 'Note' }, later],
    ['imported', later, { ...earlier, sittingNote: 'Note' }],
  ])('keeps the %s note when the later check-in has none', (_, local, imported) => {
    expect(planListMerge('checkIns', [local], [imported]).replacements).toEqual([
      { ...later, sittingNote: 'Note' },
    ]);
  });
});

describe('rest permissions', () => {
  const checkIns = [buildCheckIn(DATE)];

  test.each([
    ['pending', 'accepted', 1],
    ['accepted', 'pending', 0],
    ['accepted', 'dismissed', 0],
    ['pending', 'pending', 0],
  ])('local %s with imported %s gives %i replacements', (local, imported, expectedCount) => {
    const [localData, importedData] = [local, imported].map((response) =>
      buildBackup({ checkIns, restPermissions: [buildRestPermission(DATE, { response })] }),
    );

    const { replacements } = planMerge(localData, importedData).restPermissions;

    expect(replacements).toHaveLength(expectedCount);
  });

  test('skips a permission whose date has no check-in', () => {
    expect(planListMerge('restPermissions', [], [buildRestPermission(DATE)])).toEqual(UNCHANGED);
  });

  test('skips a pending permission when the local check-in is later', () => {
    const local = buildBackup({ checkIns: [buildCheckIn(DATE, { updatedAt: LATER })] });
    const restPermissions = [buildRestPermission(DATE, { response: 'pending' })];

    const plan = planMerge(local, buildBackup({ checkIns, restPermissions }));

    expect(plan.restPermissions).toEqual(UNCHANGED);
  });
});

describe('thought records', () => {
  const complete = buildThoughtRecord(DATE);
  const laterDraft = buildThoughtRecord(DATE, { status: 'draft', updatedAt: LATER });

  test('replaces a later draft with a complete record', () => {
    expect(planListMerge('thoughtRecords', [laterDraft], [complete]).replacements).toEqual([
      complete,
    ]);
  });

  test('keeps a complete record over a later draft', () => {
    expect(planListMerge('thoughtRecords', [complete], [laterDraft])).toEqual(UNCHANGED);
  });

  test('replaces a record with a later one of the same status', () => {
    const later = { ...complete, updatedAt: LATER };

    expect(planListMerge('thoughtRecords', [complete], [later]).replacements).toEqual([later]);
  });
});

describe('assessment drafts', () => {
  const earlier = buildDraftAssessment('2027-01-01');
  const later = buildDraftAssessment('2027-01-02');

  test.each([
    ['another id', later],
    ['the same id', { ...later, id: earlier.id }],
  ])('replaces the local draft with a later draft that has %s', (_, imported) => {
    expect(planListMerge('assessments', [earlier], [imported])).toEqual({
      added: [],
      replacements: [imported],
    });
  });

  test('keeps the local draft over an earlier draft', () => {
    expect(planListMerge('assessments', [later], [earlier])).toEqual(UNCHANGED);
  });

  test('adds only the latest of several imported drafts', () => {
    expect(planListMerge('assessments', [], [later, earlier]).added).toEqual([later]);
  });

  test('adds an earlier draft when the import completes the local draft', () => {
    const complete = buildAssessment('2027-01-02');

    expect(planListMerge('assessments', [later], [earlier, complete])).toEqual({
      added: [earlier],
      replacements: [complete],
    });
  });
});

describe('profile', () => {
  const fields = {
    firstName: 'Ruth',
    recipientType: 'parent',
    reminderTime: '07:30',
    supportContactName: 'Anna',
    supportContactPhone: '555 0100',
    hasCaringEnded: true,
  };

  function planProfileMerge(localProfile, importedFields = fields) {
    const imported = buildBackup({ profile: buildProfile(importedFields) });
    return planMerge(buildBackup({ profile: localProfile }), imported).profile;
  }

  test.each([
    ['missing', null],
    ['default', buildProfile()],
  ])('fills a %s profile', (_, localProfile) => {
    expect(planProfileMerge(localProfile)).toEqual(buildProfile(fields));
  });

  test('keeps every field that has a value', () => {
    const localProfile = buildProfile({
      firstName: 'Sam',
      recipientType: 'child',
      reminderTime: '21:00',
      supportContactName: 'Lee',
      supportContactPhone: '555 0199',
      hasCaringEnded: true,
    });

    expect(planProfileMerge(localProfile)).toBeNull();
  });

  test('does not accept the disclaimer', () => {
    const profile = planProfileMerge(null, { ...fields, disclaimerAcceptedAt: LATER });

    expect(profile.disclaimerAcceptedAt).toBeNull();
  });

  test('does not enable the reminder', () => {
    expect(planProfileMerge(null, { ...fields, reminderEnabled: true }).reminderEnabled).toBe(
      false,
    );
  });

  test('leaves the schedule of an enabled reminder unchanged', () => {
    expect(planProfileMerge(buildProfile({ reminderEnabled: true }))).toMatchObject({
      reminderTime: '20:00',
      hasCaringEnded: false,
    });
  });
});
