import { fold } from '../search.js';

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
  // Most certificates quote their holder's passport, so the word counts only as a heading at the top.
  Passport: /(?<!(?:\n.*){3})^(?:[a-z]+ ?\/ ?)*passport(?: ?\/ ?[a-z]+)*$/,
};

// A title that names a family of certificates, and the words that then tell which one this is.
const NARROWER = {
  'Medical certificate': ['ENG1 medical', CERTIFICATE_TYPES['ENG1 medical']],
  'Certificate of competency': ['GMDSS', /^gmdss\b.*operator/m],
};

// What leads up to the name of another certificate, which the holder of this one has to have.
const MENTION =
  /\b(?:(?:an?|their|his|her) (?:valid|current)|holds?|holding|possession of|accompanied by|subject to|requires?|(?:only|conjunction|together) with)(?:[\s(]+[a-z\d']+){0,3}[\s(]+$/;
const TITLE = /^(?!this\b|.*\b(number|no)$)(?=.*certificate)[a-z' -]{16,80}$/i;

const isMention = (text, index) => MENTION.test(text.slice(Math.max(0, index - 80), index));

/** The known types that the text names as its own, from the top line down. A name may run over two lines. */
function typesNamed(text) {
  const lineAt = (index) => text.slice(0, index).split('\n').length;
  return Object.entries(CERTIFICATE_TYPES)
    .flatMap(([type, { source }]) => {
      const names = [...text.matchAll(new RegExp(source.replaceAll(' ', '\\s'), 'gm'))];
      const own = names.find(({ index }) => !isMention(text, index));
      return own ? { type, line: lineAt(own.index) } : [];
    })
    .sort((a, b) => a.line - b.line)
    .map(({ type }) => type);
}

export function findType(lines) {
  const text = fold(lines.join('\n'));
  const named = typesNamed(text);
  const [narrower, words] = NARROWER[named[0]] ?? [];
  if (named.includes(narrower) && words.test(text)) return narrower;
  const title = lines.find((line) => TITLE.test(line) && !isMention(fold(line), line.search(/certificate/i)));
  return named[0] ?? (title && title[0].toUpperCase() + title.slice(1).toLowerCase());
}
