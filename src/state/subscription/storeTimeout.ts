export const STORE_TIMEOUT_MS = 15_000;

/** Rejects after `STORE_TIMEOUT_MS`. `request` keeps running, so a late reply still has its effect. */
export function withStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`The store did not reply within ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
