import type { Page } from 'playwright-core';

/**
 * Records page errors, console errors and requests to a host other than that of `previewUrl`.
 * The returned function lists them, and reports an `expectedConsoleError` that has not occurred.
 */
export function collectProblems(
  page: Page,
  previewUrl: string,
  expectedConsoleError?: RegExp,
): () => string[] {
  const problems: string[] = [];
  let isExpectedErrorMissing = expectedConsoleError !== undefined;

  page.on('pageerror', (error) => problems.push(`Page error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    if (expectedConsoleError?.test(message.text())) isExpectedErrorMissing = false;
    else problems.push(`Console error: ${message.text()}`);
  });
  page.context().on('request', (request) => {
    const { protocol, host } = new URL(request.url());
    if (protocol.startsWith('http') && host !== new URL(previewUrl).host) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });

  return () =>
    isExpectedErrorMissing
      ? [...problems, `No console error matched ${expectedConsoleError}`]
      : problems;
}
