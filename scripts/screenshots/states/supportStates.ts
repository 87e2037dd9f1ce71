import type { ScreenState } from '../ScreenState';

export const SUPPORT_STATES: ScreenState[] = [];
