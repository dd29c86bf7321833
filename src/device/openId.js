import { AuthRequest, exchangeCodeAsync, makeRedirectUri, Prompt } from 'expo-auth-session';

/** Signs in at a Microsoft `authority` in the system's browser. Gives its ID token, or nothing if cancelled. */
export async function requestOpenIdToken({ authority, clientId }) {
  const endpoint = (name) => `${authority}/organizations/oauth2/v2.0/${name}`;
  const discovery = { authorizationEndpoint: endpoint('authorize'), tokenEndpoint: endpoint('token') };
  const client = { clientId, redirectUri: makeRedirectUri({ scheme: 'middlewatch', path: 'account' }) };

  // The token names its holder's object id only with the `profile` scope.
  const request = new AuthRequest({ ...client, scopes: ['openid', 'profile'], prompt: Prompt.SelectAccount });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return undefined;

  const grant = { ...client, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } };
  return (await exchangeCodeAsync(grant, discovery)).idToken;
}
