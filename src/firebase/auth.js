import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { ServerFault } from '@/domain/faults';
import { Refusal } from '@/domain/refusal';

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

export const createAuth = (auth) => ({
  watch: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid)),
  async holds(userId) {
    await auth.authStateReady();
    return auth.currentUser?.uid === userId;
  },
  signIn: (address, password) => signInWithEmailAndPassword(auth, address, password).catch(rethrow),
  signInWithToken: (token) => signInWithCustomToken(auth, token).catch(rethrow),
  signOut: () => signOut(auth),
});
