// A guess is `{ amount }` or `{ debit, credit }`, perhaps with a `fee` and a `balance`. Each is a column with its `values`.
import { isBlank, partsOf, plainCents } from '../amounts.js';
import { currencyMeant, isCurrency, signInHeading } from '../currency.js';
import {
  AMOUNT,
  BALANCE,
  CREDIT,
  CURRENCY,
  DEBIT,
  FEE,
  FOREIGN,
  holding,
  IDENTIFIER,
  TAX,
} from '../headings.js';
import { countIf } from '../tally.js';

const MOST_UNNAMED = 8;
const AS_BOOKED = holding('billing billed settle* booked account net netto neto total');
const WITH_ITS_FEE = holding('net netto neto total');

const isEmpty = ({ values }) => !values.some(Boolean);
const areApart = (a, b) => a.values.every((cents, place) => !cents || !b.values[place]);

function sizesOf({ amount, debit, credit, fee }) {
  const moved =
    amount?.values ??
    debit.values.map((cents, place) => Math.abs(credit?.values[place] ?? 0) - Math.abs(cents ?? 0));
  return moved.map((cents = 0, place) => Math.abs(cents - Math.abs(fee?.values[place] ?? 0)));
}

/** How often the balance moves by just the amount of the row on either side of the step. */
const linksOf = (sizes, { values }) =>
  countIf([...values.keys()], (place) => {
    const step = Math.abs(values[place] - values[place - 1]);
    return step && (step === sizes[place] || step === sizes[place - 1]);
  });

function namedGuesses(money, currency) {
  const plain = money.filter(({ words }) => ![BALANCE, FOREIGN, TAX].some((other) => other.test(words)));
  const rankOf = ({ heading, words }) => {
    const named = currencyMeant(signInHeading(heading), currency);
    const byCurrency = named ? (!currency || named === currency ? 2 : -4) : -CURRENCY.test(words);
    return byCurrency + AS_BOOKED.test(words) - 2 * (IDENTIFIER.test(words) && !AS_BOOKED.test(words));
  };
  const sided = (side, other) =>
    plain.filter(
      ({ words }) =>
        side.test(words) && !other.test(words) && !IDENTIFIER.test(words.replace(/konto|account/, '')),
    );
  const pairs = sided(DEBIT, CREDIT).flatMap((debit) =>
    sided(CREDIT, DEBIT)
      .filter((credit) => !isEmpty(debit) || !isEmpty(credit))
      .map((credit) => ({
        guess: { debit, credit },
        rank: 4 + rankOf(debit) - Math.abs(debit.index - credit.index) / 100,
      })),
  );
  const isAmount = ({ words }) =>
    AMOUNT.test(words) || isCurrency(words) || (DEBIT.test(words) && CREDIT.test(words));
  const fee = plain.find((each) => FEE.test(each.words) && !isEmpty(each));
  const singles = plain
    .filter((each) => each.filled > 0 && !FEE.test(each.words) && isAmount(each))
    .flatMap((amount) => {
      const rank =
        rankOf(amount) -
        (8 * countIf(amount.values, (cents) => cents === undefined)) / amount.values.length -
        8 * isEmpty(amount);
      const isOnTop = fee && ![amount, fee].some(({ words }) => WITH_ITS_FEE.test(words));
      return [
        { guess: { amount }, rank },
        ...(fee ? [{ guess: { amount, fee }, rank: rank + (isOnTop ? 0.5 : -0.5) }] : []),
      ];
    });
  return [...pairs, ...singles];
}

/** One column that every row fills, or two that share the rows between them. */
function unnamedGuesses(money) {
  // Nothing would say whether a fee is in the amount.
  if (money.some(({ words }) => FEE.test(words) && !DEBIT.test(words))) return [];
  const unnamed = money.filter(({ words }) => !BALANCE.test(words));
  const isFull = (...columns) =>
    countIf([...columns[0].values.keys()], (place) =>
      columns.some(({ values }) => values[place] !== undefined),
    ) >=
    columns[0].values.length * 0.8;
  const pairs = unnamed.flatMap((first) =>
    unnamed
      .filter((second) => second.index > first.index && areApart(first, second) && isFull(first, second))
      .map((second) => ({
        guess:
          CREDIT.test(first.words) || DEBIT.test(second.words)
            ? { debit: second, credit: first }
            : { debit: first, credit: second },
        rank: 2,
      })),
  );
  const singles = unnamed.filter((each) => isFull(each));
  return [
    ...pairs,
    ...singles.map((amount) => ({
      guess: { amount },
      rank: Number(amount.values.some((cents) => cents < 0)),
    })),
  ];
}

/** Account and cheque numbers are figures too, but have no decimals. */
function moneyLike(numeric) {
  const filled = numeric.filter((each) => !isEmpty(each));
  const having = (pattern) => filled.filter(({ sample }) => sample.some((cell) => pattern.test(cell)));
  const marked = having(/[.,]\d\d?(\D|$)|[€$£]/);
  const isShort = ({ sample }) => sample.every((cell) => !/^0\d|\d{9}/.test(cell));
  const isPartner = (each) =>
    marked.some((other) => Math.abs(other.index - each.index) === 1 && areApart(other, each));
  return filled
    .filter(
      (each) =>
        marked.includes(each) ||
        (isShort(each) &&
          !IDENTIFIER.test(each.words) &&
          (marked.length === 0 ||
            (isPartner(each) && !marked.some((a) => marked.some((b) => a !== b && areApart(a, b)))))),
    )
    .slice(0, MOST_UNNAMED);
}

// The decimal mark is not known yet, and for telling columns apart three figures after a mark are thousands.
const roughCents = (cell) =>
  isBlank(cell) || !partsOf(cell)
    ? undefined
    : plainCents(cell.replace(/^(\D*[1-9]\d{0,2})[.,](\d{3}\D*)$/, '$1$2'));

/** The indexes of the columns that hold a statement's money, by role. It gives none if two guesses are as good. */
export function findMoneyColumns(columns, rows, currency) {
  const numeric = columns
    .filter(({ isOfAmounts, filled }) => isOfAmounts || filled === 0)
    .map((column) => ({ ...column, values: rows.map(({ cells }) => roughCents(cells[column.index])) }));
  const money = moneyLike(numeric);
  const named = namedGuesses(numeric, currency).slice(0, 30);
  const namedBalances = numeric.filter(({ words, filled }) => filled > 0 && BALANCE.test(words));
  const unnamed = money.filter(
    ({ words }) => ![AMOUNT, FOREIGN, FEE, TAX].some((other) => other.test(words)),
  );

  const [best, ...others] = (named.length > 0 ? named : unnamedGuesses(money))
    .map(({ guess, rank }) => {
      const sizes = sizesOf(guess);
      const [found] = (namedBalances.length > 0 ? namedBalances : unnamed)
        .filter((column) => !Object.values(guess).includes(column))
        .map((balance) => ({ balance, links: linksOf(sizes, balance) }))
        .filter(({ links }) => namedBalances.length > 0 || (links > 0 && links * 2 >= rows.length - 1))
        .sort((a, b) => b.links - a.links);
      return {
        guess: { ...guess, ...(found && { balance: found.balance }) },
        rank,
        sizes,
        links: found?.links ?? 0,
      };
    })
    .sort((a, b) => b.links - a.links || b.rank - a.rank);
  const isRival = ({ links, rank, sizes }) =>
    links === best.links && rank === best.rank && sizes.join() !== best.sizes.join();
  if (!best || others.some(isRival)) return {};
  return Object.fromEntries(Object.entries(best.guess).map(([role, { index }]) => [role, index]));
}
