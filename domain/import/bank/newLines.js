import { lineIdOf } from '../../reconciling/ids.js';
import { nameWords, shareName } from '../../reconciling/names.js';
import { countedCopy } from '../../records.js';

// Another format of the same statement may describe a line in other words, or in none.
const LIKENESSES = [
  (a, b) => a === b,
  (a, b) => shareName(nameWords(a), nameWords(b)),
  (a, b) => nameWords(a).length === 0 || nameWords(b).length === 0,
];

/** For lines of one date and amount: those that the account lacks, each with a free `number`. */
function lacking(alike, find) {
  const stored = [];
  while (find(stored.length + 1)) stored.push(countedCopy(find(stored.length + 1)));
  const unpaired = stored.filter(Boolean);
  const fresh = LIKENESSES.reduce(
    (left, isLike) =>
      left.filter(({ description }) => {
        const at = unpaired.findIndex((line) => isLike(line.description, description));
        if (at >= 0) unpaired.splice(at, 1);
        return at < 0;
      }),
    alike,
  );
  return fresh.map((line, index) => ({ ...line, number: stored.length + index + 1 }));
}

/**
 * Parts a statement's lines into those to `add`, and counts of those that are `known` from an overlapping statement
 * or are too `early` for the account. Lines of 0.00 are neither. `findLine(id)` gives a stored line.
 */
export function newLines(lines, account, findLine) {
  const moving = lines.filter(({ cents }) => cents !== 0);
  const inTime = moving.filter(({ date }) => date >= account.openedOn);
  const groups = new Map();
  for (const line of inTime) {
    const key = `${line.date} ${line.cents}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(line);
  }
  const add = [...groups.values()].flatMap((alike) =>
    lacking(alike, (number) => findLine(lineIdOf({ ...alike[0], accountId: account.id, number }))),
  );
  return { add, known: inTime.length - add.length, early: moving.length - inTime.length };
}
