import { fold } from '../search.js';
import { best } from './lines.js';
import { introduces, letters, nameIn } from './names.js';

const WEB_NAME =
  /(?:ww ?\. ?|@)([a-z0-9-]{3,}) ?\.|\b([a-z][a-z0-9-]{2,}) ?\.(?:com|co\.uk|de|fr|it|es|nl|eu|net|io)\b/g;
const NOBODYS_DOMAIN =
  /^(g?mail|googlemail|hotmail|outlook|yahoo|icloud|gmx|web|tonline|orange|wanadoo|libero|example|facebook|instagram|twitter|tripadvisor)$|survey|feedback|^(tell|talk)/;
const CUSTOMER =
  /^(to|for|an|aan|firma)(:|$)|^(attn|t\.a\.v|herrn?|frau|mrs?|monsieur|madame)\b|\b(bill(ed)?|ship|sold|invoiced?|issued|licensed) to\b|billing (address|contact|info)|account billed|^(customer|client|cliente|kunde|klant|kaufer|buyer|acheteur|guest|recipient)\b(?!.*(\d|copy|receipt))|destinatari|spett|empfanger|adresse de (fact|livr)|delivery address|(factuur|aflever)adres|(rechnungs|liefer)(adresse|anschrift)/;
const PARTICULARS =
  /\b(tel|telefon|(tele)?phone|fax|hr[ab]|rcs|siret|kvk|[cn]\.?i\.?f|p\.? ?iva|iban|registered)\b|amtsgericht|geschaftsf|steuern|\bst\.?-?nr/;
const TRADE =
  /hotel|\binn\b|r[ei]st[ao]u?rant|caff?e|coffee|brasserie|pizz|marina|mar[ck]\w{0,2}t|merca[dt]o|pharma|farmacia|apothe|tankstelle/;

const NEAR_THE_TOP = 10;
const SURE_ENOUGH = 2;

/** The parts of each line, with the column in which their cell starts. */
const partsOf = (lines) =>
  lines.flatMap((line, index) =>
    [...line.replace(/ +:/g, ':').matchAll(/\S+( \S+)*/g)].flatMap(({ 0: cell, index: column }) =>
      cell.split(/ [-•●·|/*] | (?=bill(?:ed)? to\b)/i).map((text) => ({ text, index, column })),
    ),
  );

/** The first `count` names at or just under each heading, in its column. */
const namesUnder = (headings, names, count) =>
  headings.flatMap((heading) =>
    names
      .filter(
        ({ order, index, column }) =>
          order >= heading.order && index <= heading.index + 3 && Math.abs(column - heading.column) < 20,
      )
      .slice(0, count),
  );

/**
 * The supplier, from lines as printed. A name scores for heading the page, for a legal form such as Ltd, for
 * matching a web address, and for standing under "Seller" or over a telephone or registration number.
 * It loses for standing under "Bill to". With no name, the web address has to do.
 */
export function findSupplier(lines) {
  const plain = lines.map(fold);
  const sites = [...plain.join('\n').matchAll(WEB_NAME)]
    .map((match) => match[1] ?? match[2])
    .filter((site) => !NOBODYS_DOMAIN.test(letters(site)));
  const webKeys = sites.map(letters);
  const parts = partsOf(lines).map((part, order) => ({ ...part, order }));
  const names = parts.flatMap((part) => {
    const found = nameIn(part.text);
    return found ? { ...part, ...found, key: letters(found.name) } : [];
  });
  const sellers = namesUnder(
    parts.filter(({ text }) => introduces(text)),
    names,
    1,
  );
  const customers = namesUnder(
    parts.filter(({ text }) => CUSTOMER.test(fold(text))),
    names,
    2,
  );
  const isPriced = (line) => /\d[.,]\d\d( |$)/.test(line) && !/\d\d[.,]\d\d[.,]|capital/.test(line);
  const firstPrice = plain.findIndex(isPriced);
  const top = firstPrice < 0 ? NEAR_THE_TOP : Math.min(NEAR_THE_TOP, firstPrice);

  const scored = names.map(({ name, company, index, key }, place) => {
    const [word] = fold(name).match(/[a-z]{4,}/) ?? [];
    const onTheWeb = webKeys.some((web) => key.startsWith(web) || (key.length > 4 && web.includes(key)));
    const repeated = word && plain.some((line, other) => other !== index && line.includes(word));
    const namesTrade = TRADE.test(fold(name));
    const heads = index < top && (repeated || namesTrade || /[A-Z]/.test(name));
    const heading = heads ? Math.max(0, (key.length > 3 ? 3 : 2) - place * 0.75) : 0;
    const clues = [
      [company && !isPriced(plain[index]), 2.5],
      [onTheWeb, company ? 5 : 3.5],
      [webKeys.includes(key), 1],
      [heads && namesTrade, 1],
      [plain.slice(index, index + 4).some((line) => PARTICULARS.test(line)), 1],
      [sellers.includes(names[place]), 4],
      [customers.some((customer) => customer.key === key), -5],
    ];
    const score = clues.reduce(
      (sum, [holds, points]) => sum + (holds ? points : 0),
      heading * (repeated ? 1.6 : 1),
    );
    return { value: name, score };
  });
  return best(scored, SURE_ENOUGH) ?? sites[0]?.replace(/^./, (initial) => initial.toUpperCase());
}
