import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { addressOf, LOOPBACK, PROJECT_ID } from '../../dev/addresses.js';
import { hasFile, recordsOf } from '../../dev/backend/data.js';
import { listFunctions } from '../../dev/backend/schedules.js';
import { serverSettings } from '../../dev/backend/settings.js';
import { checkProject } from '../../scripts/check/index.js';
import { projectFrom } from '../../scripts/check/project.js';
import { isFreeOpenMeteo, OPEN_SEA } from '../../scripts/check/services.js';
import { askAuth } from '../support/calls.js';
import { startFrontEnd } from '../support/frontEnd.js';
import { mailTo, newAddress, refuseMailTo, setWeatherFault } from '../support/standins.js';

const SETTINGS = {
  ...serverSettings(LOOPBACK),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_API_KEY: 'any',
};
const RULES = readFileSync('firestore.rules', 'utf8');
const rulesOfOneLine = (condition) =>
  `rules_version = '2'; service cloud.firestore { match /{path=**} { allow read, write: if ${condition}; } }`;

/** Gives the lines that the check prints for the emulators. */
async function check({ faults = {}, project, region = SETTINGS.FUNCTIONS_REGION, ...options }) {
  const { address, stop } = await startFrontEnd(faults);
  onTestFinished(stop);
  const local = {
    ...projectFrom(SETTINGS),
    authUrl: `${address}/auth/identitytoolkit.googleapis.com`,
    firestoreUrl: `${address}/firestore`,
    functionsUrl: `${address}/functions/${PROJECT_ID}/${region}`,
    operatorToken: async () => 'owner',
    ...project,
  };
  const lines = [];
  const isSound = await checkProject(local, { ...options, print: (line) => lines.push(line) });
  expect(isSound).toBe(lines.every((line) => line.startsWith('ok')));
  return lines;
}

/** Another database in the emulator. Like a restored one it has no triggers, and no other test feels its rules. */
async function databaseWith(content) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const { ok } = await fetch(`${addressOf('firestore')}/emulator/v1/projects/${projectId}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({ rules: { files: [{ content }] } }),
  });
  expect(ok).toBe(true);
  return { project: { projectId } };
}

async function weatherWith(fault) {
  const setFault = (to) => setWeatherFault(OPEN_SEA.lastLat, OPEN_SEA.lastLon, to);
  onTestFinished(() => setFault());
  await setFault(fault);
}

test('a sound project passes every part, and nothing of the trial fleet is left', async () => {
  const [address, replies] = [newAddress(), []];
  const lines = await check({
    mailTo: address,
    faults: { rewrite: (reply) => replies.push(reply) && reply },
  });
  expect(lines).toEqual(Array(10).fill(expect.stringMatching(/^ok/)));
  expect(await mailTo(address)).toHaveLength(1);

  const [, orgId, path] = /(check-[\w-]+)\/(documents\/[^?]+)\?/.exec(replies.join());
  const { get, list } = recordsOf(orgId);
  const left = await Promise.all([
    get('organisations', orgId),
    list('users'),
    list('expenses'),
    hasFile(orgId, path),
  ]);
  expect(left).toEqual([undefined, [], [], false]);
  await expect(askAuth('lookup', { idToken: JSON.parse(replies[0]).idToken })).rejects.toThrow(
    'USER_NOT_FOUND',
  );
}, 180_000);

test.each([
  ['functions', 'are in another region', /EXPO_PUBLIC_FUNCTIONS_REGION/, () => ({ region: 'europe-west9' })],
  ['address', 'is the caller’s own claim', /can claim any address/, () => ({ faults: { sees: null } })],
  ['address', 'is a proxy’s', /counts as 35\.191\.0\.9/, () => ({ faults: { sees: '35.191.0.9' } })],
  ['rules', 'allow anything', /Anyone can read/, () => databaseWith(rulesOfOneLine('true'))],
  [
    'rules',
    'trust whoever signs in',
    /someone else’s name/,
    () => databaseWith(rulesOfOneLine('request.auth != null')),
  ],
  ['rules', 'are gone after a restore', /cannot log an expense/, () => databaseWith(rulesOfOneLine('false'))],
  [
    'rules',
    'are an older version’s',
    /may not read pulses,/,
    () => databaseWith(RULES.replace('/pulses/', '/none/')),
  ],
  [
    'indexes',
    'lack one',
    /cannot receive restDays\..*requires an index/,
    () => ({
      faults: {
        lacksIndex: ({ from, where, orderBy }) =>
          from[0].collectionId === 'restDays' && where && orderBy[0].field.fieldPath === 'date',
      },
    }),
  ],
  ['expiry', 'lacks a policy', /Old codes are never cleared/, () => ({ faults: { lacksExpiry: 'codes' } })],
  [
    'bucket',
    'has another secret',
    /SignatureDoesNotMatch to an upload/,
    () => ({ faults: { rewrite: (reply) => reply.replace('Signature=', 'Signature=0') } }),
  ],
  [
    'cors',
    'is for another site',
    /does not let https:\/\/fleet\.invalid make a PUT/,
    () => ({ project: { appUrl: 'https://fleet.invalid/' } }),
  ],
  ['weather', 'is down', /WEATHER_FORECAST_URL/, () => weatherWith('error')],
  ['weather', 'has no waves', /WEATHER_MARINE_URL/, () => weatherWith('marineError')],
  [
    'mail',
    'is refused',
    /SMTP_URL/,
    (address = newAddress()) => refuseMailTo(address).then(() => ({ mailTo: address })),
  ],
])('names what is wrong when the %s %s', async (part, _, sentence, breakIt) => {
  const [line] = await check({ ...(await breakIt()), only: [part] });
  expect(line).toMatch(new RegExp(`^WRONG +${part} .*${sentence.source}`));
});

test('names every trigger of a restored database as stopped', async () => {
  const triggers = (await listFunctions()).filter(({ eventTrigger }) =>
    /firestore/.test(eventTrigger?.eventType),
  );
  const names = triggers.map(({ name }) => name).sort();
  const [line] = await check({ ...(await databaseWith(RULES)), only: ['triggers'], patience: 1_000 });
  expect(line).toMatch(new RegExp(`^WRONG +triggers +${names.join(', ')} did not run`));
  expect(readFileSync('docs/operations.md', 'utf8').replace(/ \\\n +/g, ' ')).toContain(
    `functions:delete ${names.join(' ')} `,
  );
});

test('says what it lacks before it touches the project', async () => {
  expect(() => projectFrom({ ...SETTINGS, APP_URL: '' })).toThrow(
    `APP_URL is not set in functions/.env.${PROJECT_ID}`,
  );
  await expect(check({})).rejects.toThrow('--mail');
  await expect(check({ only: ['post'] })).rejects.toThrow('There is no part "post"');
  const operatorToken = () => Promise.reject(new Error('No credentials'));
  await expect(check({ only: ['rules'], project: { operatorToken } })).rejects.toThrow('gcloud auth');
});

test('finds the functions in their region, and tells Open-Meteo’s free hosts from its paid ones', () => {
  expect(projectFrom({ ...SETTINGS, EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west1' }).functionsUrl).toBe(
    `https://europe-west1-${PROJECT_ID}.cloudfunctions.net`,
  );
  const hosts = ['api', 'marine-api', 'customer-api', 'customer-marine-api'];
  expect(hosts.filter((host) => isFreeOpenMeteo(`https://${host}.open-meteo.com`))).toEqual([
    'api',
    'marine-api',
  ]);
});
