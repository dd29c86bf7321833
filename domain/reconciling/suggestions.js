// Which movements a statement's lines may be. A candidate is `{ line, movements, kind, isNamed, delay, score }`.
import { daysBetween } from '../dates.js';
import { plainAmount, sumOf } from '../money.js';
import { lineBehind } from './ids.js';
import { amountOf, isTip } from './match.js';
import { nameWords, shareName } from './names.js';

// A bank books a purchase some days later. An entry may also bear the day on which it was logged.
const [EARLIEST, USUAL, LATEST, LATEST_IF_EXACT] = [-5, 7, 12, 31];
/** How far a bank's rate may be from the month's. */
export const RATE_SPREAD = 0.06;
const MOST_SUGGESTED = 3;

const supplierOf = ({ entry }, nameOf) =>
  entry?.crewUserId ? nameOf('users', entry.crewUserId, '') : entry?.supplier;

const textsOf = (movement, nameOf) => [
  supplierOf(movement, nameOf),
  (movement.entry ?? movement.transfer).note,
  movement.entry?.invoiceNumber,
  movement.payment?.reference,
];

function groupedBy(items, keysOf) {
  const groups = new Map();
  for (const item of items) {
    for (const key of [keysOf(item)].flat().filter(Boolean))
      groups.set(key, (groups.get(key) ?? new Set()).add(item));
  }
  return groups;
}

/** Each movement, and each set that one line may have paid: those of one day with one reference or supplier. */
function offersOf(movements, nameOf) {
  const together = groupedBy(
    movements.filter(({ cents, isUnplaced }) => cents && !isUnplaced),
    (each) =>
      [each.payment && 'paid', each.payment?.reference, supplierOf(each, nameOf)].map(
        (key) => key && `${each.date} ${key}`,
      ),
  );
  const sets = new Map(
    [...together.values()]
      .filter(({ size }) => size > 1)
      .map((set) => [[...set].map(({ id }) => id).join(), [...set]]),
  );
  return [...movements.map((each) => [each]), ...sets.values()].map((set) => ({
    movements: set,
    day: daysBetween('2000-01-01', set[0].date),
    cents: sumOf(set.map(({ cents }) => cents)),
    words: nameWords(set.flatMap((each) => textsOf(each, nameOf)).join(' ')),
  }));
}

/** How an offer's amount suits a line, as `[kind, points]`. */
function fitOf(line, { movements, cents }, isNamed) {
  const [{ entry, payment }] = movements;
  if (cents === line.cents && !movements.some(({ estimated }) => estimated)) return ['exact', 7];
  const isForeign = movements.some((each) => each.entry && each.entry.currency !== line.currency);
  const off = Math.abs(line.cents / cents - 1);
  if (isForeign && off <= RATE_SPREAD) return ['foreign', 4 - 25 * off];
  if (movements.length > 1 || !entry || line.cents > 0 !== (entry.kind === 'refund')) return [];
  if (Number.isNaN(cents)) return isNamed() ? ['foreign', 1] : [];
  if (payment || line.cents > 0 || !isTip(line.cents - cents, cents)) return [];
  const isRound =
    [line.cents, line.cents - cents].some((each) => each % 50 === 0) ||
    Math.abs(((off * 100 + 0.1) % 2.5) - 0.1) < 0.1;
  return isRound || isNamed() ? ['tip', isRound ? 2 : 1] : [];
}

function candidatesFor(line, offersByDay) {
  const [words, day] = [nameWords(line.description), daysBetween('2000-01-01', line.date)];
  const found = [];
  for (let delay = EARLIEST; delay <= LATEST_IF_EXACT; delay += 1) {
    for (const offer of offersByDay.get(day - delay) ?? []) {
      if (delay > LATEST && offer.cents !== line.cents) continue;
      const { movements } = offer;
      const own = amountOf(movements[0], line.accountId);
      // A card's statement often prints the amount on a foreign receipt.
      const isNamed = () =>
        shareName(words, offer.words) ||
        (own.currency !== line.currency &&
          line.description.replaceAll(',', '.').includes(plainAmount(own.cents)));
      const [kind, points] = fitOf(line, offer, isNamed);
      const lateness = delay < 0 ? 1 - delay : Math.max(0, delay - 3) / 2 + delay / 20;
      if (kind)
        found.push({
          line,
          movements,
          kind,
          delay,
          isNamed: isNamed(),
          score: points + 5 * isNamed() - lateness - (movements[0].isUnplaced ? 2 : 0),
        });
    }
  }
  return found.sort((a, b) => b.score - a.score);
}

/** Of equal purchases at one shop, the first made is the first booked. */
function inOrderOfDate(picked, byLine) {
  const alike = groupedBy(
    picked,
    ({ line, kind, isNamed, movements }) =>
      kind === 'exact' && movements.length === 1 && [line.cents, isNamed, nameWords(line.description)].join(),
  );
  const ordered = new Map(picked.map((each) => [each.line, each]));
  for (const group of alike.values()) {
    const byDate = (of) => [...group].map(of).sort((a, b) => a.date.localeCompare(b.date));
    const movements = byDate((each) => each.movements[0]);
    const paired = byDate(({ line }) => line).map((line, index) =>
      byLine.get(line).find((each) => each.movements.length === 1 && each.movements[0] === movements[index]),
    );
    if (paired.every(Boolean)) for (const each of paired) ordered.set(each.line, each);
  }
  return ordered;
}

/** The best candidates that share no line and no movement, as a Map by line. */
function bestPairing(byLine) {
  const taken = new Set();
  const picked = [...byLine.values()]
    .flat()
    .sort((a, b) => b.score - a.score)
    .filter(({ line, movements }) => {
      const isFree = ![line, ...movements].some((each) => taken.has(each));
      if (isFree) for (const each of [line, ...movements]) taken.add(each);
      return isFree;
    });
  return inOrderOfDate(picked, byLine);
}

/** The same amount a few days later, which no other line or movement near it has, and under the same name. */
function isBeyondDoubt({ line, movements, kind, delay, isNamed }, byAmount) {
  const alike = [...(byAmount.get(line.cents) ?? [])].filter(
    ({ date }) => Math.abs(daysBetween(date, line.date)) <= 2 * USUAL,
  );
  return (
    kind === 'exact' &&
    isNamed &&
    delay >= 0 &&
    delay <= USUAL &&
    movements.length === 1 &&
    !movements[0].isUnplaced &&
    alike.length === 2
  );
}

/**
 * For each line that is not matched yet: `{ line, sure, suggestions }`. `sure` are the movements that it is beyond
 * doubt, if any. `suggestions` are candidates, the likeliest first.
 */
export function suggestMatches(lines, movements, nameOf) {
  const open = lines.filter(({ matched }) => !matched);
  const free = movements.filter(({ lineId }) => !lineId);
  const offersByDay = groupedBy(offersOf(free, nameOf), ({ day }) => day);
  const byLine = new Map(open.map((line) => [line, candidatesFor(line, offersByDay)]));
  const madeFrom = groupedBy(
    free,
    ({ entry, transfer, isUnplaced }) => !isUnplaced && lineBehind((entry ?? transfer).id),
  );
  const byAmount = groupedBy([...lines, ...movements], ({ cents }) => cents);
  const pairing = bestPairing(byLine);
  const spoken = new Set(
    [...pairing.values()].flatMap((each) => (each.kind === 'exact' ? each.movements : [])),
  );

  return open.map((line) => {
    const best = pairing.get(line);
    const own = [...(madeFrom.get(line.id) ?? [])].find(({ cents }) => cents === line.cents);
    const sure = own ? [own] : best && isBeyondDoubt(best, byAmount) && best.movements;
    const others = byLine
      .get(line)
      .filter((each) => each !== best && (each.kind === 'exact' || !spoken.has(each.movements[0])));
    return {
      line,
      sure: (!line.byHand && sure) || undefined,
      suggestions: [...(best ? [best] : []), ...others].slice(0, MOST_SUGGESTED),
    };
  });
}
