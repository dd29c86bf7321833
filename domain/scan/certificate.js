import { fold } from '../search.js';
import { findDates } from './dates.js';

/** The certificates that most seafarers and vessels hold, with the words by which each is known. */
export const CERTIFICATE_TYPES = {
  'ENG1 medical': /\beng ?[1il]\b/,
  'Medical first aid': /medical first aid/,
  'Medical care': /medical care/,
  'Medical certificate': /medical (fitness )?certificate/,
  GMDSS: /gmdss/,
  'Certificate of competency': /certificate of competenc/,
  'STCW basic training': /basic (safety )?training/,
  'Personal survival techniques': /personal survival/,
  'Advanced fire fighting': /advanced fire/,
  'Fire prevention and fire fighting': /fire prevention/,
  'Survival craft and rescue boats': /survival craft/,
  'Security awareness': /security awareness/,
  'Designated security duties': /designated security/,
  'Food safety': /food (safety|hygiene)/,
  'Certificate of registry': /certificate of (british )?registry/,
  'Load line': /load line/,
  'Safety management': /safety management/,
  'Safe manning': /safe manning/,
};

const LABELS = {
  birth: /birth|\bborn\b|\bd\.?o\.?b\b|naissance|nascita|nacimiento|geburt|geboorte/,
  expiry:
    /expir|until|valid (to|thr)|\b(to|till)\W*$|jusqu|scadenza|fino al|caducidad|hasta|gultig bis|geldig tot/,
  issue:
    /issue|valid from|examin|complet|awarded|delivr|rilasci|expedi|emisi|ausgestellt|ausstellung|afgifte/,
};

/** The kinds of date that some words announce, in their order. */
const labelsIn = (words) =>
  Object.entries(LABELS)
    .map(([kind, pattern]) => ({ kind, at: words.search(pattern) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .map(({ kind }) => kind);

/** A label stands before its date, or in a row of headings above a row of dates. */
function kindOf(found, dates, lines) {
  const beside = labelsIn(found.before).at(-1);
  if (beside || dates.some(({ line }) => line === found.line - 1)) return beside;
  const row = dates.filter(({ line }) => line === found.line);
  const above = labelsIn(fold(lines[found.line - 1] ?? ''));
  return above.length === row.length ? above[row.indexOf(found)] : undefined;
}

const NUMBER =
  /(?:^|\b(?:certificate|cert\.?|serial|licen[cs]e) )(?:number|no|nr|n[°º]|#)[ .:#]*\s((?:[A-Z]{1,4} )?[A-Z/-]*\d[A-Z\d/.-]+[A-Z\d])/im;
const TITLE = /^(?!this\b)(?=.*certificate)[a-z' -]{16,80}$/i;

function typeOf(lines) {
  const text = fold(lines.join(' '));
  const known = Object.keys(CERTIFICATE_TYPES).find((type) => CERTIFICATE_TYPES[type].test(text));
  const title = lines.find((line) => TITLE.test(line));
  return known ?? (title && title[0].toUpperCase() + title.slice(1).toLowerCase());
}

/** Gives `{ type, number, issuedOn, expiresOn }`, each left out unless the text says which it is. */
export function readCertificate(text) {
  const lines = text
    .split('\n')
    .map((line) => line.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
  const dates = findDates(lines.join('\n'));
  const dateOf = (kind) => dates.find((found) => kindOf(found, dates, lines) === kind)?.date;
  const found = {
    type: typeOf(lines),
    number: NUMBER.exec(lines.join('\n'))?.[1],
    issuedOn: dateOf('issue'),
    expiresOn: dateOf('expiry'),
  };
  return Object.fromEntries(Object.entries(found).filter(([, value]) => value));
}
