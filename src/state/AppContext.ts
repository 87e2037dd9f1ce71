import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useSnapshot, type Snapshot } from 'valtio';
import type { Database } from '@/services/Database';
import type { Services } from '@/services/Services';
import type { Store } from './store';

/** The first parameter of every action. There is one per app instance. */
export interface AppContext {
  services: Services;
  database: Database;
  store: Store;
  queryClient: QueryClient;
}

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppContextProvider);
  if (!context) throw new Error('useAppContext() was called outside AppContextProvider');
  return context;
}

/** The component renders again only when a property that it read changes. */
export function useStore(): Snapshot<Store> {
  // A controlled TextInput loses its cursor position unless its value updates synchronously.
  return useSnapshot(useAppContext().store, { sync: true });
}
