import { expect, test } from 'vitest';
import { formatPosition } from './position.js';
import { riskBand } from './risk.js';
import { weatherInWords } from './weather.js';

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

test('risk bands change between 6 and 8, and between 12 and 15', () => {
  expect([1, 6, 8, 12, 15, 25].map(riskBand)).toEqual(['low', 'low', 'medium', 'medium', 'high', 'high']);
});
