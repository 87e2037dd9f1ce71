import * as fc from 'fast-check';
import { buildBackup, buildProfile } from '../../../dev/backupBuilders';
import { buildCheckIn, buildThoughtRecord } from '../../../dev/builders';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../dev/scenarios/seed';
import { generateDailyHistory } from '../../../dev/simulation/histories';
import { createTestDatabaseFile } from '../../../test/createTestDatabaseFile';
import { readFixtureExport } from '../../../test/fixtures/version-1/readFixtures';
import { selectUserData } from '@/database/backupRepository';
import { selectDeviceSettings } from '@/database/deviceSettingsRepository';
import { selectProfile, upsertProfile } from '@/database/profileRepository';
import { parseBackup } from '@/domain/backup';
import { countRecordChanges } from '@/domain/backupMerge';
import { isBlank } from '@/domain/text';
import { startApp } from '../startApp';
import { deleteAllData } from './deleteAllData';
import { exportBackup } from './exportBackup';
import { importBackup, previewImport } from './importBackup';

let fixtureBackup;

beforeAll(async () => {
  fixtureBackup = await parseBackup(readFixtureExport());
});

async function createContext(records = {}) {
  const context = await startApp(createFakeServices(createTestDatabaseFile()));
  await seedRecords(context, records);
  return context;
}

async function exportText(context, options) {
  await exportBackup(context, options);
  return context.services.files.jsonFiles.at(-1).text;
}

function previewText(context, text, options) {
  context.services.files.pickResult = { status: 'picked', text };
  return previewImport(context, options);
}

async function exportDeleteAndImport(context) {
  const text = await exportText(context);
  await deleteAllData(context);
  await importBackup(context, await previewText(context, text));
}

describe('export, delete all data, import', () => {
  test('restores every record, whatever its text', async () => {
    const unit = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
      fc.constantFrom('\n', '\r\n', '\u2028', '"', "'", '\\', '👩‍👧', '🌧️'),
    );
    const textArbitrary = fc.string({ unit, maxLength: 4 }).filter((text) => !isBlank(text));

    await fc.assert(
      fc.asyncProperty(textArbitrary, async (text) => {
        const context = await createContext({
          ...fixtureBackup,
          checkIns: fixtureBackup.checkIns.map((checkIn) => ({ ...checkIn, sittingNote: text })),
          thoughtRecords: [
            buildThoughtRecord('2027-01-01', {
              situation: text,
              evidenceFor: text,
              emotions: [{ name: text, intensity: 0 }],
            }),
          ],
        });
        const expected = await selectUserData(context.database);

        await exportDeleteAndImport(context);

        expect(await selectUserData(context.database)).toEqual(expected);
      }),
    );
  });

  test('restores a history that spans several pages and chunks', async () => {
    const counts = { checkInCount: 1100, thoughtRecordCount: 600, assessmentCount: 30 };
    const context = await createContext(generateDailyHistory('2027-01-14', counts));
    const expected = await selectUserData(context.database);

    await exportDeleteAndImport(context);

    expect(await selectUserData(context.database)).toEqual(expected);
  });

  test('restores the support contact and hasCaringEnded', async () => {
    const context = await createContext();
    const profile = buildProfile({
      supportContactName: 'Anna',
      supportContactPhone: '+44 20 7946 0000',
      hasCaringEnded: true,
    });
    await upsertProfile(context.database, profile);

    await exportDeleteAndImport(context);

    expect(await selectProfile(context.database)).toEqual(profile);
  });
});

describe('exportBackup', () => {
  test('writes only the documented top-level keys', async () => {
    const text = await exportText(await createContext());

    expect(JSON.parse(text)).toEqual({ ...buildBackup(), exportedAt: '2027-01-14T14:41:00.000Z' });
  });

  test('excludes a write that starts during the export', async () => {
    const context = await createContext({ checkIns: [buildCheckIn('2027-01-01')] });
    const thoughtRecords = [buildThoughtRecord('2027-01-01')];

    const text = await exportText(context, {
      onProgress: () => seedRecords(context, { thoughtRecords }),
    });

    expect(JSON.parse(text).thoughtRecords).toEqual([]);
  });

  test('succeeds when the database cannot be written', async () => {
    const context = await createContext(fixtureBackup);
    context.services.databaseFile.setWritesFailing(true);

    expect(JSON.parse(await exportText(context)).checkIns).toEqual(fixtureBackup.checkIns);
  });

  test('does not record lastExportStartedAt when sharing fails', async () => {
    const context = await createContext();
    context.services.files.isFailing = true;

    await expect(exportBackup(context)).rejects.toThrow();

    expect((await selectDeviceSettings(context.database)).lastExportStartedAt).toBeNull();
  });
});

describe('progress of an import', () => {
  const counts = { checkInCount: 1100, thoughtRecordCount: 0, assessmentCount: 0 };
  const { checkIns } = generateDailyHistory('2027-01-14', counts);
  const backup = buildBackup({ checkIns });

  test('rises through the validation and the read of the preview', async () => {
    const context = await createContext({ checkIns: checkIns.slice(0, 800) });
    const percents = [];

    await previewText(context, JSON.stringify(backup), {
      onProgress: (fraction) => percents.push(Math.round(fraction * 100)),
    });

    expect(percents).toEqual([0, 36, 73, 90, 100]);
  });

  test('lets a timer run between pages of the validation', async () => {
    const timerCounts = [];
    let timerCount = 0;

    await previewText(await createContext(), JSON.stringify(backup), {
      onProgress() {
        timerCounts.push(timerCount);
        setTimeout(() => (timerCount += 1));
      },
    });

    expect(timerCounts).toEqual([0, 1, 2]);
  });

  test('rises through the read and the write of the merge', async () => {
    const context = await createContext({ checkIns: checkIns.slice(0, 300) });
    const percents = [];

    await importBackup(context, {
      backup,
      onProgress: (fraction) => percents.push(Math.round(fraction * 100)),
    });

    expect(percents).toEqual([20, 60, 100]);
  });
});

describe('importBackup', () => {
  test('plans no change for a file that was already imported', async () => {
    const context = await createContext({
      checkIns: [buildCheckIn('2027-01-04', { sittingNote: 'Local note' })],
    });
    await importBackup(context, { backup: fixtureBackup });

    const { plan } = await previewText(context, readFixtureExport());

    expect([countRecordChanges(plan), plan.profile]).toEqual([0, null]);
  });

  test('changes nothing when its last write fails', async () => {
    const context = await createContext({ checkIns: [buildCheckIn('2027-01-01')] });
    const expected = await selectUserData(context.database);
    context.services.databaseFile.shouldFail = (sql) => sql.includes('INTO thoughtRecords');

    await expect(importBackup(context, { backup: fixtureBackup })).rejects.toThrow();

    expect(await selectUserData(context.database)).toEqual(expected);
  });

  test('keeps a check-in that was saved after the preview', async () => {
    const context = await createContext();
    const preview = await previewText(context, readFixtureExport());
    const checkIn = buildCheckIn('2027-01-04', { updatedAt: '2027-01-04T23:00:00.000Z' });
    await seedRecords(context, { checkIns: [checkIn] });

    await importBackup(context, preview);

    expect((await selectUserData(context.database)).checkIns[0]).toEqual(checkIn);
  });

  test('creates no rest permission for a red check-in dated today', async () => {
    const context = await createContext();
    const checkIns = [buildCheckIn('2027-01-14', { strain: 100 })];

    await importBackup(context, { backup: buildBackup({ checkIns }) });

    expect((await selectUserData(context.database)).restPermissions).toEqual([]);
  });
});
