/** A failed SQLite call. Parameters are bound, so `message` never contains the user's text. */
export class DatabaseError extends Error {
  override name = 'DatabaseError';
}

export class UnsupportedVersionError extends DatabaseError {
  override name = 'UnsupportedVersionError';

  constructor(userVersion: number, supportedVersion: number) {
    super(`user_version ${userVersion} is newer than supported version ${supportedVersion}`);
  }
}

export function throwDatabaseError(cause: unknown): never {
  throw new DatabaseError(String(cause), { cause });
}
