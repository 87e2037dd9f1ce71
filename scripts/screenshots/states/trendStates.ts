import type { ScreenState } from '../ScreenState';

export const TREND_STATES: ScreenState[] = [];
