import { createContext, use } from 'react';
import type { AppLockController } from './createAppLockController';

export const AppLockContext = createContext<AppLockController | null>(null);

export function useAppLockController(): AppLockController {
  const controller = use(AppLockContext);
  if (!controller) throw new Error('useAppLockController() was called outside AppLockContext');
  return controller;
}
