import * as fc from 'fast-check';
import {
  buildBackup,
  buildDraftAssessment,
  buildProfile,
  buildRestPermission,
} from '../../dev/backupBuilders';
import { buildAssessment, buildCheckIn, buildThoughtRecord } from '../../dev/builders';
import { BackupError, parseBackup } from './backup';

const BACKUP = buildBackup({
  profile: buildProfile({ firstName: 'Ruth' }),
  checkIns: [
    buildCheckIn('2027-01-01', { sittingNote: 'One\nTwo 🌧️' }),
    buildCheckIn('2027-01-02'),
  ],
  restPermissions: [buildRestPermission('2027-01-01'), buildRestPermission('2027-01-02')],
  assessments: [buildAssessment('2027-01-01'), buildDraftAssessment('2027-01-02')],
  thoughtRecords: [buildThoughtRecord('2027-01-01'), buildThoughtRecord('2027-01-02')],
});
const TEXT = JSON.stringify(BACKUP, null, 2);

/** The text of `BACKUP` with `value` at `path`. An undefined `value` removes the key. */
function replaceValue(path, value) {
  const json = JSON.parse(TEXT);
  path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)] = value;
  return JSON.stringify(json);
}

function mapObjects(transformObject) {
  return JSON.stringify(BACKUP, (_, value) =>
    value?.constructor === Object ? transformObject(value) : value,
  );
}

function captureError(text) {
  return parseBackup(text).then(
    () => null,
    (error) => error,
  );
}

describe('accepted files', () => {
  test.each([
    ['no indentation', JSON.stringify(BACKUP)],
    ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
    ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${TEXT}`],
    ['reordered keys', mapObjects((value) => Object.fromEntries(Object.entries(value).reverse()))],
    ['unknown keys', mapObjects((value) => ({ ...value, unknownKey: [1] }))],
  ])('parses a file with %s to the same backup', async (_, text) => {
    expect(await parseBackup(text)).toStrictEqual(BACKUP);
  });

  test.each([
    [['profile'], null],
    [['profile', 'hasCaringEnded'], false],
    [['profile', 'supportContactName'], null],
    [['checkIns', 0, 'sittingNote'], null],
    [['assessments', 0, 'updatedAt'], BACKUP.assessments[0].completedAt],
    [['assessments', 0, 'completedLocalDate'], '2027-01-01'],
    [['assessments', 1, 'updatedAt'], BACKUP.assessments[1].startedAt],
    [['thoughtRecords', 0, 'evidenceFor'], ''],
    [['thoughtRecords', 0, 'emotions'], []],
    [['thoughtRecords', 0, 'beliefAfter'], null],
  ])('defaults a null or absent %j to %j', async (path, expected) => {
    expect(await parseBackup(replaceValue(path, null))).toHaveProperty(path, expected);
    expect(await parseBackup(replaceValue(path, undefined))).toHaveProperty(path, expected);
  });

  test.each([
    [['checkIns', 0, 'strain'], 99],
    [['checkIns', 0, 'band'], 'purple'],
    [['assessments', 0, 'boScore'], 10],
    [['assessments', 0, 'boBand'], undefined],
  ])('recomputes %j', async (path, value) => {
    expect(await parseBackup(replaceValue(path, value))).toEqual(BACKUP);
  });

  test.each([
    '2027-01-01T17:00Z',
    '2027-01-01T17:00:00.000400Z',
    '2027-01-02T02:00:00+09:00',
    '2027-01-01 12:00:00-0500',
  ])('normalizes the timestamp %s', async (dateTime) => {
    expect(await parseBackup(replaceValue(['checkIns', 0, 'createdAt'], dateTime))).toEqual(BACKUP);
  });

  test('derives completedLocalDate in the offset of completedAt', async () => {
    const { completedLocalDate, ...fields } = BACKUP.assessments[0];
    const text = replaceValue(
      ['assessments'],
      [{ ...fields, completedAt: '2027-01-01T23:00-08:00' }],
    );

    expect((await parseBackup(text)).assessments[0]).toMatchObject({ completedLocalDate });
  });

  test('converts a blank note to null', async () => {
    const backup = await parseBackup(replaceValue(['checkIns', 0, 'sittingNote'], ' \n'));

    expect(backup.checkIns[0].sittingNote).toBeNull();
  });

  test.each([
    [['profile', 'firstName']],
    [['checkIns', 0, 'sittingNote']],
    [['thoughtRecords', 0, 'situation']],
  ])('removes a NUL character from %j and keeps the text after it', async (path) => {
    expect(await parseBackup(replaceValue(path, 'One\0 two'))).toHaveProperty(path, 'One two');
  });
});

describe('rejected files', () => {
  test.each([
    ['no content', '', 'empty'],
    ['only whitespace', '\uFEFF \r\n', 'empty'],
    ['a truncated end', TEXT.slice(0, -40), 'malformed_json'],
    ['PDF content', '%PDF-1.7', 'foreign'],
    ['a JSON array', '[]', 'foreign'],
    ['JSON null', 'null', 'foreign'],
    ['another format', replaceValue(['format'], 'mood-diary'), 'foreign'],
    ['version 2 content', '{"format":"caregiver-wellbeing","version":2}', 'newer_version'],
    ['100,000 nested arrays', '['.repeat(100_000) + ']'.repeat(100_000), 'too_deep'],
  ])('rejects a file with %s', async (_, text, reason) => {
    expect(await captureError(text)).toMatchObject({ name: 'BackupError', reason });
  });

  test.each([
    [['version'], undefined],
    [['checkIns'], undefined],
    [['profile', 'reminderTime'], '25:00'],
    [['checkIns', 1], null],
    [['checkIns', 1, 'localDate'], '2027-02-30'],
    [['checkIns', 1, 'energy'], 7],
    [['checkIns', 1, 'guilt'], undefined],
    [['checkIns', 1, 'sittingNote'], 'x'.repeat(501)],
    [['checkIns', 1, 'updatedAt'], '2027-02-30T10:00:00Z'],
    [['checkIns', 1, 'updatedAt'], '2027-01-02T10:61:00Z'],
    [['checkIns', 1, 'updatedAt'], '2027-01-02T10:00:00'],
    [['restPermissions', 0, 'response'], 'maybe'],
    [
      ['assessments', 0, 'answers'],
      [3, 3],
    ],
    [['assessments', 0, 'answers', 4], 0],
    [['assessments', 1, 'answers', 4], 7],
    [['thoughtRecords', 0, 'id'], ''],
    [['thoughtRecords', 0, 'id'], 'id\0'],
    [['thoughtRecords', 0, 'emotions', 0, 'intensity'], 101],
  ])('reports the path of an invalid %j (%#)', async (path, value) => {
    expect(await captureError(replaceValue(path, value))).toMatchObject({
      reason: 'invalid_value',
      path,
    });
  });

  test.each([
    ['checkIns', 'localDate'],
    ['restPermissions', 'localDate'],
    ['assessments', 'id'],
    ['thoughtRecords', 'id'],
  ])('rejects two %s with the same %s', async (listName, keyField) => {
    const path = [listName, 1, keyField];
    const text = replaceValue(path, BACKUP[listName][0][keyField]);

    expect(await captureError(text)).toMatchObject({ reason: 'duplicate_key', path });
  });

  test('rejects a complete thought record with a blank required field', async () => {
    const text = replaceValue(['thoughtRecords', 0, 'balancedThought'], ' ');

    expect((await captureError(text)).path).toEqual(['thoughtRecords', 0, 'status']);
  });

  test('rejects a support contact without a phone number', async () => {
    const text = replaceValue(['profile', 'supportContactName'], 'Anna');

    expect((await captureError(text)).path).toEqual(['profile', 'supportContactPhone']);
  });

  test('keeps the rejected value out of the error message', async () => {
    const error = await captureError(replaceValue(['checkIns', 0, 'energy'], 'private text'));

    expect(error.message).toBe('backup rejected: reason invalid_value, path /checkIns/0/energy');
  });

  test('throws only BackupError for any JSON value in any field of a record', async () => {
    const paths = ['checkIns', 'restPermissions', 'assessments', 'thoughtRecords'].flatMap(
      (listName) => Object.keys(BACKUP[listName][0]).map((field) => [listName, 0, field]),
    );

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), fc.jsonValue(), async (path, value) => {
        const error = await captureError(replaceValue(path, value));
        return error === null || error instanceof BackupError;
      }),
      { numRuns: 500 },
    );
  });
});
