import type { Services } from '@/services/Services';
import { createBillingService } from './createBillingService';
import { createDeviceServices } from './createDeviceServices';
import { readBuildSettings } from './readBuildSettings';

export function createPlatformServices(databaseFileName = 'caregiver-wellbeing.db'): Services {
  return {
    ...createDeviceServices(databaseFileName),
    billing: createBillingService(readBuildSettings().productIds),
  };
}
