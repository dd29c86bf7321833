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

export function createWorkAccount({ firebase }, { configureAuth } = {}) {
  const provider = new OAuthProvider('microsoft.com');
  provider.addScope('openid');
  provider.addScope('profile');
  provider.setCustomParameters({ tenant: 'organizations', prompt: 'select_account' });
  let started;

  // Started only when it is offered, since it may fetch Google's script, which a vessel must not pay for daily.
  function auth() {
    if (started) return started;
    // The pop-up signs in an Auth account that is not the member's, so it gets an app apart from the session's.
    started = initializeAuth(initializeApp(firebase, 'work-account'), {
      persistence: inMemoryPersistence,
      popupRedirectResolver: browserPopupRedirectResolver,
    });
    configureAuth?.(started);
    return started;
  }

  return {
    /** Safari blocks a pop-up that opens long after its click, so there Auth loads the pop-up's script as it starts. */
    prepare: () => auth().authStateReady(),

    async requestIdToken() {
      try {
        const result = await signInWithPopup(auth(), provider);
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
