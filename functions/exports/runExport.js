import { onDocumentCreated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { Refusal, refuseIf } from '../../domain/refusal.js';
import { readUser } from '../common/store.js';
import { BUCKET_SECRETS, writeInParts } from '../files/bucket.js';
import { EXPORT_SECONDS, EXPORTS } from './jobs.js';

const SAYS_EVERY = 1000;

// Loaded only here, to keep them out of every other function's cold start.
const MAKERS = {
  report: async () => (await import('./report/index.js')).ownersReport,
  receipts: async () => (await import('./archives.js')).receiptsArchive,
  fleet: async () => (await import('./archives.js')).fleetArchive,
};

/** Gives `say(stage, { done, total })`, which notes how far the job has come, and stops it if it has been cancelled. */
function reporterFor(job) {
  let last = {};
  return async (stage, counts) => {
    if (stage === last.stage && Date.now() - last.at < SAYS_EVERY) return;
    last = { stage, at: Date.now() };
    refuseIf((await job.get()).get('failure'));
    await job.update({ progress: { stage, ...counts } });
  };
}

export const runExport = onDocumentCreated(
  {
    document: 'exports/{id}',
    secrets: BUCKET_SECRETS,
    memory: '2GiB',
    concurrency: 1,
    timeoutSeconds: EXPORT_SECONDS,
  },
  async ({ data: created }) => {
    const [job, asked] = [created.ref, JSON.parse(created.get('asked'))];
    try {
      const [user, say] = [await readUser(created.get('userId')), reporterFor(job)];
      await say('Reading the records');
      const make = await MAKERS[asked.kind]();
      const { name, type, chunks } = await make(asked, { user, say });
      await job.update({
        file: { name, size: await writeInParts(user.orgId, EXPORTS + job.id, chunks, type) },
      });
    } catch (error) {
      if (!(error instanceof Refusal)) logger.error(`An export of the kind ${asked.kind} failed`, error);
      await job.update({
        failure: error instanceof Refusal ? error.message : 'The server could not make this file. Try again.',
      });
    }
  },
);
