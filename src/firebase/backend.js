import { initializeApp } from 'firebase/app';
import { NotSignedIn } from '@/domain/faults';
import { functionsUrlOf } from '@/domain/region';
import { createAuth } from './auth';
import { createCall } from './calls';
import { createCommits } from './commits';
import { createPost } from './post';

/**
 * The app's one way to Firebase. Its requests go through the `meter`, and fail only with NoAnswer, ServerFault or
 * Refusal. The other options are for reaching a back end that is not Google's.
 */
export function createBackend(
  { projectId, region, ...firebaseOptions },
  {
    meter,
    functionsUrl = functionsUrlOf(projectId, region),
    firestoreUrl = 'https://firestore.googleapis.com',
    configureAuth,
  },
) {
  const app = initializeApp({ projectId, ...firebaseOptions });
  const auth = createAuth(app, { meter, configure: configureAuth });
  const post = createPost({ meter, auth });
  const call = createCall(post, functionsUrl);
  let stream;

  // The Firestore SDK is large, and the first screen does not need it.
  function listen(orgId, scopes, since, handlers) {
    let hangUp;
    let wanted = true;
    import('./stream').then(
      ({ createStream }) => {
        stream ??= createStream(app, firestoreUrl, meter);
        if (wanted) hangUp = stream(orgId, scopes, since, handlers);
      },
      () => wanted && handlers.onDrop(),
    );
    return () => {
      wanted = false;
      hangUp?.();
    };
  }

  /** The back end as one user: nothing goes out while Auth holds someone else, or nobody. */
  function remoteFor(profile) {
    const asUser =
      (request) =>
      async (...args) => {
        if (!(await auth.holds(profile.id))) throw new NotSignedIn();
        return request(...args);
      };
    const requests = { call, ...createCommits(post, { address: firestoreUrl, projectId }, profile) };
    return {
      ...Object.fromEntries(Object.entries(requests).map(([name, request]) => [name, asUser(request)])),
      listen: (...args) => listen(profile.orgId, ...args),
      meter,
    };
  }

  return { auth, call, remoteFor };
}
