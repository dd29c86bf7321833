import { CURRENCIES, currenciesWritten, usualMeaning } from '../currencies.js';
import { amountsOn, wholeAmountOn } from './amounts.js';
import { KUNA } from './homes.js';
import { plainLine, ranked } from './lines.js';

const LABEL = /currency|devise|valuta|moneda|divisa|wahrung/;

// These codes are nobody's word or abbreviation. The rest, such as ALL, CUP and TOP, need a place beside the total.
const PLAIN_CODES =
  /^(EUR|USD|GBP|CHF|CAD|AUD|NZD|XCD|XPF|SGD|HKD|MXN|AED|SEK|NOK|DKK|PLN|CZK|HUF|INR|ZAR|MYR|JPY|CNY|THB|HRK)$/;
// As a recogniser that knows only English letters gives them.
const ALSO_WRITTEN = {
  hrk: KUNA.code,
  kn: KUNA.code,
  kc: 'CZK',
  zl: 'PLN',
  rs: 'INR',
  dhs: 'AED',
  fcfp: 'XPF',
  cfp: 'XPF',
  naf: 'XCG',
};
const TELLING_SIGNS = /^(rm|rp|tl|ft|lei|rmb|z[lł]|k[cčn]|f?cfp|naf|dhs|euros?)$/i;
const MARK = /(?<![A-Za-z])(?:US|CA?|AU?|NZ|HK|EC|MX|NT|[SR])\$|[$£¥€₩₪₫₱₴₹₺₽฿円]|[A-Za-zčł]{2,}/g;

const SURE = 2.5;

/** The currency that a mark means, if any. Of those that share it, the bill's country decides. */
function meaningOf(mark, homes) {
  const codes = [ALSO_WRITTEN[mark.toLowerCase()] ?? [], currenciesWritten(mark)].flat();
  const usual = usualMeaning(mark);
  // A yacht's own address, in the Cayman Islands or Gibraltar, is on many a bill in US dollars or pounds.
  const home = homes.find(
    ({ value, score }) => codes.includes(value) && (!usual || value === usual || score >= 2),
  );
  return home?.value ?? usual ?? (new Set(codes).size === 1 ? codes[0] : undefined);
}

/** The currencies that a printed line names, as `[{ currency, isCode }]`. */
function marksOn(line, { homes, hasTotal, isStated }) {
  return [...line.matchAll(MARK)].flatMap(({ 0: mark, index }) => {
    const currency = mark.length <= 5 && meaningOf(mark, homes);
    if (!currency) return [];
    const [before, after] = [line.slice(0, index), line.slice(index + mark.length)];
    const byAmount =
      /^[.:)]? {0,3}-?(\d[\d,.' ]*[.,]\d|\d+$)/.test(after) || /[.,](\d{2,3}|-) ?$/.test(before);
    const byTotal = hasTotal && (byAmount || /\d ?$/.test(before) || /^\W*\d/.test(after));
    const isCode = mark.toUpperCase() === currency;
    const atHome = homes.some(({ value }) => value === currency);
    const counts = /^[a-zčł]+$/i.test(mark)
      ? (isCode && PLAIN_CODES.test(byAmount ? currency : mark)) ||
        /^euros?$/i.test(mark) ||
        (atHome && byAmount) ||
        ((byTotal || isStated) && (atHome || mark === currency || TELLING_SIGNS.test(mark)))
      : byAmount || byTotal || mark === '€';
    return counts ? { currency, isCode } : [];
  });
}

/** Recognition takes €, £ and ¥ for each other. Unless a code bears a sign out, the bill's country decides. */
function mended({ currency, isCode }, marks, homes) {
  const isHome = (code) => homes.some(({ value }) => value === code);
  const isNamed = (code, byCode) => marks.some((mark) => mark.currency === code && (mark.isCode || !byCode));
  if (isCode || isHome(currency) || isNamed(currency, true)) return currency;
  if (['GBP', 'JPY'].includes(currency) && isHome('EUR')) return 'EUR';
  return currency === 'EUR' && isHome('GBP') && isNamed('GBP') ? 'GBP' : currency;
}

/**
 * Gives `{ currency, isDoubted }`, from printed lines. A currency scores for each line that names it, more beside the
 * total or the word "Currency", and for being that of the bill's country.
 */
export function findCurrency(printed, cents, homes) {
  const plain = printed.map(plainLine);
  const stated = plain.findIndex((line) => LABEL.test(line));
  const marks = printed.flatMap((line, index) => {
    const hasTotal =
      Boolean(cents) && [...amountsOn(plain[index]), wholeAmountOn(plain[index])?.cents].includes(cents);
    const place = { index, hasTotal, isStated: index === stated };
    return marksOn(line, { homes, ...place }).map((mark) => ({ ...mark, ...place }));
  });
  const named = marks.map((mark) => ({ ...mark, currency: mended(mark, marks, homes) }));

  const candidates = new Set([...named.map(({ currency }) => currency), ...homes.map(({ value }) => value)]);
  const scored = [...candidates].map((value) => {
    const own = named.filter(({ currency }) => currency === value);
    const lines = (wanted = Boolean) => new Set(own.filter(wanted).map(({ index }) => index)).size;
    // A stray sign is often a misread figure, which a code never is.
    const byCode = own.some(({ isCode }) => isCode) ? 2 : 0;
    const points =
      byCode +
      Math.min(lines(), 6) +
      3 * lines((mark) => mark.hasTotal) +
      10 * lines((mark) => mark.isStated);
    const isHome = homes[0]?.value === value;
    return {
      value,
      score:
        points * (isHome && value !== 'USD' ? 2 : 1) +
        (cents && isHome ? Math.min(1.2 + homes[0].score, 2.9) : 0),
    };
  });
  const [first, second] = ranked(scored).filter(
    ({ value, score }) => score >= 1 && (value in CURRENCIES || value === KUNA.code),
  );
  return first
    ? { currency: first.value, isDoubted: first.score < SURE || second?.score * 1.5 > first.score }
    : {};
}
