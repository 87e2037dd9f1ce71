import { DIMENSIONS } from '@/domain/checkIn';

/** The name of a button, or the name and role of another control. */
type Step = string | RegExp | [name: string | RegExp, role: string];

/** `route` is the route that the steps lead to, or the tab's name. `variant` tells its cases apart. */
type ScreenCase = [route: string, variant: string, scenario: string, steps: Step[]];

const TOOLS_TAB = ['Tools', 'tab'];
const TRENDS_TAB = ['Trends', 'tab'];
const SETTINGS_TAB = ['Settings', 'tab'];
const OPEN_ASSESSMENT = [TOOLS_TAB, 'Compassion fatigue'];
const OPEN_RESULT = [TOOLS_TAB, 'Past results', /^December \d+, 2026/];
const OPEN_RECORD_LIST = [TOOLS_TAB, 'Guilt thought records'];
const OPEN_RECORD = [...OPEN_RECORD_LIST, /^Resentment, /];
const CHOOSE_BACKUP = ['I have a backup', 'Choose a file'];

/** One case for each of the `stepCount` steps that Next leads through, from the end of `steps`. */
function listFormSteps(
  [route, variant, scenario, steps]: ScreenCase,
  stepCount: number,
): ScreenCase[] {
  return Array.from({ length: stepCount }, (_, stepIndex) => [
    route,
    `${variant} ${stepIndex + 1}`,
    scenario,
    [...steps, ...Array(stepIndex).fill('Next')],
  ]);
}

export const SCREEN_CASES: ScreenCase[] = [
  ...listFormSteps(['Welcome', 'card', 'first-launch', []], 3),
  ['StartTrial', 'offer', 'trial-offer', []],
  ['Today', 'before the check-in', 'rising-strain', []],
  ['Today', 'with the Rest card', 'rest-needed', []],
  ['Today', 'with the reminder offer', 'reminder-offer', []],
  ['Tools', 'with records', 'three-months', [TOOLS_TAB]],
  ['Tools', 'as the paywall', 'trial-ended', [TOOLS_TAB]],
  ['Trends', 'empty', 'first-day', [TRENDS_TAB]],
  ['Trends', 'with a selected point', 'rising-strain', [TRENDS_TAB, /January 12\. Strain/]],
  ['Settings', 'with the reminder on', 'reminder-on', [SETTINGS_TAB]],
  ...listFormSteps(['CheckIn', 'card', 'checked-in', ['Edit']], DIMENSIONS.length),
  ['CheckInResult', 'with the Rest card', 'rest-needed', [/^Today's strain/]],
  ['Rest', 'permission', 'rest-needed', [/permission to stop/]],
  ['History', 'with a check-in', 'history', [/^Tuesday:/]],
  ['History', 'with the year list', 'history', [/^Tuesday:/, 'January 2027']],
  ['AssessmentIntro', 'new', 'first-day', OPEN_ASSESSMENT],
  ['Assessment', 'card', 'assessment-draft', OPEN_ASSESSMENT],
  ['Assessment', 'last card', 'assessment-skipped-item', OPEN_ASSESSMENT],
  ['AssessmentHistory', 'with results', 'assessment-history', [TOOLS_TAB, 'Past results']],
  ['AssessmentResult', 'typical', 'assessment-history', OPEN_RESULT],
  ['AssessmentHelp', 'severe', 'assessment-retake', [...OPEN_RESULT, 'What might help']],
  ['ThoughtRecordList', 'with records', 'thought-records', OPEN_RECORD_LIST],
  ['ThoughtRecord', 'completed', 'thought-records', OPEN_RECORD],
  ['ThoughtRecordEditor', 'guilt type', 'first-day', [...OPEN_RECORD_LIST, 'New record']],
  ...listFormSteps(
    ['ThoughtRecordEditor', 'answer', 'thought-records', [...OPEN_RECORD, /^What happened/]],
    6,
  ),
  ['Breathing', 'running', 'first-day', ['Breathe']],
  ...listFormSteps(['SelfCompassion', 'step', 'balanced-thoughts', ['Be kind to yourself']], 3),
  ['HelpRequest', 'suggested', 'first-day', ['Ask for help']],
  ['Report', 'options', 'three-months', [TRENDS_TAB, 'Share a summary']],
  ['Paywall', 'with plans', 'trial-ending', [/^Your trial ends/]],
  ['Subscription', 'active', 'subscribed', [SETTINGS_TAB, 'Subscription']],
  ['Profile', 'form', 'first-day', [SETTINGS_TAB, 'Profile']],
  ['YourRecords', 'links', 'first-day', [SETTINGS_TAB, 'Your records']],
  ['Export', 'with records', 'first-weeks', [SETTINGS_TAB, 'Export data']],
  ['DeleteData', 'form', 'first-weeks', [SETTINGS_TAB, 'Delete all data']],
  ['Disclaimer', 'text', 'first-day', [SETTINGS_TAB, 'Disclaimer']],
  ['Attribution', 'text', 'first-day', [SETTINGS_TAB, 'Attribution']],
  ['Privacy', 'text', 'first-day', [SETTINGS_TAB, 'Privacy']],
  ['Crisis', 'with a contact', 'support-contact', ['In crisis?']],
  ['SupportContact', 'form', 'support-contact', ['In crisis?', 'Edit contact']],
  ['Import', 'file step', 'first-launch', ['I have a backup']],
  ['Import', 'preview step', 'import-first-launch', CHOOSE_BACKUP],
  ['Import', 'result step', 'import-first-launch', [...CHOOSE_BACKUP, 'Restore']],
];
