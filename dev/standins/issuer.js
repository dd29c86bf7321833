import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { json as readJson, text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { addressOf, PORTS, WORK_ACCOUNT_CLIENT_ID } from '../addresses.js';
import { json, serve } from './http.js';

const TENANT = '5f0c2b1e-7a44-4d0b-9c1d-3e6f8a2b9d10';

const sha256 = (value, encoding) => createHash('sha256').update(value).digest(encoding);
const readForm = async (request) => new URLSearchParams(await text(request));
const objectIdOf = (email) =>
  sha256(email, 'hex').replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

/**
 * An OpenID issuer with Microsoft's paths and claims (authorisation code with PKCE) and a key of its own.
 * `POST /sign` signs the claims it is given, so that tests can make tokens with one thing wrong.
 */
export async function startIssuer({ bind, host }) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const key = { ...(await exportJWK(publicKey)), kid: randomUUID(), use: 'sig' };
  const page = await readFile(new URL('./issuer.html', import.meta.url));
  const grants = new Map();

  function sign(claims) {
    const now = Math.floor(Date.now() / 1000);
    const iss = `${addressOf('issuer', host)}/${claims.tid ?? TENANT}/v2.0`;
    return new SignJWT({
      iss,
      tid: TENANT,
      aud: WORK_ACCOUNT_CLIENT_ID,
      iat: now,
      exp: now + 3600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: key.kid })
      .sign(privateKey);
  }

  const routes = {
    'GET /organizations/discovery/v2.0/keys': () => json({ keys: [key] }),

    'GET /organizations/oauth2/v2.0/authorize': () => ({
      headers: { 'content-type': 'text/html' },
      body: page,
    }),

    'POST /organizations/oauth2/v2.0/authorize': async (request, query) => {
      const code = randomUUID();
      grants.set(code, { query, email: (await readForm(request)).get('email').trim().toLowerCase() });
      const reply = new URLSearchParams({ code, state: query.get('state') });
      return { status: 303, headers: { location: `${query.get('redirect_uri')}?${reply}` } };
    },

    'POST /organizations/oauth2/v2.0/token': async (request) => {
      const form = await readForm(request);
      const { query, email } = grants.get(form.get('code')) ?? {};
      grants.delete(form.get('code'));
      if (query?.get('code_challenge') !== sha256(form.get('code_verifier') ?? '', 'base64url')) {
        return json({ error: 'invalid_grant' }, 400);
      }
      const claims = { oid: objectIdOf(email), email, aud: query.get('client_id') };
      return json({ token_type: 'Bearer', access_token: randomUUID(), id_token: await sign(claims) });
    },

    'POST /sign': async (request) => json({ idToken: await sign(await readJson(request)) }),
  };

  return serve({ bind, port: PORTS.issuer }, (request, { pathname, searchParams }) => {
    const route = routes[`${request.method} ${pathname}`];
    return route ? route(request, searchParams) : { status: 404 };
  });
}
