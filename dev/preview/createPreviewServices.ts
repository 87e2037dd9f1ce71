import { randomUUID } from 'expo-crypto';
import { createClock } from '@/platform/createClock';
import { createLifecycleService } from '@/platform/createLifecycleService';
import { createLocaleService } from '@/platform/createLocaleService';
import { createSystemService } from '@/platform/createSystemService';
import type { Services } from '@/services/Services';
import { getDatabaseFileName } from '../databaseFileName';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { applyScenario } from '../scenarios/applyScenario';
import { createBrowserDatabaseFile } from './createBrowserDatabaseFile';
import { createBrowserFileService } from './createBrowserFileService';
import { installPreviewStyles, setFontScale, useFontScale } from './previewStyles';

declare global {
  /** Controls for the screenshot script and the browser console. */
  var preview: { fakes: FakeServices; setFontScale(fontScale: number): void };
}

/** Real SQLite, with stand-ins for what a browser lacks. A scenario also fixes the clock. */
export async function createPreviewServices(scenarioName: string | null): Promise<Services> {
  const fakes = createFakeServices(createBrowserDatabaseFile(getDatabaseFileName(scenarioName)));
  const services = { ...fakes, generateId: randomUUID, useFontScale, TimePicker: FakeTimePicker };
  installPreviewStyles();
  globalThis.preview = { fakes, setFontScale };

  if (scenarioName !== null) {
    await applyScenario(scenarioName, fakes);
    return services;
  }

  return {
    ...services,
    clock: createClock(),
    files: createBrowserFileService(),
    lifecycle: createLifecycleService(),
    locale: createLocaleService(),
    system: createSystemService(),
  };
}
