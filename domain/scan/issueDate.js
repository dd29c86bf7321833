import { addDays } from '../dates.js';
import { amountsOn } from './amounts.js';
import { findDates } from './dates.js';
import { withKinds } from './labels.js';
import { ranked } from './lines.js';

const LABELS = {
  other:
    /\bdue\b|until|thru|before|\b(?:return|pay|use|redeem) by|\bexp\b|expir|valid|period|next \w+|renew|sort code|birth|echeance|limite|jusqu|scadenz|vencimiento|hasta|fallig|zahlbar|zeitraum|gultig|\bbis\b|verval|arriv|check.?in|anreise|llegada|aankomst|\b(?:start|end|debut|fin|dal)\b/,
  near: /order|deliv|\bship|commande|livraison|devis|ordine|consegna|pedido|entrega|bestell|auftrag|liefer|leistung|lever/,
  leaving: /depart(?!m)|check.?out|abreise|salida|partenza|vertrek/,
  issue: /invoice|issue|receipt|statement|factu|fattura|rechnung|ausstellung|emissi|emisi|expedici|beleg/,
};
// The day of an order or delivery, or any with a time beside it, stands in when the bill has no date of its own.
const WEIGHTS = { issue: 4, any: 2.5, leaving: 2, near: -0.5, other: -1 };
const UNLABELLED = 1;

// Between the two ends of a period.
const UP_TO = /^ ?(-|to|bis|au|al|t\/m) ?$/;
const TIME = /\d:[0-5]\d/;

/** The dates that could be the bill's own, and for each whether it is one end of a period. */
function possibleDates(lines, monthFirst) {
  const spans = (from, to) => from?.line === to?.line && UP_TO.test(to.before);
  return withKinds(findDates(lines, { monthFirst }), lines, LABELS)
    .map((found, index, all) => ({
      ...found,
      timed: TIME.test(lines[found.line]),
      inPeriod: spans(all[index - 1], found) || spans(found, all[index + 1]),
    }))
    .filter(({ date, kind, timed }) => (kind !== 'other' || timed) && /^20[0-4]/.test(date));
}

/** A date scores by its label, for being repeated, and for having a time beside it, as a till prints it. */
function rankDates(lines, monthFirst, latest) {
  const dates = possibleDates(lines, monthFirst).filter(({ date }) => !(date > latest));
  // A hotel's bill lists charges day by day, and is drawn up on the last of them.
  const priced = dates.filter(({ line, before }) => before.length < 4 && amountsOn(lines[line]).length);
  const days = [...new Set(priced.map(({ date }) => date))].sort();
  const charges = days.length > 1 ? priced : [];
  const others = dates.filter((found) => !charges.includes(found));
  const lastCharge = charges.length && days.at(-1);

  const scored = others
    .filter(({ inPeriod }) => !inPeriod)
    .map(({ date, kind, timed, line }) => ({
      value: date,
      score:
        (WEIGHTS[kind] ?? UNLABELLED) +
        Math.min(others.filter((other) => other.date === date).length, 3) * 0.75 +
        (timed ? 0.5 : 0) +
        // With its year in two figures, a date can be read from either end.
        (lines[line].includes(date.slice(0, 4)) ? 0.25 : 0) +
        (lastCharge && date >= lastCharge ? 1 : 0),
    }));
  return ranked([...scored, { value: lastCharge, score: 0 }]).filter(
    ({ value, score }) => value && score >= 0,
  );
}

/** Gives `{ date, isDoubted }`. A date that would lie ahead is read the other way round, or not at all. */
export function findIssueDate(lines, { monthFirst, isOrderKnown, today }) {
  // Somewhere on Earth it is tomorrow.
  const latest = today && addDays(today, 1);
  const [[first, second], [otherWay]] = [monthFirst, !monthFirst].map((order) =>
    rankDates(lines, order, latest),
  );
  if (!first) return { date: otherWay?.value, isDoubted: true };
  const isAmbiguous = !isOrderKnown && otherWay && otherWay.value !== first.value;
  return { date: first.value, isDoubted: isAmbiguous || first.score - second?.score < 0.5 };
}
