import type { ScreenState } from './ScreenState';
import { DAILY_STATES } from './states/dailyStates';
import { ASSESSMENT_STATES } from './states/assessmentStates';
import { THOUGHT_RECORD_STATES } from './states/thoughtRecordStates';
import { TREND_STATES } from './states/trendStates';
import { SUBSCRIPTION_STATES } from './states/subscriptionStates';
import { REMINDER_STATES } from './states/reminderStates';
import { SETTINGS_STATES } from './states/settingsStates';
import { BACKUP_STATES } from './states/backupStates';
import { SUPPORT_STATES } from './states/supportStates';

export const ALL_STATES: ScreenState[] = [
  ...DAILY_STATES,
  ...ASSESSMENT_STATES,
  ...THOUGHT_RECORD_STATES,
  ...TREND_STATES,
  ...SUBSCRIPTION_STATES,
  ...REMINDER_STATES,
  ...SETTINGS_STATES,
  ...BACKUP_STATES,
  ...SUPPORT_STATES,
];
