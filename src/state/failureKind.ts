import { DatabaseError, UnsupportedVersionError } from '@/database/DatabaseError';

export type FailureKind = 'newer_database' | 'database' | 'render';

export function getFailureKind(error: unknown): FailureKind {
  if (error instanceof UnsupportedVersionError) return 'newer_database';
  return error instanceof DatabaseError ? 'database' : 'render';
}
