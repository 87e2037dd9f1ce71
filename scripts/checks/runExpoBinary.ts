import { execFileSync } from 'node:child_process';

/** Runs a binary of the expo package in offline mode and returns its standard output. */
export function runExpoBinary(binaryName: 'cli' | 'autolinking', args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${binaryName}`), ...args], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
