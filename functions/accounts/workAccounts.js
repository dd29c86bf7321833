import { db, privateDoc } from '../common/admin.js';

export const workAccountLink = ({ tid, oid }) => privateDoc('workAccounts', tid, oid);

export const linksOf = (userId) => db.collection('workAccounts').where('userId', '==', userId);

/** It reads, so it comes before the transaction's other writes. */
export async function unlinkWorkAccount(transaction, userId) {
  const links = await transaction.get(linksOf(userId));
  for (const { ref } of links.docs) transaction.delete(ref);
}
