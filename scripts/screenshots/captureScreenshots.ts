import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { chromium } from 'playwright-core';
import { findChromium } from '../findChromium';
import { ALL_STATES } from './allStates';
import { buildPreview, captureState, OUTPUT_DIRECTORY } from './captureState';
import { startPreviewServer } from './startPreviewServer';

/** Captures each state whose name contains one of `filters`, or all of them. */
async function captureScreenshots(filters: string[]): Promise<void> {
  const pendingStates = ALL_STATES.filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
  if (pendingStates.length === 0) throw new Error(`No state name contains: ${filters.join(', ')}`);
  if (filters.length === 0) rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

  const executablePath = findChromium();
  const { url, stopServer } = await startPreviewServer();
  process.on('exit', stopServer);
  const browser = await chromium.launch({ executablePath });
  await buildPreview(browser, url);

  async function captureRemainingStates(): Promise<void> {
    for (let state = pendingStates.shift(); state; state = pendingStates.shift()) {
      try {
        await captureState(browser, url, state);
        console.log(`ok   ${state.name}`);
      } catch (error) {
        console.error(`FAIL ${state.name}\n${error}`);
        process.exitCode = 1;
      }
    }
  }

  const workerCount = Number(process.env.SCREENSHOT_WORKER_COUNT ?? availableParallelism());
  await Promise.all(Array.from({ length: workerCount }, captureRemainingStates));
  await browser.close();
  stopServer();
}

captureScreenshots(process.argv.slice(2));
