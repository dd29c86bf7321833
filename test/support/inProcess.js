import '../../dev/backend/environment.js';
import { LOOPBACK, PROJECT_ID } from '../../dev/addresses.js';
import { SERVER_SECRETS, serverSettings } from '../../dev/backend/settings.js';
import { signIn } from './calls.js';

// The functions in this process, on the emulators' data, for what the Functions emulator cannot do.

function loadFunctions(settings) {
  const FIREBASE_CONFIG = JSON.stringify({ projectId: PROJECT_ID });
  Object.assign(process.env, serverSettings(LOOPBACK), SERVER_SECRETS, { FIREBASE_CONFIG }, settings);
  return import('../../functions/index.js');
}

/** Gives `call(name, data)` for a person. `settings` replace the server's local ones. */
export async function callerInProcess(person, settings) {
  const functions = await loadFunctions(settings);
  const auth = {
    uid: person.id,
    rawToken: (await signIn(person)).idToken,
    token: { auth_time: Date.now() / 1000, firebase: { sign_in_provider: 'password' } },
  };
  const rawRequest = new Headers({ 'x-forwarded-for': LOOPBACK });
  return (name, data) => functions[name].run({ auth, rawRequest, data });
}

/** Delivers a record's creation to its trigger again, as Google does after a failure if the trigger asks for that. */
export async function deliverAgain(name, orgId, table, id) {
  const { [name]: trigger } = await loadFunctions();
  if (!trigger.__endpoint.eventTrigger.retry) throw new Error(`${name} does not ask to be retried.`);
  const { collectionOf } = await import('../../functions/common/store.js');
  return trigger.run({ data: await collectionOf(orgId, table).doc(id).get(), params: { orgId } });
}
