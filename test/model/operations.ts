import * as fc from 'fast-check';
import { createAssessmentDraft } from '@/domain/assessmentDraft';
import { createCheckInDraft } from '@/domain/checkInDraft';
import { EMPTY_INPUT } from '@/domain/thoughtRecordInput';
import { completeAssessment, deleteAssessment } from '@/state/assessments/assessmentActions';
import { exportBackup } from '@/state/backup/exportBackup';
import { importBackup, previewImport } from '@/state/backup/importBackup';
import { deleteCheckIn } from '@/state/checkIns/deleteCheckIn';
import { saveCheckIn } from '@/state/checkIns/saveCheckIn';
import { answerRestPermission } from '@/state/restPermissions';
import { startApp } from '@/state/startApp';
import {
  deleteThoughtRecord,
  writeThoughtRecord,
} from '@/state/thoughtRecords/thoughtRecordActions';
import { buildCheckIn, buildThoughtRecord } from '../../dev/builders';
import { calculateUpdatedAtMs, copyExpectedRecords, mergeExpectedRecords } from './expectedRecords';

// An operation runs an action, and changes `expected` only after the action has resolved.

const ZONES = ['America/Los_Angeles', 'Europe/London', 'Pacific/Auckland', 'Asia/Kolkata'];
const recordId = fc.constantFrom('a', 'b', 'c', 'd');
const repeatCount = fc.integer({ min: 1, max: 45 });

/** Up to 450 characters and 1,215 bytes, so that a few records fill a database page. */
function buildText(count: number) {
  return `😴'疲れた"疲れた\n`.repeat(count);
}

function pickKey(records: Map<string, unknown>, index: number) {
  return [...records.keys()][index % records.size] ?? '2000-01-01';
}

const WRITE_OPERATIONS = {
  saveCheckIn: {
    input: fc.record({ termSum: fc.nat(20), noteLength: fc.option(repeatCount, { freq: 3 }) }),
    async run({ context, fakes, expected }, { termSum, noteLength }) {
      const now = fakes.clock.getNow();
      const localDate = now.toISODate();
      const [strain, note] = [termSum * 5, noteLength && buildText(noteLength)];
      await saveCheckIn(
        context,
        createCheckInDraft(buildCheckIn(localDate, { strain, sittingNote: note }), now),
      );
      const updatedAtMs = calculateUpdatedAtMs(now.toMillis(), expected.checkIns.get(localDate));
      expected.checkIns.set(localDate, { strain, note, updatedAtMs });
    },
  },
  deleteCheckIn: {
    input: fc.nat(20),
    async run({ context, expected }, index) {
      const localDate = pickKey(expected.checkIns, index);
      await deleteCheckIn(context, localDate);
      expected.checkIns.delete(localDate);
    },
  },
  acceptRest: {
    input: fc.nat(20),
    run: ({ context, expected }, index) =>
      answerRestPermission(context, {
        localDate: pickKey(expected.checkIns, index),
        response: 'accepted',
      }),
  },
  writeThoughtRecord: {
    input: fc.record({ id: recordId, textLength: repeatCount, shouldComplete: fc.boolean() }),
    async run({ context, fakes, expected }, { id, textLength, shouldComplete }) {
      const text = buildText(4 * textLength);
      const input = {
        ...EMPTY_INPUT,
        ...buildThoughtRecord('2027-01-14', { balancedThought: text }),
      };
      await writeThoughtRecord(context, { id, input, shouldComplete });
      const updatedAtMs = calculateUpdatedAtMs(
        fakes.clock.getNow().toMillis(),
        expected.thoughtRecords.get(id),
      );
      expected.thoughtRecords.set(id, {
        text,
        status: shouldComplete ? 'complete' : 'draft',
        updatedAtMs,
      });
    },
  },
  deleteThoughtRecord: {
    input: recordId,
    async run({ context, expected }, id) {
      await deleteThoughtRecord(context, id);
      expected.thoughtRecords.delete(id);
    },
  },
  completeAssessment: {
    input: fc.integer({ min: 1, max: 5 }),
    async run({ context, fakes, expected }, answer) {
      const draft = createAssessmentDraft(
        fakes.generateId(),
        'instrument',
        '2027-01-14T00:00:00.000Z',
      );
      await completeAssessment(context, { ...draft, answers: draft.answers.map(() => answer) });
      expected.assessments.set(draft.id, { csScore: 10 * answer });
    },
  },
  deleteAssessment: {
    input: fc.nat(20),
    async run({ context, expected }, index) {
      const id = pickKey(expected.assessments, index);
      await deleteAssessment(context, id);
      expected.assessments.delete(id);
    },
  },
  exportBackup: {
    input: fc.constant(null),
    async run({ context, fakes, expected, backups }) {
      await exportBackup(context);
      backups.push({
        text: fakes.files.jsonFiles.at(-1).text,
        records: copyExpectedRecords(expected),
      });
    },
  },
  importBackup: {
    input: fc.nat(20),
    async run({ context, fakes, expected, backups }, index) {
      const backup = backups[index % backups.length];
      if (!backup) return;
      fakes.files.pickResult = { status: 'picked', text: backup.text };
      await importBackup(context, await previewImport(context));
      mergeExpectedRecords(expected, backup.records);
    },
  },
};

const DEVICE_OPERATIONS = {
  restartApp: {
    input: fc.constant(null),
    async run(system) {
      await system.context.database.close();
      system.context = await startApp(system.fakes);
    },
  },
  moveClock: {
    input: fc.integer({ min: -48, max: 96 }),
    run: ({ fakes }, hours) => fakes.clock.setNow(fakes.clock.getNow().plus({ hours })),
  },
  changeZone: {
    input: fc.constantFrom(...ZONES),
    run: ({ fakes }, zone) => fakes.clock.setNow(fakes.clock.getNow().setZone(zone)),
  },
  /** SQLite raises the limit to the current size, then reports SQLITE_FULL until the next restart. */
  fillDisk: {
    input: fc.constant(null),
    run: ({ context }) => context.database.runScript('PRAGMA max_page_count = 1'),
  },
};

export const OPERATIONS = { ...WRITE_OPERATIONS, ...DEVICE_OPERATIONS };

/** `failingStatementIndex` selects the statement of the operation that fails, if any. */
export const stepArbitrary = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { input }]) => ({
    weight: name === 'saveCheckIn' || name === 'moveClock' ? 4 : 1,
    arbitrary: fc.record({
      name: fc.constant(name),
      input,
      failingStatementIndex:
        name in WRITE_OPERATIONS
          ? fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, fc.nat(14))
          : fc.constant(null),
    }),
  })),
);
