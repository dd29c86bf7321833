import { GrpcStatus } from 'firebase-admin/firestore';
import { db } from './admin.js';

// A read that is repeated after its transaction lost a lock finds it closed, and is answered like a bad request.
function asContention(error) {
  if (error.code === GrpcStatus.INVALID_ARGUMENT && /\btransaction\b/i.test(error.details))
    error.code = GrpcStatus.ABORTED;
  throw error;
}

/** Firestore's own, which then also starts again when two writers met in that way. */
export const runTransaction = (job) =>
  db.runTransaction((transaction) => job(transaction).catch(asContention)).catch(asContention);
