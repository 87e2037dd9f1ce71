import { useEffect, useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { App } from '@/App';
import type { Services } from '@/services/Services';

async function createDevServices(launchUrl: string | null): Promise<Services> {
  const scenarioName = launchUrl?.match(/[?&]scenario=([\w-]+)/)?.[1] ?? null;
  // Loaded on demand, because the phone's adapters import native modules that a browser lacks.
  if (Platform.OS === 'web') {
    const { createPreviewServices } = await import('./preview/createPreviewServices');
    return createPreviewServices(scenarioName);
  }
  const { createPhoneServices } = await import('./createPhoneServices');
  return createPhoneServices(scenarioName);
}

/** The app with stand-ins. `?scenario=<name>` in the launch URL selects a scenario. */
export function DevApp(): ReactNode {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    Linking.getInitialURL().then(createDevServices).then(setServices);
  }, []);

  return services && <App services={services} />;
}
