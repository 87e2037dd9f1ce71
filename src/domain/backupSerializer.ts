import { BACKUP_FORMAT, BACKUP_VERSION, LIST_NAMES, type UserData } from './backup';
import type { Timestamp } from './timestamp';

const RECORDS_PER_CHUNK = 500;

/** Yields one JSON document in chunks of bounded size, with one record per line. */
export async function* serializeBackup(
  userData: UserData,
  exportedAt: Timestamp,
): AsyncGenerator<string> {
  yield `{
  "format": "${BACKUP_FORMAT}",
  "version": ${BACKUP_VERSION},
  "exportedAt": "${exportedAt}",
  "profile": ${JSON.stringify(userData.profile)}`;

  for (const listName of LIST_NAMES) {
    const records = userData[listName];
    yield `,\n  "${listName}": [`;
    for (let offset = 0; offset < records.length; offset += RECORDS_PER_CHUNK) {
      const lines = records
        .slice(offset, offset + RECORDS_PER_CHUNK)
        .map((record) => `\n    ${JSON.stringify(record)}`);
      yield (offset > 0 ? ',' : '') + lines.join(',');
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}
