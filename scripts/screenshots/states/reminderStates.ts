import type { ScreenState } from '../ScreenState';

export const REMINDER_STATES: ScreenState[] = [];
