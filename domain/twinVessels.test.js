import { expect, test } from 'vitest';
import { twinDoubts } from './twinVessels.js';

const vessels = [
  { id: 'a', name: 'Sea Lark', imo: '9074729' },
  { id: 'b', name: 'Mélusine', archived: true },
];

test.each([
  [{ name: ' sea  LARK' }, ['The fleet already has a vessel called Sea Lark.']],
  [{ name: 'M/Y Sea-Lark' }, ['The fleet already has a vessel called Sea Lark.']],
  [{ name: 'Melusine' }, ['The fleet already has an archived vessel called Mélusine.']],
  [{ name: 'Petrel', imo: '9074729' }, ['IMO 9074729 already belongs to a vessel called Sea Lark.']],
  [{ name: 'Sea Lark II' }, []],
])('%o raises %j', (vessel, doubts) => {
  expect(twinDoubts(vessel, { vessels })).toEqual(doubts);
});

test('a twin that was accepted is not questioned at each later edit', () => {
  const known = { ...vessels[0], id: 'c' };
  expect(twinDoubts(known, { known, vessels: [...vessels, known] })).toEqual([]);
});
