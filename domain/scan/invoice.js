import { fold } from '../search.js';
import { findDates } from './dates.js';
import { findSupplier } from './supplier.js';
import { findTotal, linesShowing } from './total.js';

const LONGEST_LINE = 300;
const MOST_LINES = 1500;

const CURRENCY_MARKS = {
  EUR: /€|(?<![a-z])eur(os?)?(?![a-z])/,
  GBP: /£ ?-?\d+[.,]\d|[.,]\d\d ?£|(?<![a-z])gbp(?![a-z])|£\d+$/,
  USD: /(?<![a-rt-z])\$ ?-?\d|[.,]\d\d ?\$|(?<![a-z])usd(?![a-z])/,
  // Not currencies of the app, so a bill in one of these names none.
  other:
    /(?<![a-z])(chf|cad|aud|nzd|xcd|sgd|hkd|mxn|aed|sek|nok|dkk|pln|czk|inr|zar|myr)(?![a-z])|(ec|ca?|au?|nz)\$/,
};
const CURRENCY_LABEL = /currency|devise|valuta|moneda|divisa|wahrung/;
const EURO_AREA_TAX = /\b(tva|iva|btw|mwst)\b/;
const BRITISH = /\bgb ?\d{3} ?\d{4}|\.co\.uk|total £/;
const US_ADDRESS =
  /\b(A[KLRZ]|C[AOT]|DC|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[AIT]|W[AIVY])[ ,._]+\d{5}\b/;

const ISSUE_DATE =
  /(invoice|issue|factu|fattura|rechnung|emissi|emisi|beleg)\S*( (dat\w+|on|at|du|del|vom))?\W*$/;
const ANY_DATE = /dat[eau]|fecha/;
const OTHER_DATE =
  /\bdue\b|deliv|order|until|thru|before|expir|valid|period|echeance|livraison|commande|scadenza|consegna|ordine|vencimiento|entrega|pedido|fallig|liefer|leistung|bestell|\bbis\b|verval|lever|arriv|depart|\b(start|end|debut|fin)\b/;

const best = (scored) => scored.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)[0]?.value;

function findCurrency(lines, cents, inAmerica) {
  const besideTotal = linesShowing(lines, cents);
  const stated = lines.filter((line) => CURRENCY_LABEL.test(line)).slice(0, 1);
  // Recognition often takes € for £, which the name of the tax gives away.
  const euroArea = lines.some((line) => EURO_AREA_TAX.test(line));
  const local = { EUR: euroArea, GBP: lines.some((line) => BRITISH.test(line)), USD: inAmerica };
  const currency = best(
    Object.entries(CURRENCY_MARKS).map(([value, mark]) => {
      const count = (some) => some.filter((line) => mark.test(line)).length;
      const trust = { EUR: euroArea ? 2 : 1, other: 3 }[value] ?? 1;
      return {
        value,
        score:
          (Math.min(count(lines), 6) + 3 * count(besideTotal) + 10 * count(stated)) * trust +
          (cents && local[value] ? 0.5 : 0),
      };
    }),
  );
  return currency === 'other' ? undefined : currency;
}

function findIssueDate(lines, monthFirst) {
  const dates = findDates(lines.join('\n'), { monthFirst })
    .map(({ date, line, before }, index, all) => {
      // With no words before it, the first date on a line has its label at the start of the line above.
      const labelAbove = !/[a-z]{2}/.test(before) && all[index - 1]?.line !== line;
      return {
        date,
        label: labelAbove ? (lines[line - 1] ?? '').split('  ')[0].slice(0, 16) : before.trim().slice(-32),
      };
    })
    .filter(({ label }) => ISSUE_DATE.test(label) || !OTHER_DATE.test(label));
  return best(
    dates.map(({ date, label }) => {
      const repeats = dates.filter((other) => other.date === date).length;
      return {
        value: date,
        score:
          (ISSUE_DATE.test(label) ? 2 : 0) + (ANY_DATE.test(label) ? 1.5 : 0) + Math.min(repeats, 3) * 0.5,
      };
    }),
  );
}

/** Reads `{ supplier, date, cents, currency }` from recognised text. What is not found is left out. */
export function readInvoice(text) {
  const printed = String(text ?? '')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s/g, ' ').replace(/ {2,}/g, '  ').trim().slice(0, LONGEST_LINE))
    .filter((line) => /\w.*\w|[€$£]/.test(line))
    .slice(0, MOST_LINES);
  const lines = printed.map(fold);
  const cents = findTotal(lines);
  const inAmerica = printed.some((line) => US_ADDRESS.test(line));
  const currency = findCurrency(lines, cents, inAmerica);
  const american = currency ? currency === 'USD' : inAmerica;
  const date = findIssueDate(lines, american);
  // With neither a total nor a date, the first line is more likely noise than a name.
  const found = { supplier: (cents || date) && findSupplier(printed), date, cents, currency };
  return Object.fromEntries(Object.entries(found).filter(([, value]) => value));
}
