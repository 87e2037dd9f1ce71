import { BackupError } from '@/domain/backup';
import { formatPreviewError, formatStoredData } from './backupText';

test.each([
  ['empty', [], 'is empty'],
  ['malformed_json', [], 'incomplete or damaged'],
  ['foreign', [], "isn't a backup from this app"],
  ['newer_version', [], 'newer version of the app'],
  ['too_large', [], 'up to 128 MB'],
  ['too_deep', [], 'nested too deeply'],
  ['duplicate_key', ['checkIns', 4, 'localDate'], 'check-in number 5 has the same date'],
  ['duplicate_key', ['assessments', 1, 'id'], 'assessment number 2 has the same ID'],
  ['invalid_value', ['checkIns', 0, 'energy'], 'in check-in number 1, the energy answer is'],
  ['invalid_value', ['assessments', 0, 'answers', 3], 'in assessment number 1, an answer is'],
  ['invalid_value', ['thoughtRecords', 2, 'guiltType'], 'thought record number 3, "guiltType" is'],
  ['invalid_value', ['checkIns', 1], 'check-in number 2 is not valid'],
  ['invalid_value', ['profile', 'reminderTime'], '"profile.reminderTime" is missing or not valid'],
])('formatPreviewError names the cause of %s at %j', (reason, path, expectedText) => {
  expect(formatPreviewError(new BackupError(reason, path))).toContain(expectedText);
});

test('formatPreviewError does not blame the file for a database failure', () => {
  expect(formatPreviewError(new Error('disk I/O error'))).toContain('your current records');
});

test.each([
  [{ checkIns: 0, assessments: 0, thoughtRecords: 0 }, 'your profile'],
  [{ checkIns: 1, assessments: 0, thoughtRecords: 0 }, 'your profile and 1\u00A0check-in'],
  [
    { checkIns: 3650, assessments: 0, thoughtRecords: 2 },
    'your profile, 3,650\u00A0check-ins and 2\u00A0thought records',
  ],
])('formatStoredData lists the nonzero counts of %j', (counts, expected) => {
  expect(formatStoredData(counts)).toBe(expected);
});
