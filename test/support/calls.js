import { randomUUID } from 'node:crypto';
import { addressOf, functionUrl } from '../../dev/addresses.js';
import { signInAddress } from '../../domain/usernames.js';

export const post = (url, body, headers) =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

/** Auth's own API, as a device uses it. */
export async function askAuth(action, body) {
  const url = `${addressOf('auth')}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=any`;
  const reply = await (await post(url, { ...body, returnSecureToken: true })).json();
  if (reply.error) throw new Error(reply.error.message);
  return reply;
}

export const signIn = ({ username, orgId, password }) =>
  askAuth('signInWithPassword', { email: signInAddress(username, orgId), password });

/**
 * Calls a function as a person, as `{ idToken }`, or signed out. It rejects with the function's `message`
 * and `status`. Each call counts as coming from a new place, unless `from` names one.
 */
export async function call(caller, name, data = {}, { from = randomUUID() } = {}) {
  const idToken = caller && (caller.idToken ?? (await signIn(caller)).idToken);
  const headers = { 'x-forwarded-for': from, ...(idToken && { authorization: `Bearer ${idToken}` }) };
  const { result, error } = await (await post(functionUrl(name), { data }, headers)).json();
  if (error) throw Object.assign(new Error(error.message), { status: error.status });
  return result;
}

/** Runs one command and gives its result: `{ records }` or `{ refused }`. */
export async function command(caller, name, input, { id = randomUUID(), stamp = Date.now() } = {}) {
  const { results } = await call(caller, 'runCommands', { commands: [{ id, name, input, stamp }] });
  return results[0];
}

export const save = (caller, table, id, fields) => command(caller, 'save', { table, id, fields });

/** Signs in with a work account's ID token, or a promise of one, and gives the User whom that reached. */
export async function enterByWorkAccount(idToken, invitation) {
  const { token } = await call(undefined, 'signInWithWorkAccount', { idToken: await idToken, invitation });
  return (await call(await askAuth('signInWithCustomToken', { token }), 'checkIn')).user;
}
