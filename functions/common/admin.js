import { createHash } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

const app = initializeApp();

export const auth = getAuth(app);
export const db = getFirestore(app);

/** A document that only the server reads, named by a hash so that any text can be its key. */
export const privateDoc = (collection, ...key) =>
  db.collection(collection).doc(createHash('sha256').update(JSON.stringify(key)).digest('hex'));

// A read that is repeated after its transaction lost a lock finds it closed, and is answered like a bad request.
function asContention(error) {
  if (error.code === GrpcStatus.INVALID_ARGUMENT && /\btransaction\b/i.test(error.details))
    error.code = GrpcStatus.ABORTED;
  throw error;
}

/** Firestore's own, which then also starts again when two writers met in that way. */
export const runTransaction = (job) =>
  db.runTransaction((transaction) => job(transaction).catch(asContention)).catch(asContention);
