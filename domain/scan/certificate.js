import { monthsAfter } from '../dates.js';
import { findType } from './certificateType.js';
import { findDates } from './dates.js';
import { homesOf } from './homes.js';
import { withKinds } from './labels.js';
import { plainLine, printedLines, withoutBlanks } from './lines.js';
import { readMachineZone } from './machineZone.js';

const LABELS = {
  birth:
    /b[il]rth|\bborn\b|\bd\.?o\.?b\b|naissance|nascita|nacimiento|geburt|geboorte|(?:issued|awarded) (?:to|by)\b(?!.*\bon\b)/,
  expiry:
    /expir|\bexp\b|until|valid (?:to|till|thr)|jusqu|scadenza|fino al|caducidad|hasta|gultig bis|geldig tot/,
  issue: /[il]ssue|\biss\b|awarded|delivr|rilasci|expedi|emisi|ausgestellt|ausstellung|afgifte/,
  passed: /examin|complet/,
  // A bare "to" is an expiry only after "valid from". Otherwise it is the last day of a course.
  validFrom: /valid\w*\W+from/,
  to: /\b(?:to|till)(?=\W*$)/,
};

const numberAfter = (label) =>
  new RegExp(
    String.raw`(?:^|\b(?:${label}) )(?:(?:number|no|nr)\b|n[°º]|#)[\s.:#]*((?:[A-Z]{1,4} )?[A-Z/-]*\d[A-Z\d/.-]+[A-Z\d])`,
    'im',
  );
const NUMBER = numberAfter(String.raw`certificate|cert\.?|serial|licen[cs]e`);
const PASSPORT_NUMBER = numberAfter('passport');

const COUNTS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const TERM = new RegExp(
  String.raw`\b(?:valid(?:ity)?|expires?)\b(?:[\s:]+(?:for|after|in|is|a|period|of|up|to|maximum))*[\s:]+(\d\d?|${COUNTS.join('|')})(?:\s\(\w+\))?[\s-]*(year|yr|month)s?(\s(?:from|after)\D{0,24}(?:examin|complet))?`,
);

/** The end of "valid for 5 years", which runs from the issue unless it is said to run from the examination. */
function endOfTerm(plain, { issuedOn, passedOn }) {
  const [, count, unit, fromPassing] = TERM.exec(plain.join('\n')) ?? [];
  const start = (fromPassing && passedOn) || issuedOn;
  if (!count || !start) return undefined;
  return monthsAfter(start, (Number(count) || COUNTS.indexOf(count) + 1) * (unit === 'month' ? 1 : 12));
}

function readDates(plain, monthFirst) {
  const dates = withKinds(findDates(plain, { monthFirst }), plain, LABELS);
  const dateOf = (kind) => dates.find((found) => found.kind === kind)?.date;
  const passedOn = dateOf('passed');
  const issuedOn = dateOf('issue') ?? passedOn ?? dateOf('validFrom');
  const stated = dateOf('expiry') ?? (dateOf('validFrom') && dateOf('to'));
  return { issuedOn, expiresOn: stated ?? endOfTerm(plain, { issuedOn, passedOn }) };
}

const AMERICAN_HEADING = /^(?:united states|u\.? ?s\.? coast guard)/i;
const isAmerican = (lines) =>
  homesOf(lines)
    .map(({ value }) => value)
    .join() === 'USD' || lines.slice(0, 2).some((line) => AMERICAN_HEADING.test(line));

/** Gives `{ type, number, issuedOn, expiresOn }`, each left out unless the text says which it is. */
export function readCertificate(text) {
  const lines = printedLines(text).map((line) => line.trim().replace(/ +/g, ' '));
  const zone = withoutBlanks(readMachineZone(lines));
  const type = zone.type ?? findType(lines);
  return withoutBlanks({
    type,
    number: (type === 'Passport' ? PASSPORT_NUMBER : NUMBER).exec(lines.join('\n'))?.[1],
    ...readDates(lines.map(plainLine), isAmerican(lines)),
    ...zone,
  });
}
