import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 180_000;

interface PreviewServer {
  url: string;
  stopServer(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the dev server on a free port, unless `PREVIEW_URL` names one that is running. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stopServer: () => undefined };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--offline', '--port', String(port)],
    {
      env: {
        ...process.env,
        CI: '1',
        BROWSER: 'none',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (server.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return { url, stopServer: () => void server.kill() };
    await sleep(500);
  }
  server.kill();
  throw new Error(`The dev server did not answer at ${url} (exit code ${server.exitCode})`);
}
