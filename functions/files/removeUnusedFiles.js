import { onSchedule } from 'firebase-functions/scheduler';
import { parseFilePath, UNUSED_FILE_LIFE } from '../../domain/files.js';
import { successionOf } from '../../domain/records.js';
import { filesOf, TABLES } from '../../domain/tables/index.js';
import { forEachFleet } from '../common/forEachFleet.js';
import { recordsOf } from '../common/store.js';
import { EXPORT_LIFE, EXPORTS } from '../exports/jobs.js';
import { BUCKET_SECRETS, deleteFile, listFiles } from './bucket.js';
import { PIECES } from './pieces.js';

async function isNeeded(orgId, path, now) {
  if (path.startsWith(PIECES) || path.startsWith(EXPORTS)) return false;
  const { table, recordId } = parseFilePath(path) ?? {};
  // What this version did not put there is not its to remove.
  if (!TABLES[table]?.files) return true;
  const { get, list } = recordsOf(orgId);
  const record = (await successionOf(get, table, recordId)).find((each) =>
    filesOf(table, each).includes(path),
  );
  const isLongDeleted = !TABLES[table].restorable && now - record?.deletedAt > UNUSED_FILE_LIFE;
  if (record) return !isLongDeleted;
  const mentions = await Promise.all([
    list('history', [['expenseId', '==', recordId]]),
    list('notifications', [['lostEdit.id', '==', recordId]]),
  ]);
  return JSON.stringify(mentions.flat().filter(({ deletedAt }) => !deletedAt)).includes(path);
}

async function tidyFleet(orgId) {
  const now = Date.now();
  for await (const files of listFiles(orgId)) {
    // A file goes up before its record, which may still be waiting on a device at sea.
    const old = files.filter(
      ({ path, storedAt }) => now - storedAt > (path.startsWith(EXPORTS) ? EXPORT_LIFE : UNUSED_FILE_LIFE),
    );
    await Promise.all(
      old.map(async ({ path }) => (await isNeeded(orgId, path, now)) || deleteFile(orgId, path)),
    );
  }
}

/** Removes the files that no record, history line, lost edit or waiting change can need, old pieces and exports. */
export const removeUnusedFiles = onSchedule(
  {
    schedule: '0 3 * * 0',
    timeZone: 'Etc/UTC',
    retryCount: 3,
    timeoutSeconds: 1800,
    secrets: BUCKET_SECRETS,
  },
  () => forEachFleet(tidyFleet),
);
