import { createContext, use } from 'react';
import type { Services } from '@/services/Services';

/** Available before the database opens, unlike `AppContext`, so the error screens can use it. */
export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices() was called outside ServicesContext');
  return services;
}
