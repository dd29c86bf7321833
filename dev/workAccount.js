import { maybeCompleteAuthSession } from 'expo-web-browser';
import { requestOpenIdToken } from '@/src/device/openId';
import { addressOf, WORK_ACCOUNT_CLIENT_ID } from './addresses.js';

// In a browser the issuer sends its pop-up back to the app, which hands the reply to the opener.
maybeCompleteAuthSession();

/** The phone's real sign-in, on the web too, against the local issuer. */
export const localWorkAccount = (host) => ({
  requestIdToken: () =>
    requestOpenIdToken({ authority: addressOf('issuer', host), clientId: WORK_ACCOUNT_CLIENT_ID }),
});
