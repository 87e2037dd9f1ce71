import type { ScreenState } from '../ScreenState';

export const THOUGHT_RECORD_STATES: ScreenState[] = [];
