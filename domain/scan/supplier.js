import { fold } from '../search.js';

const LEGAL_FORM =
  /^(.{2,50}?[ ,](?:GmbH(?: & Co\.? ?KG)?|AG|KG|e\.K|Ltd|Limited|LLC|LLP|PLC|Inc|Corp|Corporation|S\.?A\.?R\.?L|S\.?A\.?[SMU]|S\.A|EURL|S\.?R\.?L|S\.p\.A|S\.?N\.?C|S\.?L\.?U?|B\.?V|N\.V|V\.?O\.?F)\.?)(?![\w-])/i;
const WEB_NAME =
  /(?:www ?\. ?|@|\/\/(?!www))([a-z0-9-]{3,})\.|\b([a-z][a-z0-9-]{2,}) ?\.(?:com|co\.uk|de|fr|it|es|nl|eu|net)\b/g;
const CUSTOMER =
  /^(to|for|an|aan)(:|$| {2})|^(attn|herrn?|frau)\b|\b(bill(ed)?|ship|sold|invoiced?) to\b|billing (address|contact)|^(customer|client|cliente|kunde|klant|kaufer)\b(?!.*\d)|destinatari|spett|adresse de (fact|livr)|(factuur|aflever)adres|(rechnungs|liefer)(adresse|anschrift)|^[ms]\/[yv]\b/;
const NOT_A_NAME =
  /invoice|factu|fattura|rechnung|receipt|ticket|beleg|quittung|scontrino|ricevuta|documento|kassa?bon|\b(original|copy|copie|copia|kopie|duplicat\w*|page|seite|date|datum|fecha|data|tel|phone|fax|total\w*|summary|order|table|sale|vente|thanks?|vat|iban|bic|bank|banque|description|survey|feedback|number)\b|^(eur|usd|gbp)$|www|http|\.com|[@:=]/;
const ADDRESS =
  /^\d+[a-z]?,? |\d{4}|\d[.,]\d\d|\b(street|road|avenue|rue|calle|via|piazza)\b|(stra(ss|at)e?|str\.|weg) ?\d/;
const GREETING =
  /^(?:welcome to|thank(?:s| you) for (?:shopping|visiting|choosing)(?: at)?|bienvenue (?:chez|à|au)|benvenuti (?:da|al?)|bienvenidos? a|willkommen bei|welkom bij|from:?) /i;

const STARS_READ_AS_LETTERS = /^[kx*]+ | [kx*]+$/g;

const NEAR_THE_TOP = 8;
const SURE_ENOUGH = 2;

const letters = (text) => fold(text).replace(/[^a-z0-9]/g, '');

function nameIn(part) {
  const words = part
    .replace(/^[^A-Za-zÀ-ɏ\d]+|[^A-Za-zÀ-ɏ\d.)]+$/g, '')
    .replace(GREETING, '')
    .replace(STARS_READ_AS_LETTERS, '');
  const company = LEGAL_FORM.exec(words)?.[1];
  const name = company ?? words.replace(/( \S\.?)+$/, '');
  const plain = fold(name);
  const readable = /[a-z]{3}/.test(plain) && letters(name).length >= name.length * 0.6;
  const fits = readable && name.split(' ').length <= 7 && !NOT_A_NAME.test(plain) && !ADDRESS.test(plain);
  return fits ? { name, company: Boolean(company) } : undefined;
}

/**
 * The supplier, from lines as printed. A name scores for heading the page, for a legal form such as Ltd,
 * and for matching a web address; it loses for standing under "Bill to".
 */
export function findSupplier(lines) {
  const plain = lines.map(fold);
  const webNames = [...plain.join('\n').matchAll(WEB_NAME)].map((match) => letters(match[1] ?? match[2]));
  const candidates = lines.flatMap((line, index) =>
    line
      .split(/\s{2,}|\s[-–•●·|/]\s/)
      .map(nameIn)
      .filter(Boolean)
      .map((found) => ({ ...found, index, key: letters(found.name) })),
  );
  const addressed = ({ index }) =>
    plain.slice(Math.max(0, index - 2), index + 1).some((line) => CUSTOMER.test(line));
  const firstPrice = plain.findIndex(
    (line) => /\d[.,]\d\d( |$)/.test(line) && !/\d\d[.,]\d\d[.,]/.test(line),
  );
  const top = firstPrice < 0 ? NEAR_THE_TOP : Math.min(NEAR_THE_TOP, firstPrice);
  const firsts = candidates.filter(
    ({ key }, place) => candidates.findIndex((other) => other.key === key) === place,
  );

  const scored = firsts.map((candidate, place) => {
    const { name, company, index, key } = candidate;
    const onTheWeb = webNames.some((web) => key.startsWith(web) || (key.length > 4 && web.startsWith(key)));
    const [word] = fold(name).split(' ');
    const repeated = word.length > 3 && plain.some((line, other) => other !== index && line.includes(word));
    const heading =
      index < top && (repeated || /[A-Z]/.test(name))
        ? Math.max(0, (key.length > 3 ? 3 : 2) - place * 0.75)
        : 0;
    return {
      name,
      score:
        heading * (repeated ? 1.6 : 1) +
        (company ? 2.5 : 0) +
        (onTheWeb ? 3.5 : 0) +
        (webNames.includes(key) ? 1.5 : 0) -
        (addressed(candidate) ? 5 : 0),
    };
  });
  return scored.filter(({ score }) => score >= SURE_ENOUGH).sort((a, b) => b.score - a.score)[0]?.name;
}
