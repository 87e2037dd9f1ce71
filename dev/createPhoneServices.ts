import { createDeviceServices } from '@/platform/createDeviceServices';
import type { Services } from '@/services/Services';
import { getDatabaseFileName } from './databaseFileName';
import { createFakeServices } from './fakes/createFakeServices';
import { applyScenario } from './scenarios/applyScenario';

/** The real adapters, with a fake store. */
export async function createPhoneServices(scenarioName: string | null): Promise<Services> {
  const deviceServices = createDeviceServices(getDatabaseFileName(scenarioName));
  const fakes = createFakeServices(deviceServices.databaseFile);
  fakes.clock.setNow(deviceServices.clock.getNow());
  if (scenarioName !== null) await applyScenario(scenarioName, fakes);
  return { ...deviceServices, billing: fakes.billing, databaseFile: fakes.databaseFile };
}
