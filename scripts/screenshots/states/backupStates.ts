import type { ScreenState, Step } from '../ScreenState';
import { failWrites, fillField, holdReads, runInPage, SETTINGS_TAB, waitForText } from '../steps';

const OPEN_EXPORT: Step[] = [SETTINGS_TAB, 'Export data'];
const OPEN_DELETE_DATA: Step[] = [SETTINGS_TAB, 'Delete all data'];
const CHOOSE_FILE_FROM_WELCOME: Step[] = ['I have a backup', 'Choose a file'];
const CHOOSE_FILE_FROM_SETTINGS: Step[] = [SETTINGS_TAB, 'Restore from a backup', 'Choose a file'];

const holdShareSheet = runInPage(() => {
  preview.fakes.files.shareJsonFile = () => new Promise(() => undefined);
});

const failFileOperations = runInPage(() => {
  preview.fakes.files.isFailing = true;
});

export const BACKUP_STATES: ScreenState[] = [
  { name: 'export', scenario: 'three-months', steps: OPEN_EXPORT },
  {
    name: 'export-loading',
    scenario: 'three-months',
    steps: [SETTINGS_TAB, holdReads, 'Export data'],
  },
  {
    name: 'export-progress',
    scenario: 'three-months',
    steps: [...OPEN_EXPORT, holdShareSheet, 'Export file'],
  },
  { name: 'export-shared', scenario: 'first-day', steps: [...OPEN_EXPORT, 'Export file'] },
  {
    name: 'export-error',
    scenario: 'three-months',
    steps: [...OPEN_EXPORT, failFileOperations, 'Export file'],
  },
  { name: 'import', scenario: 'first-launch', steps: ['I have a backup'] },
  {
    name: 'import-progress',
    scenario: 'import-first-launch',
    steps: ['I have a backup', holdReads, 'Choose a file'],
  },
  { name: 'import-damaged', scenario: 'import-damaged', steps: CHOOSE_FILE_FROM_WELCOME },
  { name: 'import-preview', scenario: 'import-first-launch', steps: CHOOSE_FILE_FROM_WELCOME },
  {
    name: 'import-save-error',
    scenario: 'import-overlap',
    steps: [...CHOOSE_FILE_FROM_SETTINGS, failWrites, 'Restore'],
  },
  { name: 'import-unchanged', scenario: 'import-unchanged', steps: CHOOSE_FILE_FROM_SETTINGS },
  {
    name: 'import-complete',
    scenario: 'import-first-launch',
    steps: [...CHOOSE_FILE_FROM_WELCOME, 'Restore', waitForText('Your records are back')],
  },
  { name: 'delete-data', scenario: 'three-months', steps: OPEN_DELETE_DATA },
  {
    name: 'delete-data-loading',
    scenario: 'three-months',
    steps: [SETTINGS_TAB, holdReads, 'Delete all data'],
  },
  {
    name: 'delete-data-error',
    scenario: 'three-months',
    steps: [
      ...OPEN_DELETE_DATA,
      fillField('Type DELETE to confirm', 'DELETE'),
      failWrites,
      'Delete everything',
    ],
  },
];
