import type { ScreenState } from '../ScreenState';

export const BACKUP_STATES: ScreenState[] = [];
