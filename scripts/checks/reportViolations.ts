/** Prints the result of a check, and sets a failing exit code when it has violations. */
export function reportViolations(checkName: string, violations: string[]): void {
  for (const violation of violations) console.error(`${checkName}: ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
  else console.log(`${checkName}: passed`);
}
