import { NoAnswer, NotSignedIn } from '../../domain/faults.js';
import { refuseIf } from '../../domain/refusal.js';
import { signInAddress } from '../../domain/usernames.js';
import { createMeter } from '../../src/sync/meter.js';
import { fileWith } from './memoryBucket.js';
import { weigh } from './memoryLink.js';
import { DENIED } from './memoryServer.js';
import { createMemoryStream } from './memoryStream.js';

export const passwordOf = (user) => `${user.username} at sea`;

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
  const meter = createMeter(() => Date.now());
  const hasEnded = ({ userId, signedInAt }) => signedInAt < server.get('users', userId)?.signInsFrom;

  // To the meter, an error from the server is an answer like any other.
  async function carry(name, args, { signal } = {}, serve) {
    const { reply, error } = await meter.carry({ bytes: weigh(name, args), signal }, (request) =>
      link.carry(name, args, serve, request).then(
        (answer) => ({ reply: answer }),
        (cause) => (cause instanceof NoAnswer ? Promise.reject(cause) : (request.heard(0), { error: cause })),
      ),
    );
    if (error) throw error;
    return reply;
  }

  function call(name, data = {}, options, isOpen = name !== 'checkIn') {
    const session = { ...auth };
    function serve(sent) {
      if (!server.functions[name]) throw new NoAnswer();
      if (!isOpen && hasEnded(session)) throw new NotSignedIn();
      return server.functions[name](sent, session.userId);
    }
    if (!options?.file) return carry(name, [data], options, serve);
    // The link shows a piece as it shows a whole file.
    const piece = fileWith(options.file, data.from);
    return carry('upload', [data.path, piece], options, () => serve({ ...data, piece }));
  }

  function remoteFor({ id: userId }) {
    const asUser =
      (request) =>
      async (...args) => {
        await auth.ready;
        if (auth.userId !== userId) throw new NotSignedIn();
        return request(...args);
      };
    const served = (name, args, options) =>
      carry(name, args, options, (...sent) => {
        refuseIf(hasEnded(auth) && DENIED);
        return server[name](userId, ...sent);
      });
    return {
      call: asUser((name, data, options) => call(name, data, options, false)),
      commit: asUser((writes, note, options) => served('commit', [writes, note], options)),
      readLastCommit: asUser((deviceId, options) => served('readLastCommit', [deviceId], options)),
      listen: createMemoryStream(server, link, userId, () => hasEnded(auth)),
      meter,
    };
  }

  return { auth, call: (name, data) => call(name, data), remoteFor };
}
