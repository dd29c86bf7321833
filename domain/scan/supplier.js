import { distance } from 'fastest-levenshtein';
import { fold } from '../search.js';
import { ranked, withClues } from './lines.js';
import { introduces, letters, nameIn, tradingName } from './names.js';

const WEB_NAME =
  /(?:ww ?\. ?|@)([a-z0-9-]{3,}) ?\.|\b([a-z][a-z0-9-]{2,}) ?\.(?:co[mn]|co\.uk|de|fr|it|es|nl|be|at|ch|ie|se|no|dk|ca|eu|net|io)\b/g;
const NOBODYS_DOMAIN =
  /^(g?mail|googlemail|hotmail|outlook|yahoo|icloud|gmx|web|tonline|orange|wanadoo|libero|example|facebook|instagram|twitter|tripadvisor)$|survey|feedback|^(tell|talk)/;
const CUSTOMER =
  /^(to|for|an|aan|firma)(:|$)|^(attn|t\.a\.v|herrn?|frau|mrs?|monsieur|madame)\b|\b(bill(ed)?|ship|sold|invoiced?|issued|licensed) to\b|billing (address|contact|info)|account billed|^(customer|client|cliente|kunde|klant|kaufer|buyer|acheteur|guest|recipient)\b(?!.*(\d|copy|receipt))|destinatari|spett|empfanger|adresse de (fact|livr)|delivery address|(factuur|aflever)adres|(rechnungs|liefer)(adresse|anschrift)/;
const PARTICULARS =
  /\b(tel|telefon|(tele)?phone|fax|hr[ab]|rcs|siret|kvk|[cn]\.?i\.?f|p\.? ?iva|iban|registered)\b|amtsgericht|geschaftsf|steuern|\bst\.?-?nr/;
const TRADE =
  /hotel|\binn\b|r[ei]st[ao]u?rant|caff?e|coffee|brasserie|pizz|marina|mar[ck]\w{0,2}t|merca[dt]o|pharma|farmacia|apothe|tankstelle/;

// Words that say what a business is, but not which.
const ONLY_A_TRADE =
  /^((hotel|r[ei]st[ao]u?rant?e?|caff?e|coffee|bar|pub|grill|bistro|pizzeria|trattoria|taverna|konoba|brasserie|marina|(super)?mar[ck]\w+|shop|store|the|and)\W*)+$/;
const STREET_OR_TOWN =
  /^\W*\d+\w?,? [a-z]{2,}.* [a-z]{2,}|[a-z]{4}\.?,? \d{1,4}\w?\W*($|,)|\b\d{4,5} [a-z]{3}|\b(street|road|avenue|rue|calle|via)\b/;
const NO_ADDRESS = /[:#]|invoice|factu|fattura|rechnung|order|page|seite|store|table/;
// A logo comes out in capitals and small letters at random, or with no vowels.
const GARBLED = /[A-Z]{2}[a-z]+[A-Z]|\b[a-z]+[A-Z]{2}|\b[A-Z]{2,}[a-z]\b|[|_~\\{}[\]]|(\w)\1\1/;

const NEAR_THE_TOP = 10;
const SURE_ENOUGH = 2;
const SURE = 4;
const CLEAR_LEAD = 1;
const WIDEST_ROLL = 56;
const LETTERS_TO_A_SLIP = 7;

const isNearly = (key, other) =>
  distance(key, other) <= Math.min(2, Math.floor(Math.min(key.length, other.length) / LETTERS_TO_A_SLIP));

/** Gives `(name) => the known supplier` that it is, or begins with, give or take a misread letter. The closest wins. */
function knownAmong(suppliers) {
  const known = suppliers
    .map((supplier) => ({ supplier, key: letters(tradingName(supplier)) }))
    .filter(({ supplier, key }) => key.length > 1 && !ONLY_A_TRADE.test(fold(supplier)));
  return (name) => {
    const starts = name
      .split(' ')
      .map((_, dropped, words) => letters(words.slice(0, words.length - dropped).join('')));
    const find = (fits) => starts.map((start) => known.find(({ key }) => fits(key, start))).find(Boolean);
    return (find((key, start) => key === start) ?? find(isNearly))?.supplier;
  };
}

/** "Caffe bar" over "PADRE" is one name. */
const withTradesJoined = (names) =>
  names.map((found, place) => {
    const next = names[place + 1];
    if (
      !ONLY_A_TRADE.test(fold(found.name)) ||
      next?.index !== found.index + 1 ||
      next.company ||
      /\d/.test(next.name)
    )
      return found;
    return { ...found, name: `${found.name} ${next.name}`, key: found.key + next.key };
  });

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
 * Gives `{ supplier, isDoubted }`, from lines as printed. A name scores for heading the page, for a legal form such as Ltd, for
 * matching a web address, and for standing under "Seller" or over a telephone or registration number.
 * It loses for standing under "Bill to". One that the fleet knows is preferred, and is spelt as the fleet has it.
 * With no name, the web address has to do.
 */
export function findSupplier(lines, suppliers) {
  const knownAs = knownAmong(suppliers);
  const plain = lines.map(fold);
  const sites = [...plain.join('\n').matchAll(WEB_NAME)]
    .map((match) => match[1] ?? match[2])
    .filter((site) => !NOBODYS_DOMAIN.test(letters(site)));
  const webKeys = sites.map(letters);
  const parts = partsOf(lines).map((part, order) => ({ ...part, order }));
  const names = withTradesJoined(
    parts.flatMap((part) => {
      const found = nameIn(part.text);
      return found ? { ...part, ...found, key: letters(found.name) } : [];
    }),
  );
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
  const firstAddress = plain.findIndex((line) => STREET_OR_TOWN.test(line) && !NO_ADDRESS.test(line));
  const top = firstPrice < 0 ? NEAR_THE_TOP : Math.min(NEAR_THE_TOP, firstPrice);

  // A till roll is headed by the name over the door. The company behind it comes second.
  const isTillRoll =
    lines.filter((line) => line.length > WIDEST_ROLL).length < 3 &&
    plain.some((line) => /\d:\d\d/.test(line));

  const scored = names.map(({ name, company, index, key }, place) => {
    const [word] = fold(name).match(/[a-z]{4,}/) ?? [];
    const onTheWeb = webKeys.some(
      (web) =>
        [0, 1].some((more) => isNearly(key.slice(0, web.length + more), web)) ||
        (key.length > 4 ? web.includes(key) : key.length > 3 && web.startsWith(key)),
    );
    const repeated = word && plain.some((line, other) => other !== index && line.includes(word));
    const isRepeatedWhole = plain.some((line, other) => other !== index && line.split(/\W+/).includes(key));
    const namesTrade = TRADE.test(fold(name));
    const heads = index < top && (repeated || namesTrade || /[A-Z]/.test(name));
    // What follows the street is a town or a slogan.
    const isLate = !company && firstAddress >= 0 && index > firstAddress;
    const heading = heads ? Math.max(0, (key.length > 3 ? 3 : 2) - place * 0.75) * (isLate ? 0.5 : 1) : 0;
    const clues = [
      [company && !isPriced(plain[index]), isTillRoll && heads ? 1.25 : 2.5],
      [onTheWeb, company ? 5 : 3.5],
      [webKeys.includes(key), 1],
      [heads && namesTrade, 1],
      [plain.slice(index, index + 4).some((line) => PARTICULARS.test(line)), 1],
      [heads && !company && STREET_OR_TOWN.test(plain[index + 1] ?? ''), 0.5],
      [(GARBLED.test(name) || (key.length < 4 && !onTheWeb && !isRepeatedWhole)) && !company, -1],
      [ONLY_A_TRADE.test(fold(name)), -2.5],
      [sellers.includes(names[place]), 4],
      [customers.some((customer) => customer.key === key), -5],
    ];
    const score = withClues(heading * (repeated || isRepeatedWhole ? 1.6 : 1), clues);
    const known = score > 0 && !isPriced(plain[index]) && knownAs(name);
    return known ? { value: known, score: score + SURE } : { value: name, score };
  });
  const [first, ...others] = ranked(scored);
  const rival = others.find(({ value }) => letters(value).slice(0, 4) !== letters(first.value).slice(0, 4));
  if (first?.score >= SURE_ENOUGH)
    return {
      supplier: first.value,
      isDoubted: first.score < SURE || first.score - rival?.score < CLEAR_LEAD || GARBLED.test(first.value),
    };
  const known = sites.map(knownAs).find(Boolean);
  return {
    supplier: known ?? sites[0]?.replace(/^./, (initial) => initial.toUpperCase()),
    isDoubted: !known,
  };
}
