import { DISCLAIMER } from '@/content/disclaimer';
import { addDays } from '@/domain/localDate';
import { buildAssessment, buildCheckIn, buildThoughtRecord } from '../../../dev/builders';
import { seedOnboardedUser, seedRecords } from '../../../dev/scenarios/seed';
import { startTestApp } from '../../../test/startTestApp';
import { buildReport, shareReport } from './shareReport';

const CURRENT_DATE = '2027-01-14';
const DEFAULT_OPTIONS = { dayCount: 30, shouldIncludeNotes: false };
const NOTE_OPTIONS = { dayCount: 30, shouldIncludeNotes: true };

async function buildHtml(records, options = DEFAULT_OPTIONS, profileFields = {}) {
  const { context } = await startTestApp(async (seedContext) => {
    await seedOnboardedUser(seedContext, profileFields);
    await seedRecords(seedContext, records);
  });
  return (await buildReport(context, options)).html;
}

function buildNoteRecords(sittingNote, localDate = CURRENT_DATE) {
  return { checkIns: [buildCheckIn(localDate, { sittingNote })] };
}

test.each([
  ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
  ['tea & toast &amp; jam', 'tea &amp; toast &amp;amp; jam'],
  ['</td>', '&lt;/td&gt;'],
])('escapes the note %s', async (note, expected) => {
  expect(await buildHtml(buildNoteRecords(note), NOTE_OPTIONS)).toContain(`<td>${expected}</td>`);
});

test('escapes the first name', async () => {
  const html = await buildHtml({}, DEFAULT_OPTIONS, { firstName: '<img src=x>' });

  expect(html).toContain('&lt;img src=x&gt;');
});

test('omits notes unless shouldIncludeNotes is set', async () => {
  expect(await buildHtml(buildNoteRecords('A private note'))).not.toContain('A private note');
});

test.each([-30, 1])('omits a note dated %i days from today', async (dayOffset) => {
  const records = buildNoteRecords('A private note', addDays(CURRENT_DATE, dayOffset));

  expect(await buildHtml(records, NOTE_OPTIONS)).not.toContain('A private note');
});

test('is the same with and without thought records', async () => {
  const records = buildNoteRecords('A note');
  const thoughtRecords = [buildThoughtRecord(CURRENT_DATE)];

  expect(removeGeneratedIds(await buildHtml({ ...records, thoughtRecords }, NOTE_OPTIONS))).toBe(
    removeGeneratedIds(await buildHtml(records, NOTE_OPTIONS)),
  );
});

/** echarts numbers its instances and CSS classes globally. */
function removeGeneratedIds(html) {
  return html.replace(/zr\d+[\w-]*/g, '');
}

test('counts the red days among the check-ins of the window', async () => {
  const checkIns = [
    buildCheckIn(addDays(CURRENT_DATE, -30), { strain: 90 }),
    buildCheckIn(addDays(CURRENT_DATE, -29), { strain: 65 }),
    buildCheckIn(CURRENT_DATE, { strain: 60 }),
  ];

  expect(await buildHtml({ checkIns })).toContain('<b>1 <small>of 2</small></b>Days of high');
});

test('names the red band by its strain level', async () => {
  const html = await buildHtml({ checkIns: [buildCheckIn(CURRENT_DATE, { strain: 90 })] });

  expect(html).toContain('Average strain: high');
  expect(html).not.toContain('Running low');
});

test('lists the latest 4 assessments and states the total', async () => {
  const assessments = [1, 2, 3, 4, 5].map((day) => buildAssessment(`2027-01-0${day}`));

  const html = await buildHtml({ assessments });

  expect(html.match(/Jan \d, 2027/g)).toEqual([2, 3, 4, 5].map((day) => `Jan ${day}, 2027`));
  expect(html).toContain('The latest 4 of 5.');
});

test('attributes the assessment scores', async () => {
  expect(await buildHtml({ assessments: [buildAssessment(CURRENT_DATE)] })).toContain('ProQOL');
});

test('has the disclaimer', async () => {
  expect(await buildHtml({})).toContain(DISCLAIMER);
});

test('states that caring has ended', async () => {
  const html = await buildHtml({}, DEFAULT_OPTIONS, { hasCaringEnded: true });

  expect(html).toContain('Cared for a parent; caring has ended');
});

test('reports sustained strain', async () => {
  const { context } = await startTestApp('sustained-strain');

  expect((await buildReport(context, DEFAULT_OPTIONS)).html).toContain('Strain has stayed high.');
});

test('reports rising strain', async () => {
  const { context } = await startTestApp('rising-strain');

  expect((await buildReport(context, DEFAULT_OPTIONS)).html).toContain('Strain is rising.');
});

test('names the file with the current date', async () => {
  const { context, fakes } = await startTestApp('three-months');

  await shareReport(context, DEFAULT_OPTIONS);

  expect(fakes.files.pdfFiles).toMatchObject([{ fileName: 'wellbeing-summary-2027-01-14.pdf' }]);
});

test("uses the paper size of the device's region, not of its language", async () => {
  const { context, fakes } = await startTestApp('three-months');
  const settings = { ...fakes.locale.getSettings(), languageTag: 'en-US', regionCode: 'GB' };
  fakes.locale.getSettings = () => settings;

  await shareReport(context, DEFAULT_OPTIONS);

  expect(fakes.files.pdfFiles).toMatchObject([{ paperSize: 'a4' }]);
});
