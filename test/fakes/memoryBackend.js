import { NoAnswer, NotSignedIn } from '../../domain/faults.js';
import { refuseIf } from '../../domain/refusal.js';
import { signInAddress } from '../../domain/usernames.js';
import { DENIED } from './memoryServer.js';
import { createMemoryStream } from './memoryStream.js';

export const passwordOf = (user) => `${user.username} at sea`;

const byDate = (a, b) => (`${a.date} ${a.id}` < `${b.date} ${b.id}` ? -1 : 1);

/** Outlasts a restart of the app, as Auth's own storage does. */
export function createMemoryAuth(server, link) {
  const watchers = new Set();
  const auth = {
    userId: undefined,
    ready: Promise.resolve(),
    become(userId) {
      auth.userId = userId;
      auth.signedInAt = Date.now() / 1000;
      watchers.forEach((watcher) => watcher(userId));
    },
    watch(watcher) {
      watchers.add(watcher);
      auth.ready.then(() => watchers.has(watcher) && watcher(auth.userId));
      return () => watchers.delete(watcher);
    },
    signIn: (...credentials) =>
      link.carry('signIn', credentials, (address, password) => {
        const user = server
          .all('users')
          .find(({ username, orgId }) => signInAddress(username, orgId) === address);
        refuseIf(!(user && password === passwordOf(user)) && 'Username or password incorrect');
        auth.become(user.id);
      }),
    signInWithToken: async (userId) => auth.become(userId),
    signOut: async () => auth.become(undefined),
  };
  return auth;
}

/** Stands in for src/firebase/backend.js. */
export function createMemoryBackend({ server, link, auth }) {
  const hasEnded = ({ userId, signedInAt }) => signedInAt < server.get('users', userId)?.signInsFrom;

  function call(name, data, isOpen = true) {
    const session = { ...auth };
    return link.carry(name, [data ?? {}], (sent) => {
      if (!server.functions[name]) throw new NoAnswer();
      if (!isOpen && hasEnded(session)) throw new NotSignedIn();
      return server.functions[name](sent, session.userId);
    });
  }

  const readDated = (userId, scope, { from, to = '9999', after, limit }) =>
    server
      .query(userId, scope)
      .filter((record) => record.date >= from && record.date <= to)
      .filter((record) => !after || byDate(after, record) < 0)
      .sort(byDate)
      .slice(0, limit);

  function remoteFor({ id: userId }) {
    const asUser =
      (request) =>
      async (...args) => {
        await auth.ready;
        if (auth.userId !== userId) throw new NotSignedIn();
        return request(...args);
      };
    const served = (name, serve) =>
      asUser((...args) =>
        link.carry(name, args, (...sent) => {
          refuseIf(hasEnded(auth) && DENIED);
          return serve(...sent);
        }),
      );
    return {
      call: asUser((name, data) => call(name, data, false)),
      commit: served('commit', (...args) => server.commit(userId, ...args)),
      readLastCommit: served('readLastCommit', (deviceId) => server.readLastCommit(userId, deviceId)),
      read: served('read', (...args) => server.read(userId, ...args)),
      readDated: served('readDated', (...args) => readDated(userId, ...args)),
      ...createMemoryStream(server, link, userId, () => hasEnded(auth)),
    };
  }

  return { auth, call: (name, data) => call(name, data), remoteFor };
}
