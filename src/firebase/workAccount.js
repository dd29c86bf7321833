import { requestOpenIdToken } from '@/src/device/openId';

const authority = 'https://login.microsoftonline.com';

/** Firebase has no pop-up on a phone, so the phone asks Microsoft directly. */
export const createWorkAccount = ({ workAccountClientId: clientId }) => ({
  requestIdToken: () => requestOpenIdToken({ authority, clientId }),
});
