import { plainText } from './typed.js';

export const normaliseImo = (text) =>
  plainText(text)
    .replace(/^\s*IMO[\s:.#-]*(no\.?)?/i, '')
    .replace(/[\s.-]/g, '');

/** A doubt about an IMO number. It only warns: the number on the ship's papers is the one that counts. */
export function imoWarning(text) {
  const number = normaliseImo(text);
  if (!number) return undefined;
  if (!/^\d{7}$/.test(number)) return 'An IMO number has seven digits.';
  const sum = [...number.slice(0, 6)].reduce((total, digit, index) => total + digit * (7 - index), 0);
  return sum % 10 === Number(number[6])
    ? undefined
    : 'The check digit does not match. Is there a typing mistake?';
}
