import { transact } from '../common/store.js';
import { writeSignIn } from './writeSignIn.js';

/** Sets a password that is not temporary. Auth then ends the sessions begun with the old one. */
export async function replacePassword(user, password) {
  await writeSignIn(user, password);
  if (!user.mustChangePassword) return;
  await transact(user.orgId, async ({ write }) => write('users', user.id, { mustChangePassword: null }));
}
