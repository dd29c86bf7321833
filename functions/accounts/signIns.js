import { signInAddress } from '../../domain/usernames.js';
import { auth } from '../common/admin.js';
import { readUser } from '../common/store.js';

const addressOf = (user) => signInAddress(user.username, user.orgId);

// Anyone with the API key can register an address, or move their own account to one. Such an account is
// never adopted: a stranger's is deleted, and a member's goes back to the address of their username.
async function evict(account) {
  const member = await readUser(account.uid);
  await (member ? auth.updateUser(account.uid, { email: addressOf(member) }) : auth.deleteUser(account.uid));
}

/** Makes the user's Auth account exist under their username and no other provider, with a new `password` if one is given. */
export async function writeSignIn(user, password) {
  const email = addressOf(user);
  const { users: accounts } = await auth.getUsers([{ uid: user.id }, { email }]);
  const own = accounts.find((account) => account.uid === user.id);
  const other = accounts.find((account) => account.uid !== user.id);
  if (other) await evict(other);

  const foreign = own?.providerData.map(({ providerId }) => providerId).filter((id) => id !== 'password');
  const fields = {
    ...(own?.email !== email && { email }),
    ...(password && { password }),
    ...(foreign?.length && { providersToUnlink: foreign }),
  };
  if (!own) await auth.createUser({ uid: user.id, ...fields });
  else if (Object.keys(fields).length) await auth.updateUser(user.id, fields);
}
