import type { ScreenState } from '../ScreenState';

export const SUBSCRIPTION_STATES: ScreenState[] = [];
