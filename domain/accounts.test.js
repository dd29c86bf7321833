import { expect, it } from 'vitest';
import { isFounderAllowed } from './accounts.js';

it.each([
  ['', false],
  ['*', true],
  ['ops@other.example, Zoe@Blue.example', true],
  ['@blue.example', true],
  ['*@blue.example', true],
  ['blue.example', true],
  ['oe@blue.example @lue.example example', false],
])('with the setting “%s”, whether zoe@blue.example may set up a fleet is %s', (setting, allowed) => {
  expect(isFounderAllowed(setting, 'zoe@blue.example')).toBe(allowed);
});
