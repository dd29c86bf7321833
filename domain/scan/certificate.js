import { fold } from '../search.js';
import { findDates } from './dates.js';
import { withKinds } from './labels.js';
import { plainLine, printedLines, withoutBlanks } from './lines.js';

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

const NUMBER =
  /(?:^|\b(?:certificate|cert\.?|serial|licen[cs]e) )(?:(?:number|no|nr)\b|n[°º]|#)[\s.:#]*((?:[A-Z]{1,4} )?[A-Z/-]*\d[A-Z\d/.-]+[A-Z\d])/im;
const TITLE = /^(?!this\b|.*\b(number|no)$)(?=.*certificate)[a-z' -]{16,80}$/i;

function typeOf(lines) {
  const text = fold(lines.join(' '));
  const known = Object.keys(CERTIFICATE_TYPES).find((type) => CERTIFICATE_TYPES[type].test(text));
  const title = lines.find((line) => TITLE.test(line));
  return known ?? (title && title[0].toUpperCase() + title.slice(1).toLowerCase());
}

/** Gives `{ type, number, issuedOn, expiresOn }`, each left out unless the text says which it is. */
export function readCertificate(text) {
  const lines = printedLines(text).map((line) => line.trim().replace(/ +/g, ' '));
  const plain = lines.map(plainLine);
  const dates = withKinds(findDates(plain), plain, LABELS);
  const dateOf = (kind) => dates.find((found) => found.kind === kind)?.date;
  return withoutBlanks({
    type: typeOf(lines),
    number: NUMBER.exec(lines.join('\n'))?.[1],
    issuedOn: dateOf('issue') ?? dateOf('passed') ?? dateOf('validFrom'),
    expiresOn: dateOf('expiry') ?? (dateOf('validFrom') && dateOf('to')),
  });
}
