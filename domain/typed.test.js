import { expect, it } from 'vitest';
import { memberCode } from './accounts.js';
import { parseRate } from './finance/rates.js';
import { normaliseImo } from './imo.js';

it('reads codes and usernames as they are pasted from a message', () => {
  const pasted = {
    fleetCode: '\u200ecdf–234 ',
    username: 'Anna.Bow\u200b',
    code: '\u202a１２３４ 5678\u202c',
  };
  expect(memberCode.parse(pasted)).toEqual({ fleetCode: 'CDF234', username: 'anna.bow', code: '12345678' });
});

it('reads a rate and an IMO number that were copied from a web page', () => {
  expect(parseRate('\u200e0，92\u00a0')).toBe(0.92);
  expect(normaliseImo('IMO\u00a0907‑4729\u200b')).toBe('9074729');
});
