import { expect, test } from 'vitest';
import { createRandom } from '../../dev/sample/random.js';
import { movementsOf } from '../../domain/cash/movements.js';
import { addDays } from '../../domain/dates.js';
import { rateBook } from '../../domain/finance/rates.js';
import { suggestMatches } from '../../domain/reconciling/suggestions.js';

const card = { id: 'card', vesselId: 'halcyon', currency: 'EUR', openedOn: '2026-01-01' };
const rates = rateBook([{ month: '2026-03', currency: 'USD', baseCurrency: 'EUR', toBase: 0.92 }], 'EUR');

const SHOPS = [
  'Carrefour',
  'Port Vauban',
  'Accastillage Diffusion',
  'Taxi Côte d’Azur',
  'Le Vieux Port',
  'Metro',
  'Pharmacie Centrale',
  'Blanchisserie Niçoise',
  'Café Brun',
  'Riviera Marine',
];
const REPEATED = [450, 2000, 3500, 5000, 12_000];

const movementsFor = (entries) =>
  entries.flatMap((entry) =>
    movementsOf(
      { vesselId: 'halcyon', accountId: 'card', kind: 'expense', currency: 'EUR', ...entry },
      new Map([['card', card]]),
      rates,
    ),
  );
const lineOf = (id, date, cents, description) => ({
  id,
  accountId: 'card',
  currency: 'EUR',
  date,
  cents,
  description,
});
const idsOf = (movements) => movements?.map(({ id }) => id).join();

/** A line and its entry share an id. Some purchases are never logged, and some are booked after the month's end. */
function generatedMonth(seed) {
  const random = createRandom(seed);
  const chance = (inHundred) => random.int(1, 100) <= inHundred;
  const [entries, lines] = [[], []];
  for (let index = 0; index < 80; index += 1) {
    const [id, date, isRepeat] = [`p${index}`, addDays('2026-03-01', random.int(0, 30)), chance(15)];
    const price = isRepeat ? random.pick(REPEATED) : random.int(300, 60_000);
    const shop = isRepeat && chance(60) ? SHOPS[REPEATED.indexOf(price)] : random.pick(SHOPS);
    const [isForeign, isTipped] = [!isRepeat && chance(20), !isRepeat && chance(12)];
    const factor = isForeign
      ? 0.92 * (1 + random.int(-15, 40) / 1000)
      : 1 + (isTipped ? random.pick([10, 15, 18, 20]) / 100 : 0);
    const booked = addDays(date, random.pick([0, 1, 1, 2, 2, 3, 4, 5]));
    if (chance(90))
      entries.push({
        id,
        date,
        cents: price,
        currency: isForeign ? 'USD' : 'EUR',
        supplier: chance(70) ? shop : undefined,
      });
    if (booked <= '2026-03-31')
      lines.push(
        lineOf(
          id,
          booked,
          -Math.round(price * factor),
          `CARD 4411 ${shop.toUpperCase().slice(0, 16)} ANTIBES`,
        ),
      );
  }
  return { entries, lines };
}

test('on generated months, nine lines in ten find their entry first, and no automatic match is wrong', () => {
  const found = Array.from({ length: 100 }, (_, seed) => generatedMonth(seed + 1)).flatMap(
    ({ entries, lines }) =>
      suggestMatches(lines, movementsFor(entries)).map(({ line, sure, suggestions }) => ({
        id: line.id,
        hasEntry: entries.some(({ id }) => id === line.id),
        sure: idsOf(sure),
        first: idsOf(suggestions[0]?.movements),
      })),
  );
  const logged = found.filter(({ hasEntry }) => hasEntry);
  const shareOf = (field) => logged.filter((each) => each[field] === each.id).length / logged.length;
  expect(found.filter(({ id, sure }) => sure && sure !== id)).toEqual([]);
  expect(shareOf('first')).toBeGreaterThan(0.9);
  expect(shareOf('sure')).toBeGreaterThan(0.4);
});

test('two equal amounts are suggested in their order, and never matched unasked', () => {
  const coffee = (id, date) => ({ id, date, cents: 450, supplier: 'Café Brun' });
  const lines = [lineOf('a', '2026-03-04', -450, 'CAFE BRUN'), lineOf('b', '2026-03-06', -450, 'CAFE BRUN')];
  const found = suggestMatches(lines, movementsFor([coffee('b', '2026-03-04'), coffee('a', '2026-03-02')]));
  expect(found.map(({ sure, suggestions }) => [sure, idsOf(suggestions[0].movements)])).toEqual([
    [undefined, 'a'],
    [undefined, 'b'],
  ]);
});

test('one day’s purchases from one supplier are suggested together', () => {
  const entries = [1000, 2550].map((cents) => ({
    id: `e${cents}`,
    date: '2026-03-02',
    cents,
    supplier: 'Metro',
  }));
  const [{ suggestions }] = suggestMatches(
    [lineOf('a', '2026-03-03', -3550, 'METRO')],
    movementsFor(entries),
  );
  expect(idsOf(suggestions[0].movements)).toBe('e1000,e2550');
});
