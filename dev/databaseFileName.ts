/** A scenario replaces its database at each launch, so it never uses the persistent one. */
export function getDatabaseFileName(scenarioName: string | null): string {
  return scenarioName === null ? 'development.db' : 'scenario.db';
}
