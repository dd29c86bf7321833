import { randomUUID } from 'node:crypto';
import { addressOf } from '../../dev/addresses.js';
import { post } from './calls.js';

export { runSchedule } from '../../dev/backend/schedules.js';

export const newAddress = () => `${randomUUID()}@example.com`;

const askMailLog = (to, method) =>
  fetch(`${addressOf('mailLog')}/?${new URLSearchParams({ to })}`, { method });

/** The messages sent to an address, oldest first, as `{ subject, text }`. */
export const mailTo = async (to) => (await askMailLog(to, 'GET')).json();

export const refuseMailTo = (to) => askMailLog(to, 'POST');
export const acceptMailTo = (to) => askMailLog(to, 'DELETE');

export const codeSentTo = async (address) => (await mailTo(address)).at(-1).text.match(/Your code: (\d+)/)[1];

/** An ID token from the local issuer. It is valid unless one of `claims` makes it otherwise. */
export const workToken = async (claims) =>
  (await (await post(`${addressOf('issuer')}/sign`, claims)).json()).idToken;

/** Makes the weather at one position answer with 'error', 'silence' or 'noWaves'; no fault mends it. */
export const setWeatherFault = (latitude, longitude, fault) =>
  post(`${addressOf('weather')}/faults`, { latitude, longitude, fault });
