import { fold } from '../search.js';
import { plainText } from '../typed.js';

const LONGEST_LINE = 300;
const MOST_LINES = 1500;

/** The lines of recognised text that say something, with their spacing, which shows the columns. */
export const printedLines = (text) =>
  plainText(text)
    .split(/[\r\n\f]+/)
    .map((line) => line.replace(/\t/g, '  ').replace(/\s/g, ' ').slice(0, LONGEST_LINE).trimEnd())
    .filter((line) => /\w.*\w|[€$£]/.test(line))
    .slice(0, MOST_LINES);

/** A line as the rules read it: lower case, no accents, "T O T A L" closed up and "1O.5O" put right. */
export const plainLine = (line) =>
  fold(line)
    .trim()
    .replace(/ {2,}/g, '  ')
    .replace(/\b[a-z](?: [a-z]){3,}\b/g, (spaced) => spaced.replaceAll(' ', ''))
    .replace(/\b0(?=[a-z]{2})/g, 'o')
    .replace(/\b[\dol]+(?:[.,/][\dol]{2,4})+\b/g, (figures) =>
      /\d/.test(figures) ? figures.replaceAll('o', '0').replaceAll('l', '1') : figures,
    );

/** Each `value` once, with its highest `score`. The highest comes first, and among equals the earliest. */
export function ranked(scored) {
  const seen = new Set();
  return [...scored]
    .sort((a, b) => b.score - a.score)
    .filter(({ value }) => !seen.has(value) && seen.add(value));
}

/** Adds to a score the points of each of `[holds, points]` that holds. */
export const withClues = (score, clues) =>
  clues.reduce((sum, [holds, points]) => sum + (holds ? points : 0), score);

export const withoutBlanks = (found) =>
  Object.fromEntries(Object.entries(found).filter(([, value]) => value && value.length !== 0));
