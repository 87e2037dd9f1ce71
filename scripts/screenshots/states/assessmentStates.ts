import type { ScreenState } from '../ScreenState';

export const ASSESSMENT_STATES: ScreenState[] = [];
