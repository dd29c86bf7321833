import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { NotSignedIn } from '@/domain/faults';
import { rethrowCallable, timeFor, withinTime } from './answers';
import { createAuth } from './auth';
import { authPersistence } from './authPersistence';
import { createRequests } from './requests';
import { createStream } from './stream';

/**
 * The app's one way to Firebase. Its calls fail only with NoAnswer, ServerFault or Refusal.
 * `configure` may hold a function for each of `auth`, `functions`, `requests` and `stream`, run before its first use.
 */
export function createBackend(firebaseOptions, configure = {}) {
  const app = initializeApp(firebaseOptions);
  const sdk = {
    auth: initializeAuth(app, { persistence: authPersistence() }),
    functions: getFunctions(app),
    requests: getFirestore(app),
  };
  for (const [name, service] of Object.entries(sdk)) configure[name]?.(service);
  // At sea a failed request is routine, and each one is handled.
  setLogLevel('silent');
  const auth = createAuth(sdk.auth);
  const stream = createStream(app, configure.stream);

  /** `replyBytes` allows more time for a large reply. */
  async function call(name, data, { replyBytes = 0 } = {}) {
    const bytes = JSON.stringify(data ?? {}).length + replyBytes;
    // Through JSON, because the SDK would send an undefined field as null.
    const request = httpsCallable(sdk.functions, name, { timeout: timeFor(bytes) })(
      JSON.parse(JSON.stringify(data ?? {})),
    );
    return (await withinTime(request.catch(rethrowCallable), bytes)).data;
  }

  /** The back end as one user: nothing goes out while Auth holds someone else, or nobody. */
  function remoteFor(profile) {
    const asUser =
      (request) =>
      async (...args) => {
        if (!(await auth.holds(profile.id))) throw new NotSignedIn();
        return request(...args);
      };
    const requests = Object.entries({ call, ...createRequests(sdk.requests, profile) });
    return {
      ...Object.fromEntries(requests.map(([name, request]) => [name, asUser(request)])),
      listen: (...args) => stream.listen(profile.orgId, ...args),
      hangUp: stream.hangUp,
    };
  }

  return { auth, call, remoteFor };
}
