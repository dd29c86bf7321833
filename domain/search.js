import { plainText } from './typed.js';

const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };

/** Text without case or accents, as someone would type it on an English keyboard. */
export function fold(text) {
  const lower = text.toLowerCase();
  if (!/[^ -~]/.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[łøđıßæœ’]/g, (letter) => PLAIN_LETTERS[letter] ?? '');
}

export const searchWords = (query) => fold(query).split(/\s+/).filter(Boolean);

/** The same for one name, whatever case, accents and spaces were typed. */
export const nameKey = (name) => searchWords(plainText(name)).join(' ');

/** Gives a test of whether some texts, between them, hold every word of the query. */
export function searchFor(query) {
  const words = searchWords(query);
  return (...texts) => {
    const text = fold(texts.join(' '));
    return words.every((word) => text.includes(word));
  };
}
