import { DAY } from './dates.js';
import { TABLES } from './tables/index.js';

export const APP_VERSION = '1.1.0';

const FORGOTTEN_AFTER = 60 * DAY;
// Version 1.0 states neither its version nor its device.
const UNSTATED = { deviceId: 'unstated', version: '1.0.0' };

const sortable = (version) => version.replace(/\d+/g, (number) => number.padStart(6, '0'));
export const isOlder = (version, other) => sortable(version) < sortable(other);

/** Version 1.0 fails on a record that it does not understand, rather than leave it out. */
export const hasFirstVersion = ({ active, appVersion }) => active && appVersion === UNSTATED.version;

/** One person's `{ [deviceId]: { version, at } }` after a check-in, and the oldest version among them. */
export function noteDevice(known = {}, checkIn, now) {
  const { deviceId, version } = checkIn.version ? checkIn : UNSTATED;
  // A device that is new here may be the unstated one, updated. If it is not, that one will check in again.
  const stays = ([id, { at }]) => now - at < FORGOTTEN_AFTER && (known[deviceId] || id !== UNSTATED.deviceId);
  const devices = deviceId
    ? { ...Object.fromEntries(Object.entries(known).filter(stays)), [deviceId]: { version, at: now } }
    : known;
  const versions = Object.values(devices).map((device) => device.version);
  return { devices, oldest: versions.find((each) => !versions.some((other) => isOlder(other, each))) };
}

function testsOf({ schema, understands }) {
  const choices = Object.entries(schema?.shape ?? {}).filter(([, field]) => field.type === 'enum');
  const isAmong =
    ([name, { options }]) =>
    (record) =>
      record[name] === undefined || options.includes(record[name]);
  return [...choices.map(isAmong), ...(understands ? [understands] : [])];
}

const TESTS = Object.fromEntries(
  Object.entries(TABLES).map(([table, declared]) => [table, testsOf(declared)]),
);

/** False for a record in which a later version stored a choice, such as a currency, that this one lacks. */
export const isUnderstood = (table, record) => TESTS[table].every((test) => test(record));
