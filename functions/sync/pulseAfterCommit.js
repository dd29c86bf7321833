import { onDocumentWritten } from 'firebase-functions/firestore';
import { hasPulses } from '../../domain/pulses.js';
import { TABLES } from '../../domain/tables/index.js';
import { db } from '../common/admin.js';
import { recordsOf, writePulses } from '../common/store.js';
import { announceCommit } from '../finance/announceCommit.js';

const OWNED = Object.keys(TABLES).filter((table) => TABLES[table].owner && hasPulses(table));

/**
 * Writes the pulses for what an owner has committed, with any version of the app. It runs once for a commit of
 * any size, on the device's note of it, and finds the records by the `syncedAt` that they share with that note.
 */
export const pulseAfterCommit = onDocumentWritten(
  { document: 'organisations/{orgId}/devices/{noteId}', retry: true },
  async ({ data: { after: note }, params: { orgId } }) => {
    if (!note.exists) return;
    const inCommit = [['syncedAt', '==', note.get('syncedAt')]];
    const { list } = recordsOf(orgId);
    const changed = await Promise.all(
      OWNED.map(async (table) => (await list(table, inCommit)).map((record) => [table, record])),
    );
    const batch = db.batch();
    writePulses(batch, orgId, changed.flat(), { deviceId: note.id.split('_').at(-1) });
    await batch.commit();
    await announceCommit(orgId, note.get('userId'), changed.flat());
  },
);
