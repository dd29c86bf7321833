import { parseAmount } from '../money.js';
import { best } from './lines.js';

// A space groups thousands only in continental amounts: "2 150.00" is a quantity and a price.
const FIGURES = String.raw`\d{1,3}(?:[.,']\d{3})+|\d{1,3}(?: \d{3})+(?!\.\d\d(?! ?(?:€|eur)))|\d+`;
const AMOUNT = new RegExp(
  String.raw`(?<![\d/]|\d[.,])(${FIGURES})(?:[.,] ?| [.,])(\d\d|-)(?!\d|[.,/]\d| ?%)`,
  'g',
);
const WHOLE_AMOUNT = new RegExp(
  String.raw`(?:[€$£]|eur|usd|gbp) ?(${FIGURES})\s*$|(?<![\d.,])(${FIGURES}) ?(?:[€$£]|euros?|eur|usd|gbp)\s*$`,
);
const PERCENT = /(?<![\d.,])(\d\d?(?:[.,]\d+)?) ?%/g;
// Where one label's figures end and the next label begins, as in "Total 12.00 Cash 20.00".
const NEXT_LABEL = /(?<=\d[.,]\d\d[^a-z\d]{1,6})(?!euro)(?=[a-z]{4}.*\d[.,]\d\d)/;

const GRAND_TOTAL =
  /t\.?t\.?c\b|(grand|invoice|order) total|total (amount|due|paid|payable|factura|general)|amount paid|\bincl|\binc\b|\bto pay|a payer|a pagar|da pagare|importe total|totale (documento|fattura|complessivo)|(gesa[mn]t|rechnungs|end) ?(betra|summe)|brutto|zu zah[l1i]en|te betalen|factuur ?(totaal|bedrag)/;
const TOTAL =
  /[o0]ta{1,2}[l1i\]!|]|\bt[o0]t(\b|[al])|su[mnh]{2}e(?!r)|gesa[mn]t|betra[gy]|bedrag|importe|importo|montant|a[mn]ount|balance|payable/;
const BY_CARD =
  /master ?card|visa|amex|maestro|card\b|debit|contactless|charged|\bpaid|carte|carta|karte|tarjet|bancomat|\b(cb|ec|pin|pinnen)\b|payment|paiement|pagamento/;
const WITH_CURRENCY = /[€$£]|\b(euros?|eur|usd|gbp)\b/;
const CASH = /cash\b|tender|gegeben|^\W*(geg\W+)?bar(geld)?\b|especes|efectivo|entrega|contant/;
const CHANGE = /\bchange|ckgeld|zur[ui]+ck|rendu|cambio|devolucion|\bresto\b|wisselgeld|terug/;
const PART =
  /su[bh][ -]?t[o0]t|sous[ -]?total|zwischen|\bnet(to\w*)?\b(?! a (payer|pagare)| t\.?t\.?c)|\bh\.?t\b|hors tax|\bex(cl\w*)?\b|\bohne\b|before tax|imponib|\bbase\b|discount|sav(ing|ed)|remise|rabatt|sconto|skonto|descuento|korting/;
const BESIDE_THE_BILL =
  /points|punkte|capital|\b(win|gift)\b|previous|remaining|\breste a|acompte|\b(per|par|por|pro) (head|pers|guest|couvert|comensal)/;
const SUGGESTED_TIP = /\d ?%.*\b(tip|gratuity)\b.*total|^\W*\d\d ?%\W+\d.*total/;
const TAX = /\b(vat|tax|taxes|t\.?v\.?a|i\.?v\.?a|btw|m[wu]st|ust|imposta|impuestos?)\b|steuer/;
const WITH_TAX = /\bin[ck]l?\b|\bin[ck]lu|compr[ei]s|\b(con|with|after|mit) |brutto|t\.?t\.?c\b/;

const SURE_ENOUGH = 3;

export function amountsOn(line) {
  const figures = [...line.matchAll(AMOUNT)].map(
    ([, whole, decimals]) => `${whole.replace(/\D/g, '')}.${decimals}`,
  );
  const whole = figures.length === 0 && WHOLE_AMOUNT.exec(line)?.[0].replace(/\D/g, '');
  return (whole ? [whole] : figures).map((text) => parseAmount(text).cents ?? 0);
}

/** How strongly a label says "this is the total"; undefined where it says that it is not. */
function weightOf(label) {
  const isTax = TAX.test(label) && !WITH_TAX.test(label);
  if (isTax || [PART, CASH, CHANGE, BESIDE_THE_BILL].some((words) => words.test(label))) return undefined;
  // "Incl." makes a total grander, but does not make one.
  if (GRAND_TOTAL.test(label) && (TOTAL.test(label) || !/\binc/.test(label))) return 4;
  if (TOTAL.test(label)) return 3;
  if (BY_CARD.test(label)) return 2;
  return WITH_CURRENCY.test(label) ? 0.3 : 0;
}

/** Each label's figure, as `{ text, figures, cents, weight }`. */
function pricedRows(lines) {
  const rows = lines
    .filter((line) => !SUGGESTED_TIP.test(line))
    .flatMap((line) => line.split(NEXT_LABEL))
    .map((text) => ({ text, amounts: amountsOn(text) }));
  return rows.flatMap(({ text, amounts }, index) => {
    const figures = amounts.filter(Boolean);
    const heading = rows[index - 1]?.amounts.length === 0 && !/[a-z]{4}|%/.test(text) && rows[index - 1].text;
    // The last figure of a row stands under the last words of its heading.
    const weight = heading ? weightOf(`${heading.slice(-18)} ${text}`) * 0.75 : weightOf(text);
    // Beside a total may stand its tax, or what it comes to in another currency.
    const cents = !heading && weight >= 3 ? Math.max(0, ...figures) : figures.at(-1);
    const addsUp = figures.at(-3) + figures.at(-2) === cents;
    return cents ? { text, figures, cents, weight: addsUp ? weight || 1 : weight } : [];
  });
}

/** What was handed over, less the change. */
function paidInCash(rows) {
  const change = rows.findIndex(({ text }) => CHANGE.test(text));
  return change > 0 && CASH.test(rows[change - 1].text) ? rows[change - 1].cents - rows[change].cents : 0;
}

function sumsRowsAbove(rows, index) {
  let left = rows[index].cents;
  let count = 0;
  while (left > 0 && count < index) left -= rows[index - ++count].cents;
  return left === 0 && count > 1;
}

/**
 * The total in cents, from plain lines. A figure scores by its label, and more for being the largest so labelled,
 * for being repeated, and for each sum that bears it out, which is what finds it when its label is garbled.
 */
export function findTotal(lines) {
  const rows = pricedRows(lines);
  const all = new Set(rows.flatMap(({ figures }) => figures));
  const cash = paidInCash(rows);
  const taxRates = [...lines.join('\n').matchAll(PERCENT)].map(([, rate]) => Number(rate.replace(',', '.')));
  const candidates = rows
    .map((row, index) => ({ ...row, sumsAbove: sumsRowsAbove(rows, index) }))
    .concat(cash > 0 ? { cents: cash, weight: 0 } : [])
    .filter(({ weight }) => weight >= 0);
  const labelled = candidates.filter(({ weight }) => weight >= 2);
  const largest = Math.max(...(labelled.length ? labelled : candidates).map(({ cents }) => cents));

  const scored = candidates.map(({ cents, weight, sumsAbove }) => {
    const repeats = rows.filter(({ figures }) => figures.includes(cents)).length - 1;
    const sumsTwo = [...all].some((part) => part < cents / 2 && all.has(cents - part));
    const holdsTax = taxRates.some((rate) => all.has(Math.round((cents * rate) / (100 + rate))));
    const sums =
      (sumsTwo ? 0.75 : 0) + (sumsAbove || holdsTax ? 1.25 : 0) + (cents === cash ? SURE_ENOUGH : 0);
    return {
      value: cents,
      score: weight + Math.min(Math.max(repeats, 0), 3) * 0.7 + sums + (cents === largest ? 1.5 : 0),
    };
  });
  return best(scored, SURE_ENOUGH);
}
