import { expect, it } from 'vitest';
import { layOutRows, turnsToUpright } from './rows.js';

it('sets a PDF’s pieces in words, rows and columns, in whatever order they come', () => {
  const piece = (text, left, top) => ({ text, frame: { left, top, width: text.length * 5, height: 10 } });
  const pieces = [
    piece('12.00', 100, 20),
    piece('tal', 20, 20),
    piece('To', 10, 20),
    piece('Ltd', 33, 0),
    piece('Gull', 10, 0),
  ];
  expect(layOutRows(pieces)).toBe('  Gull Ltd\n  Total             12.00');
});

it.each([
  ['to the right', { x: 90, y: 8 }, 0],
  ['upwards', { x: 8, y: -90 }, 1],
  ['to the left', { x: -90, y: -8 }, 2],
  ['downwards', { x: 8, y: 90 }, 3],
])('turns text that runs %s upright', (_, end, turns) => {
  expect(turnsToUpright([{ text: 'Total', cornerPoints: [{ x: 0, y: 0 }, end] }, { text: 'x' }])).toBe(turns);
});
