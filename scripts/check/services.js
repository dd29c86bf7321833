import { randomUUID } from 'node:crypto';
import { BlockList, isIP } from 'node:net';
import { meaning, wrongIf } from './requests.js';

// Reserved for examples, so it is nobody's.
const CLAIMED_ADDRESS = '192.0.2.1';
// Private networks, and Google's load balancers.
const PROXY_NETWORKS =
  '10.0.0.0/8 127.0.0.0/8 169.254.0.0/16 172.16.0.0/12 192.168.0.0/16 35.191.0.0/16 130.211.0.0/22 ::1/128 fc00::/7';
export const OPEN_SEA = { lastLat: 39.01, lastLon: 5.01 };

export async function checkFunctions({ fleet, functionsUrl }) {
  const reads = [{ table: 'organisations', id: fleet.orgId }];
  const { results } = await fleet
    .call('receive', { reads })
    .catch(
      meaning(
        `The functions do not answer at ${functionsUrl}. Deploy them, and give EXPO_PUBLIC_FUNCTIONS_REGION the value of FUNCTIONS_REGION.`,
      ),
    );
  wrongIf(results[0].failed && 'The functions cannot read for a device. Check FIRESTORE_URL, and their log.');
  return `They answer at ${functionsUrl}.`;
}

function isOfProxy(address) {
  const proxies = new BlockList();
  for (const [network, bits] of PROXY_NETWORKS.split(' ').map((range) => range.split('/')))
    proxies.addSubnet(network, Number(bits), `ipv${isIP(network)}`);
  return !isIP(address) || proxies.check(address, `ipv${isIP(address)}`);
}

export async function checkAddress({ fleet }) {
  const { address } = await fleet.call('tellAddress', {}, { 'x-forwarded-for': CLAIMED_ADDRESS });
  const advice = 'Call the functions at their own address, with nothing in front of them.';
  wrongIf(
    address === CLAIMED_ADDRESS && `A caller can claim any address, and so escape rate limits. ${advice}`,
  );
  wrongIf(isOfProxy(address) && `Every caller counts as ${address}, so all share one rate limit. ${advice}`);
  return `Rate limits count you as ${address}, which should be this computer’s public address.`;
}

export const isFreeOpenMeteo = (url = '') => /^https?:\/\/(marine-)?api\.open-meteo\.com\b/i.test(url);

export async function checkWeather({ fleet, forecastUrl, marineUrl }) {
  if (!forecastUrl) return 'Weather is turned off, since WEATHER_FORECAST_URL is empty.';
  wrongIf(
    [forecastUrl, marineUrl].some(isFreeOpenMeteo) &&
      'Open-Meteo’s free service is not for commercial use. Subscribe and use its customer- hosts, or run your own.',
  );
  const { id } = fleet.vessel;
  await fleet.store(['vessels', { ...fleet.vessel, ...OPEN_SEA, positionAt: Date.now() }]);
  await fleet
    .call('refreshWeather', { vesselId: id })
    .catch(meaning('The source gave no forecast. Check WEATHER_FORECAST_URL and WEATHER_API_KEY.'));
  const { results } = await fleet.call('receive', { reads: [{ table: 'weather', id }] });
  const [{ windKn, waveM, credit }] = results[0].records;
  wrongIf(waveM === undefined && 'The source gave no wave height. Check WEATHER_MARINE_URL.');
  wrongIf(!credit && 'No credit is shown, and Open-Meteo’s licence asks for one. Set WEATHER_CREDIT.');
  return `East of Majorca the wind is ${windKn} kn, with waves of ${waveM} m.`;
}

export async function checkMail({ fleet, mailTo }) {
  const invited = { ...fleet.manager, id: randomUUID(), username: 'nobody', role: 'crew' };
  await fleet.store(['users', invited]);
  await fleet
    .call('inviteUser', { userId: invited.id, email: mailTo })
    .catch(
      meaning(
        'No mail was sent. Check SMTP_URL and MAIL_FROM; the log of inviteUser has the mail server’s answer.',
      ),
    );
  return `An invitation to the trial fleet has gone to ${mailTo}. See that it arrives, and not as spam.`;
}
