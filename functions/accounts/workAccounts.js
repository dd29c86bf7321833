import { db, privateDoc } from '../common/admin.js';

export const workAccountLink = ({ tid, oid }) => privateDoc('workAccounts', tid, oid);

export const linksOf = (userId) => db.collection('workAccounts').where('userId', '==', userId);

/** Makes `link` the member's only work account, or with none unlinks theirs. It reads, so it comes before other writes. */
export async function setWorkAccount({ transaction, write }, userId, link) {
  const links = await transaction.get(linksOf(userId));
  for (const { ref } of links.docs) transaction.delete(ref);
  if (link) transaction.set(link, { userId });
  write('users', userId, { hasWorkAccount: Boolean(link) || null });
}
