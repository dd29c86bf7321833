import {
  initializeAuth,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { ServerFault } from '@/domain/faults';
import { Refusal } from '@/domain/refusal';
import { authPersistence } from './authPersistence';

const WRONG = 'Username or password incorrect';

const MESSAGES = {
  'auth/invalid-credential': WRONG,
  'auth/wrong-password': WRONG,
  'auth/user-not-found': WRONG,
  'auth/invalid-email': WRONG,
  'auth/missing-password': WRONG,
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, then try again.',
  'auth/network-request-failed': 'Signing in needs a connection. Try again when the link is back.',
};

function rethrow(cause) {
  throw MESSAGES[cause.code] ? new Refusal(MESSAGES[cause.code]) : new ServerFault({ cause });
}

// Auth does not tell what it sends. This is about what it costs to renew a token, or to look its user up.
const BYTES_PER_TOKEN = 3000;

export function createAuth(app, { meter, configure }) {
  let started;
  let lastToken;
  let isDoubted = false;

  // Auth looks its user up as it starts, which a background task with nothing to send must not pay for.
  function auth() {
    if (started) return started;
    started = initializeAuth(app, { persistence: authPersistence() });
    configure?.(started);
    return started;
  }

  return {
    watch: (listener) => onAuthStateChanged(auth(), (user) => listener(user?.uid)),
    async holds(userId) {
      await auth().authStateReady();
      return auth().currentUser?.uid === userId;
    },
    async token() {
      const token = await auth().currentUser?.getIdToken(isDoubted);
      if (token !== lastToken) meter.count(BYTES_PER_TOKEN);
      [lastToken, isDoubted] = [token, false];
      return token;
    },
    /** Auth tells when a token expires by the device's clock, which may have been set back. */
    doubtToken: () => (isDoubted = true),
    signIn: (address, password) => signInWithEmailAndPassword(auth(), address, password).catch(rethrow),
    signInWithToken: (token) => signInWithCustomToken(auth(), token).catch(rethrow),
    signOut: () => signOut(auth()),
  };
}
