export const MAX_BYTECODE_BYTE_COUNT = 5_500_000;

/** Metro writes each source path relative to the workspace root, with a leading slash. */
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\//;
const ENTRY_MODULE_PATH = '/index.ts';

export interface Bundle {
  platform: string;
  bytecodeByteCount: number;
  /** The `sources` of the bundle's source map. */
  modulePaths: string[];
}

export function findBundleViolations(bundle: Bundle): string[] {
  const violations = bundle.modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `contains the development module ${modulePath}`);

  // Without this, a change in Metro's path format would make the rule above match nothing.
  if (!bundle.modulePaths.includes(ENTRY_MODULE_PATH)) {
    violations.push(`does not contain the production entry ${ENTRY_MODULE_PATH}`);
  }
  if (bundle.bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    violations.push(
      `has ${bundle.bytecodeByteCount} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  return violations.map((violation) => `the ${bundle.platform} bundle ${violation}`);
}
