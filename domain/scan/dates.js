import { addDays } from '../dates.js';

// English, French, Italian, Spanish, German and Dutch, without accents.
const MONTHS = [
  'january janvier gennaio enero januar januari',
  'february fevrier febbraio febrero februar februari',
  'march mars marzo marz maerz mrz maart mrt',
  'april avril aprile abril',
  'may mai maggio mayo mei',
  'june juin giugno junio juni',
  'july juillet luglio julio juli',
  'august aout agosto augustus',
  'september septembre settembre septiembre',
  'october octobre ottobre octubre oktober',
  'november novembre noviembre',
  'december decembre dicembre diciembre dezember',
].map((names) => names.split(' '));

/** From 1 to 12, or 0 for a word that starts no month's name. */
export const monthNamed = (word) =>
  MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

const YEAR = String.raw`((?:19|20)\d\d|\d\d(?![:.,]\d))(?!\d(?!\d:\d))`;
const IN_FIGURES = new RegExp(
  String.raw`(?<![\d/]|\d[.-])(\d\d?) ?([./-]) ?(\d\d?) ?\2 ?${YEAR}(?![/-]\d\d(?![:./\d]))`,
  'g',
);

// Each spelling, with how its match gives [year, month, day].
const SPELLINGS = [
  [
    /(?<![\d/])((?:19|20)\d\d)([./-])(\d\d?)\2(\d\d?)(?!\/|\d(?!\d:\d))/g,
    ([, year, , month, day]) => [year, month, day],
  ],
  [
    IN_FIGURES,
    ([, a, mark, b, year], monthFirst, stated) =>
      (mark !== '.' || stated) && (b > 12 || (monthFirst && a <= 12)) ? [year, a, b] : [year, b, a],
  ],
  // A full stop that was recognised as a comma.
  [
    /(?<![\d.,])(\d\d)(?:, ?(\d\d)[.,]|\. ?(\d\d),) ?(20\d\d)(?![.,]?\d)/g,
    ([, day, month, orMonth, year]) => [year, month ?? orMonth, day],
  ],
  [
    new RegExp(
      String.raw`(?<!\d)(\d\d?)(?:st|nd|rd|th|er|[°º])?[ ./-]*(?:de |(?:day )?of )?([a-z]{3,10})(?: ?/ ?[a-z]{3,10})?[ .,'/-]*(?:del? )?${YEAR}`,
      'g',
    ),
    ([, day, name, year]) => [year, monthNamed(name), day],
  ],
  [
    /\b([a-z]{3,10})[ .-]*(\d\d?)(?:st|nd|rd|th)?[ .,'-]+((?:19|20)\d\d|(?<=')\d\d)(?!\d)/g,
    ([, name, day, year]) => [year, monthNamed(name), day],
  ],
];

function toDate([year, month, day]) {
  const century = { 2: year < 70 ? '20' : '19', 4: '' }[year.length];
  const date = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return addDays(date, 0) === date ? date : undefined;
}

const datesIn = (lines, monthFirst, stated) =>
  lines.flatMap((words, line) =>
    SPELLINGS.flatMap(([pattern, read]) =>
      [...words.matchAll(pattern)].map((match) => ({
        date: toDate(read(match, monthFirst, stated)),
        start: match.index,
        end: match.index + match[0].length,
      })),
    )
      .filter(({ date }) => date)
      .sort((a, b) => a.start - b.start)
      .map(({ date, start }, index, found) => ({
        date,
        line,
        before: words.slice(found[index - 1]?.end ?? 0, start),
      })),
  );

// A form's own note of its order, such as (MM/DD/YYYY), (jj.mm.aaaa) or (month/day/year).
const STATED_ORDER =
  /\b(?:(mm|month) ?[./-] ?(?:dd|day)|(?:dd|jj|tt|gg|day) ?[./-] ?(?:mm|month)) ?[./-] ?(?:yy|aa|jj|year)/;

// As a till that was left on American settings prints it, in any country: 4/5/2026 7:31 pm.
const AMERICAN_STAMP = /\b([1-9]\/\d\d?|\d\d\/[1-9])\/20\d\d,? +\d\d?:[\d:]+ ?[ap]m/;

/**
 * Every date in some plain lines, in reading order, as `{ date, line, before }`: the index of its line, and the
 * words that lead up to it there. 04/05/2026 is read the way round that the document shows, by stating its
 * order, by a date such as 8/31/2026 or by spelling the same day out. Failing that, `monthFirst` settles it.
 */
export function findDates(lines, { monthFirst = false } = {}) {
  const text = lines.join('\n');
  const stated = STATED_ORDER.exec(text);
  if (stated) return datesIn(lines, Boolean(stated[1]), true);
  const telling = [...text.matchAll(IN_FIGURES)].find(
    ([, a, mark, b]) => mark !== '.' && a > 12 !== b > 12 && Math.max(a, b) <= 31,
  );
  if (telling) return datesIn(lines, telling[3] > 12);
  const likely = monthFirst || AMERICAN_STAMP.test(text);
  const days = (dates) => new Set(dates.map(({ date }) => date)).size;
  return [likely, !likely].map((order) => datesIn(lines, order)).sort((a, b) => days(a) - days(b))[0];
}
