import { initializeApp } from 'firebase/app';
import {
  browserPopupRedirectResolver,
  deleteUser,
  initializeAuth,
  inMemoryPersistence,
  OAuthProvider,
  signInWithPopup,
} from 'firebase/auth';

const CANCELLED = ['auth/popup-closed-by-user', 'auth/cancelled-popup-request', 'auth/user-cancelled'];

export function createWorkAccount({ firebase }) {
  // The pop-up signs in an Auth account that is not the member's, so it gets an app apart from the session's.
  const auth = initializeAuth(initializeApp(firebase, 'work-account'), { persistence: inMemoryPersistence });
  const provider = new OAuthProvider('microsoft.com');
  provider.addScope('openid');
  provider.addScope('profile');
  provider.setCustomParameters({ tenant: 'organizations', prompt: 'select_account' });

  return {
    async requestIdToken() {
      try {
        const result = await signInWithPopup(auth, provider, browserPopupRedirectResolver);
        // Only tidying: that account has no User, so it can reach nothing.
        deleteUser(result.user).catch(() => {});
        return OAuthProvider.credentialFromResult(result).idToken;
      } catch (error) {
        if (CANCELLED.includes(error.code)) return undefined;
        throw error;
      }
    },
  };
}
