import { Refusal, refuseIf } from '../../domain/refusal.js';
import { WORK_ACCOUNT_AUTHORITY, WORK_ACCOUNT_CLIENT_ID } from '../settings.js';

const NOT_VERIFIED = 'Your work account could not be verified. Try again.';

let issuerKeys;

/** Checks a Microsoft ID token and gives what identifies its holder for good: tenant and object id. */
export async function verifyWorkToken(idToken) {
  const audience = WORK_ACCOUNT_CLIENT_ID.value();
  const authority = WORK_ACCOUNT_AUTHORITY.value();
  refuseIf(!audience && 'Work accounts are not set up on this server. Sign in with your username.');

  const { createRemoteJWKSet, errors, jwtVerify } = await import('jose');
  issuerKeys ??= createRemoteJWKSet(new URL(`${authority}/organizations/discovery/v2.0/keys`));
  const options = {
    audience,
    algorithms: ['RS256'],
    requiredClaims: ['exp', 'tid', 'oid'],
    clockTolerance: 30,
  };
  const { payload } = await jwtVerify(idToken, issuerKeys, options).catch((error) => {
    throw error instanceof errors.JOSEError ? new Refusal(NOT_VERIFIED) : error;
  });
  // All tenants share the keys, so the issuer has to be the tenant that the token names.
  refuseIf(payload.iss !== `${authority}/${payload.tid}/v2.0` && NOT_VERIFIED);
  return { tid: payload.tid, oid: payload.oid };
}
