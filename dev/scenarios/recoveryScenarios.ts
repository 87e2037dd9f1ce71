import type { Scenario } from './seed';

export const RECOVERY_SCENARIOS: Record<string, Scenario> = {
  // Only the reply is changed. A stored user_version would keep the next scenario from opening the file.
  async 'newer-database'({ fakes: { databaseFile } }) {
    const { openConnection } = databaseFile;
    databaseFile.openConnection = async () => {
      const connection = await openConnection();
      // Start again opens a second connection, which must work.
      databaseFile.openConnection = openConnection;
      return {
        ...connection,
        selectRows: () => connection.selectRows('SELECT 99 AS user_version'),
      };
    };
  },
};
