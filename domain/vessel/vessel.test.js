import { expect, test } from 'vitest';
import { formatPosition } from './position.js';
import { riskBand } from './risk.js';
import { readCredit, weatherInWords } from './weather.js';
import { currentTiles } from './whereabouts.js';

test.each([
  [17.04, -61.765, '17°02.4′N 061°45.9′W'],
  [-33.99999, 179.99999, '34°00.0′S 180°00.0′E'],
  [0, 0, '00°00.0′N 000°00.0′E'],
])('%s, %s is written as %s', (lastLat, lastLon, words) => {
  expect(formatPosition({ lastLat, lastLon })).toBe(words);
});

test('weather keeps a calm apart from a missing value', () => {
  expect(weatherInWords({ windKn: 17.6, windDir: 355, tempC: -0.2 })).toEqual({
    wind: 'N 18 kn',
    waves: '–',
    air: '0 °C',
  });
  expect(weatherInWords({ windKn: 0, waveM: 0 })).toEqual({ wind: '0 kn', waves: '0.0 m', air: '–' });
});

test.each([
  ['Weather data by Open-Meteo.com', 'Weather data by Open-Meteo.com', 'https://open-meteo.com'],
  ['MET Norway (https://api.met.no/doc)', 'MET Norway', 'https://api.met.no/doc'],
  ['https://open-meteo.com/', 'open-meteo.com', 'https://open-meteo.com/'],
  ['Our own model, CC BY 4.0', 'Our own model, CC BY 4.0', undefined],
])('the credit "%s" links to what it names', (credit, words, url) => {
  expect(readCredit(credit)).toEqual({ words, url });
});

test.each([
  ['a promotion', '2027-01-01', 'aboard'],
  ['a day off the books', '2027-01-02', 'ashore'],
])('"Aboard" in December, then %s and an assignment from %s, is now %s', (_, startDate, state) => {
  const own = { userId: 'captain', vesselId: 'halcyon' };
  const tiles = [{ ...own, state: 'aboard', changedAt: Date.parse('2026-12-20') }];
  const assignments = [
    { ...own, startDate: '2026-06-01', endDate: '2026-12-31' },
    { ...own, startDate, endDate: '2027-01-31' },
    { ...own, startDate: '2027-04-01' },
  ];
  const captain = { id: 'captain', vesselIds: ['halcyon'] };
  expect(currentTiles(captain, { tiles, assignments, now: Date.parse('2027-01-15') })).toMatchObject([
    { state },
  ]);
});

test('risk bands change between 6 and 8, and between 12 and 15', () => {
  expect([1, 6, 8, 12, 15, 25].map(riskBand)).toEqual(['low', 'low', 'medium', 'medium', 'high', 'high']);
});
