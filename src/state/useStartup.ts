import { useEffect, useState } from 'react';
import type { Services } from '@/services/Services';
import type { AppContext } from './AppContext';
import { startApp } from './startApp';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; context: AppContext }
  | { status: 'failed'; error: unknown };

interface Startup {
  state: StartupState;
  /** Closes the database and starts again. */
  restartApp(): Promise<void>;
  /** Renames the database file, then starts again with an empty one. */
  restartWithNewDatabase(): Promise<void>;
}

function runStartup(services: Services): Promise<StartupState> {
  return startApp(services).then(
    (context) => ({ status: 'ready', context }),
    (error: unknown) => ({ status: 'failed', error }),
  );
}

export function useStartup(services: Services): Startup {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    runStartup(services).then(setState);
  }, [services]);

  async function closeDatabase(): Promise<void> {
    if (state.status === 'ready') await state.context.database.close();
  }

  return {
    state,
    async restartApp() {
      await closeDatabase();
      setState(await runStartup(services));
    },
    async restartWithNewDatabase() {
      await closeDatabase();
      await services.databaseFile.archiveFile();
      setState(await runStartup(services));
    },
  };
}
