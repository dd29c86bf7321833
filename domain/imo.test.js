import { expect, it } from 'vitest';
import { imoWarning } from './imo.js';

it.each(['9074729', 'IMO 9074729', 'imo: 907 4729', '', undefined])('has no doubt about %j', (text) => {
  expect(imoWarning(text)).toBeUndefined();
});

it('names what is doubtful', () => {
  expect(imoWarning('9074728')).toContain('check digit');
  expect(imoWarning('907472')).toContain('seven digits');
});
