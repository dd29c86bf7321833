import { best } from './lines.js';
import { amountsOn } from './total.js';

const MARKS = {
  EUR: /€|(?<![a-z])eur(os?)?(?![a-z])/,
  GBP: /£ ?-?\d+[.,]\d|[.,]\d\d ?£|(?<![a-z])gbp(?![a-z])|£\d+$/,
  USD: /(?<![a-rt-z])\$ {0,2}-?\d|[.,]\d\d ?\$|(?<![a-z])usd(?![a-z])/,
  // Not currencies of the app, so a bill in one of these names none.
  other:
    /(?<![a-z])(chf|cad|aud|nzd|xcd|sgd|hkd|mxn|aed|sek|nok|dkk|pln|czk|inr|zar|myr)(?![a-z])|\b(ec|ca?|au?|nz)\$/,
};
const LABEL = /currency|devise|valuta|moneda|divisa|wahrung/;

// What gives a bill's country away: its words for tax and total, or the shape of its address or telephone number.
const HOMES = {
  EUR: [/\b(tva|i\.?v\.?a|btw|mwst|ust|ttc|siret|steuer|summe|totaal|totale|importe|montant)\b|betrag/i],
  GBP: [
    /\bgb ?\d{3} ?\d{4}|\.co\.uk/i,
    /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/,
    /\bVAT\D{0,12}\d{3} \d{4} \d\d\b/i,
  ],
  USD: [
    /\b(A[KLRZ]|C[AOT]|DC|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[AIT]|W[AIVY])[ ,._]+\d{5}\b/,
    /(?<![\d+-] ?)(\([2-9]\d\d\) ?|\b[2-9]\d\d-)\d{3}-\d{4}(?![\d-])/,
  ],
};

/** The currencies of the countries that a bill seems to come from. */
export const homesOf = (printed) =>
  Object.keys(HOMES).filter((home) => HOMES[home].some((clue) => printed.some((line) => clue.test(line))));

/** Recognition takes € and £ for each other. Unless a code bears a sign out, the bill's country decides. */
function withSignsMended(lines, homes) {
  const has = (pattern) => lines.some((line) => pattern.test(line));
  const swap = (from, to) => lines.map((line) => line.replaceAll(from, to));
  if (homes.includes('EUR')) return has(/gbp/) || homes.includes('GBP') ? lines : swap('£', '€');
  return homes.includes('GBP') && has(MARKS.GBP) && !has(/\beur/) ? swap('€', '£') : lines;
}

/** A currency scores for each line that names it, and more beside the total or the word "Currency". */
export function findCurrency(plainLines, cents, homes) {
  const lines = withSignsMended(plainLines, homes);
  const besideTotal = lines.filter((line) => amountsOn(line).includes(cents));
  const stated = lines.filter((line) => LABEL.test(line)).slice(0, 1);
  const scored = Object.entries(MARKS).map(([value, mark]) => {
    const count = (some) => some.filter((line) => mark.test(line)).length;
    // A stray sign is often a misread figure, which a code never is.
    const byCode = lines.some((line) => new RegExp(`\\b${value}\\b`, 'i').test(line) && mark.test(line));
    const named = (byCode ? 2 : 0) + Math.min(count(lines), 6) + 3 * count(besideTotal) + 10 * count(stated);
    const trust = { EUR: homes.includes('EUR') ? 2 : 1, other: 3 }[value] ?? 1;
    return { value, score: named * trust + (cents && homes.includes(value) ? 2.5 : 0) };
  });
  const currency = best(scored, 1);
  return currency === 'other' ? undefined : currency;
}
