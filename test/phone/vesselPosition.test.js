import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { addDays, DAY, HOUR, MINUTE, utcDate } from '@/domain/dates';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { press } from './gestures.js';
import { renderApp } from './renderApp.js';

const SHARE = 'I am aboard: share position';
const ago = (age) => Date.now() - age;
const permit = (status) => Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
const fixWithin = (accuracy) => async () => ({ coords: { latitude: 17, longitude: -61, accuracy } });

let server;
beforeEach(() => {
  server = createMemoryFleet();
  server.put('users', { id: 'captain', vesselIds: ['halcyon', 'tern'] });
  permit('granted');
  Location.getCurrentPositionAsync.mockClear().mockImplementation(fixWithin(8));
});

const say = (vesselId, state, age = DAY, userId = 'captain') =>
  server.put('presence', {
    id: `${userId}_${vesselId}`,
    userId,
    vesselId,
    state,
    changedAt: ago(age),
    updatedAt: 1,
  });
const place = (id, age) =>
  server.put('vessels', { id, lastLat: 51.47, lastLon: -0.45, positionAt: ago(age) });
const expectLatitudes = (...latitudes) =>
  waitFor(() => expect(server.all('vessels').map(({ lastLat }) => lastLat)).toEqual(latitudes));

describe('position', () => {
  test('goes to the vessel that the captain is aboard, not the one in view', async () => {
    say('tern', 'aboard');
    place('tern', 16 * MINUTE);
    await renderApp({ as: 'captain', server });
    await screen.findByText('Position not shared');
    await expectLatitudes(undefined, 17);
  });

  test.each([
    ['ashore', () => say('halcyon', 'ashore')],
    ['10 minutes after the last', () => place('halcyon', 10 * MINUTE)],
    ['after going on leave from another vessel', () => say('tern', 'leave', HOUR)],
    [
      'for an "Aboard" from before the captain was reassigned',
      () => server.put('assignments', { id: 'captain', startDate: addDays(utcDate(Date.now()), -1) }),
    ],
  ])('is not taken %s', async (_, arrange) => {
    say('halcyon', 'aboard', 90 * DAY);
    arrange();
    await renderApp({ as: 'captain', server });
    await screen.findByText(SHARE);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('that is wrong is corrected at once, and sharing goes on though Safari says "prompt" after a reload', async () => {
    permit('undetermined');
    place('halcyon', MINUTE);
    const { device } = await renderApp({ as: 'captain', server });
    await press(SHARE);
    await expectLatitudes(17, undefined);
    await screen.findByText(/This device took a fix just now/);

    screen.unmount();
    const { now } = Date;
    const later = jest.spyOn(Date, 'now').mockImplementation(() => now() + 16 * MINUTE);
    await renderApp({ server, device });
    await waitFor(() => expect(server.get('vessels', 'halcyon').positionAt).toBeGreaterThan(ago(MINUTE)));
    later.mockRestore();
  });

  test('is not asked for on a device that has never shared it', async () => {
    permit('undetermined');
    say('halcyon', 'aboard');
    Location.requestForegroundPermissionsAsync.mockClear();
    await renderApp({ as: 'captain', server });
    await screen.findByText(SHARE);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['no fix', () => Promise.reject(new Error('Unavailable')), /has no fix/],
    ['a fix by IP address', fixWithin(25_000), /too rough/],
    ['a fix by Wi-Fi', fixWithin(65), /too rough/],
  ])('is not sent with %s, and Home says so', async (_, locate, words) => {
    Location.getCurrentPositionAsync.mockImplementation(locate);
    say('halcyon', 'aboard');
    await renderApp({ as: 'captain', server });
    await screen.findByText(words);
    expect(screen.getByText('Position not shared')).toBeOnTheScreen();

    Location.getCurrentPositionAsync.mockImplementation(fixWithin(8));
    await press('Share position now');
    await expectLatitudes(17, undefined);
  });
});

test('crew who go on leave from one vessel are not left aboard another', async () => {
  server.put('users', { id: 'chef', vesselIds: ['halcyon', 'tern'] });
  say('tern', 'aboard', DAY, 'chef');
  await renderApp({ as: 'chef', server, path: '/presence' });
  await press(/Chiara Conti/);
  await press('On leave', 'radio');
  await waitFor(() => expect(server.all('presence').map(({ state }) => state)).toEqual(['leave', 'leave']));
});

test('fleet cards fetch weather that is missing or three days old, and Home links its credit', async () => {
  const putWeather = (id, fields) => server.put('weather', { id, vesselId: id, ...fields });
  for (const id of ['halcyon', 'tern']) place(id, HOUR);
  putWeather('tern', { fetchedAt: ago(3 * DAY), tempC: 3 });
  server.functions.refreshWeather = ({ vesselId }) =>
    putWeather(vesselId, {
      fetchedAt: Date.now(),
      tempC: 27,
      waveM: 1.8,
      wavesAt: ago(2 * HOUR),
      credit: 'Weather data by Open-Meteo.com',
    });
  await renderApp({ as: 'manager', server });
  await waitFor(() => expect(screen.getAllByText('27 °C')).toHaveLength(2));
  expect(screen.getAllByText('1.8 m (2 h ago)')).toHaveLength(2);

  await press('Halcyon');
  await press('Weather data by Open-Meteo.com', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com');
  expect(screen.getByText('2 h ago')).toBeOnTheScreen();
});
