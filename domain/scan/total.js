import { parseAmount } from '../money.js';

// A space groups thousands only in continental amounts: "2 150.00" is a quantity and a price.
const FIGURES = String.raw`\d{1,3}(?:[.,']\d{3})+|\d{1,3}(?: \d{3})+(?!\.\d\d(?! ?(?:€|eur)))|\d+`;
const AMOUNT = new RegExp(
  String.raw`(?<![\d/]|\d[.,])(${FIGURES})(?:[.,] ?| [.,])(\d\d|-)(?!\d|[.,/]\d| ?%)`,
  'g',
);
const WHOLE_AMOUNT = new RegExp(
  String.raw`(?:[€$£]|eur|usd|gbp) ?(${FIGURES})\s*$|(?<![\d.,])(${FIGURES}) ?(?:[€$£]|euros?|eur|usd|gbp)\s*$`,
);

const GRAND_TOTAL =
  /t\.?t\.?c\b|grand total|invoice total|total (amount|due|paid|payable|factura|general)|amount paid|\bincl|\binc\b|\bto pay|a payer|a pagar|da pagare|importe total|totale (documento|fattura|complessivo)|(gesamt|rechnungs|end) ?(betrag|summe)|brutto|zu zahlen|te betalen|factuur ?(totaal|bedrag)/;
const TOTAL =
  /[tl1i[][o0]ta{1,2}[l1i]|summe|gesamt|betrag|bedrag|importe|importo|montant|amount|balance|payable/;
const BY_CARD =
  /master ?card|visa|amex|maestro|\bcard\b|carte|carta|karte|tarjet|bancomat|\bcb\b|\bpin\b|payment|paiement|pagamento/;
const WITH_CURRENCY = /[€$£]|\b(euros?|eur|usd|gbp)\b/;
const PART =
  /sub[ -]?tota|sous[ -]?total|zwischen|\bnet(to\w*)?\b(?! a (payer|pagare))|\bh\.?t\b|hors tax|\bexcl?|\bohne\b|before tax|imponib|\bbase\b|discount|saving|remise|rabatt|sconto|descuento|korting|change|cash|tender|gegeben|ruckgeld|rendu|especes|cambio|efectivo|entregado|resto|contant|wisselgeld|points|punkte/;
const TAX = /\b(vat|tax|taxes|tva|iva|btw|mwst|ust|imposta|impuestos?)\b|steuer/;
const WITH_TAX = /\bin[ck]l?\b|\binclu|compres|\bcon iva|brutto|t\.?t\.?c\b/;

const SURE_ENOUGH = 3;

function amountsOn(line) {
  const figures = [...line.matchAll(AMOUNT)].map(
    ([, whole, decimals]) => `${whole.replace(/\D/g, '')}.${decimals}`,
  );
  const whole = figures.length === 0 && WHOLE_AMOUNT.exec(line)?.[0].replace(/\D/g, '');
  return (whole ? [whole] : figures).map((text) => parseAmount(text).cents ?? 0);
}

function weightOf(label) {
  if (PART.test(label) || (TAX.test(label) && !WITH_TAX.test(label))) return 0;
  // "Incl." makes a total grander, but does not make one.
  if (GRAND_TOTAL.test(label) && (TOTAL.test(label) || !/\binc/.test(label))) return 4;
  if (TOTAL.test(label)) return 3;
  if (BY_CARD.test(label)) return 2;
  return WITH_CURRENCY.test(label) ? 0.3 : 0;
}

/**
 * The total in cents, from lines in lower case. The last amount on a line scores by its label, and more
 * for being the largest so labelled, for being repeated, and for being the sum of two others.
 */
export function findTotal(lines) {
  const amounts = lines.map(amountsOn);
  const all = new Set(amounts.flat());
  const candidates = lines
    .map((line, index) => {
      const underHeading = index > 0 && amounts[index - 1].length === 0 && !/[a-z]{4}|%/.test(line);
      // The last figure of a row stands under the last words of its heading.
      const weight = weightOf(underHeading ? `${lines[index - 1].slice(-18)} ${line}` : line);
      const row = amounts[index].filter(Boolean);
      const cents = row.at(-1);
      const addsUp = row.at(-3) + row.at(-2) === cents;
      return { cents, weight: Math.max(underHeading ? weight - 1 : weight, addsUp ? 1 : 0) };
    })
    .filter(({ cents, weight }) => cents && weight > 0);

  const largest = Math.max(...candidates.map(({ cents }) => cents));
  const scored = candidates.map(({ cents, weight }) => {
    const repeats = amounts.filter((found) => found.includes(cents)).length - 1;
    const isSum = [...all].some((part) => part > 0 && part < cents / 2 && all.has(cents - part));
    return {
      cents,
      score: weight + Math.min(repeats, 3) * 0.6 + (isSum ? 1 : 0) + (cents === largest ? 1.5 : 0),
    };
  });
  return scored.filter(({ score }) => score >= SURE_ENOUGH).sort((a, b) => b.score - a.score)[0]?.cents;
}

export const linesShowing = (lines, cents) => lines.filter((line) => amountsOn(line).includes(cents));
