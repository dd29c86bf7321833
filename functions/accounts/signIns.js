import { signInAddress } from '../../domain/usernames.js';
import { auth } from '../common/admin.js';
import { readUser } from '../common/callable.js';
import { transact } from '../common/store.js';

const addressOf = (user) => signInAddress(user.username, user.orgId);

// Anyone with the API key can register an address, or move their own account to one. Such an account is
// never adopted: a stranger's is deleted, and a member's goes back to the address of their username.
async function evict(account) {
  const member = await readUser(account.uid);
  await (member ? auth.updateUser(account.uid, { email: addressOf(member) }) : auth.deleteUser(account.uid));
}

/** Makes the user's Auth account exist under their username, with a new `password` if one is given. */
export async function writeSignIn(user, password) {
  const email = addressOf(user);
  const { users: accounts } = await auth.getUsers([{ uid: user.id }, { email }]);
  const own = accounts.find((account) => account.uid === user.id);
  const other = accounts.find((account) => account.uid !== user.id);
  if (other) await evict(other);

  const fields = { ...(own?.email !== email && { email }), ...(password && { password }) };
  if (!own) await auth.createUser({ uid: user.id, ...fields });
  else if (Object.keys(fields).length) await auth.updateUser(user.id, fields);
}

/** Sets a password that is not temporary. Auth then ends the sessions begun with the old one. */
export async function replacePassword(user, password) {
  await writeSignIn(user, password);
  if (!user.mustChangePassword) return;
  await transact(user.orgId, async ({ write }) => write('users', user.id, { mustChangePassword: null }));
}
