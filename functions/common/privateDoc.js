import { createHash } from 'node:crypto';
import { db } from './admin.js';

/** A document that only the server reads, named by a hash so that any text can be its key. */
export const privateDoc = (collection, ...key) =>
  db.collection(collection).doc(createHash('sha256').update(JSON.stringify(key)).digest('hex'));
