import { startApp } from '@/state/startApp';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { applyScenario } from '../dev/scenarios/applyScenario';
import type { Scenario } from '../dev/scenarios/seed';
import { createTestDatabaseFile } from './createTestDatabaseFile';

/** Starts the state layer on real SQLite without rendering, to test actions. */
export async function startTestApp(scenario: string | Scenario = 'first-day') {
  const databaseFile = createTestDatabaseFile();
  const fakes = createFakeServices(databaseFile);
  await applyScenario(scenario, fakes);
  return { context: await startApp(fakes), fakes, selectRows: databaseFile.selectRows };
}
