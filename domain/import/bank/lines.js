import { ask } from '../questions.js';

const LONGEST = 200;

/** Some texts as one, without those that another repeats. */
export function descriptionOf(texts) {
  const parts = [
    ...new Set(
      texts.map((text = '') =>
        text
          .slice(0, 1000)
          .replace(/\s+/g, ' ')
          .replace(/^'(.*)'$/, '$1')
          .trim(),
      ),
    ),
  ];
  const isRepeated = (part) =>
    parts.some((other) => other.length > part.length && other.toLowerCase().includes(part.toLowerCase()));
  return [
    ...parts
      .slice(0, 20)
      .filter((part) => part && !isRepeated(part))
      .join(' · '),
  ]
    .slice(0, LONGEST)
    .join('')
    .trim();
}

/** Those of the lines that are in the `wanted` currency, or name none. If there are several, it asks. */
export function inCurrency(lines, wanted) {
  const named = [...new Set(lines.flatMap(({ currency }) => currency || []))];
  if (!wanted && named.length > 1)
    ask('currency', 'Which currency is the account in?', {
      choices: named.map((value) => ({ value, label: value })),
    });
  return lines.filter(({ currency }) => !wanted || !currency || currency === wanted);
}

export const plainLine = ({ date, cents, description }) => ({ date, cents: cents + 0, description });

/** Makes one Statement of those in a file, each `{ account, currency, lines, pending, closing, check }`. */
export function joinStatements(all, { currency, account }) {
  const suitable = all.filter(
    (each) => (each.lines.length > 0 || all.length === 1) && inCurrency([each], currency).length > 0,
  );
  const chosen = (statements) => statements.filter((each) => !account || each.account === account);
  const booked = chosen(all).flatMap((each) => each.lines);
  const lines = inCurrency(booked, currency).map(plainLine);
  const checks = chosen(suitable).flatMap(({ check }) => check ?? []);
  return {
    lines,
    accounts: [...new Set(suitable.map((each) => each.account))],
    pending: chosen(all).reduce((count, { pending }) => count + pending, 0),
    foreign: booked.length - lines.length,
    closing: chosen(suitable)
      .flatMap(({ closing }) => (closing?.date && closing.cents !== undefined ? closing : []))
      .sort((a, b) => a.date.localeCompare(b.date))
      .at(-1),
    check: checks.find(({ agrees }) => !agrees) ?? checks[0],
  };
}
