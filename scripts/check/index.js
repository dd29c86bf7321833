import { checkBucket, checkCors } from './bucket.js';
import { checkExpiry, checkIndexes, checkRules } from './database.js';
import { explain } from './requests.js';
import { checkAddress, checkFunctions, checkMail, checkWeather } from './services.js';
import { openTrialFleet } from './trialFleet.js';
import { checkTriggers } from './triggers.js';

// Each gives a sentence about what worked, or throws one about what is wrong and what to do.
const PARTS = {
  functions: checkFunctions,
  address: checkAddress,
  rules: checkRules,
  indexes: checkIndexes,
  expiry: checkExpiry,
  triggers: checkTriggers,
  bucket: checkBucket,
  cors: checkCors,
  weather: checkWeather,
  mail: checkMail,
};

/**
 * Tries each part of a deployed project, or `only` some, in a fleet of its own that it then removes.
 * `print` gets a line for each part. Resolves to true if nothing is wrong.
 */
export async function checkProject(project, { only = Object.keys(PARTS), print, ...options }) {
  const unknown = only.find((name) => !Object.hasOwn(PARTS, name));
  if (unknown !== undefined)
    throw new Error(`There is no part "${unknown}". Choose from ${Object.keys(PARTS).join(', ')}.`);
  if (only.includes('mail') && !options.mailTo)
    throw new Error('Give an address for the trial mail: npm run check -- --mail you@example.com');

  const fleet = await openTrialFleet(project);
  let isSound = true;
  try {
    for (const name of only) {
      const [verdict, sentence] = await PARTS[name]({ ...project, ...options, fleet }).then(
        (worked) => ['ok', worked],
        (error) => ['WRONG', explain(error)],
      );
      isSound &&= verdict === 'ok';
      print(`${verdict.padEnd(7)}${name.padEnd(11)}${sentence}`);
    }
  } finally {
    await fleet.close();
  }
  return isSound;
}
