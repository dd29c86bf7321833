// Numbers as people type them.
import { plainText } from './typed.js';

const IN_THOUSANDS = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const IN_LAKHS = /^[1-9]\d?(?:,\d\d)+,\d{3}$/;

export const isGrouped = (figures) => IN_THOUSANDS.test(figures) || IN_LAKHS.test(figures);

export function decimalMarkOf(locale) {
  try {
    return (1.5).toLocaleString(locale?.replace('_', '-') || 'en-GB').includes(',') ? ',' : '.';
  } catch {
    return '.';
  }
}

/** Plain text in which the Arabic decimal mark, thousands mark and comma are those of `locale`. */
export const plainFigures = (text, locale) =>
  plainText(text)
    .replace(/\u066b/g, () => decimalMarkOf(locale))
    .replace(/\u066c/g, "'")
    .replace(/\u060c/g, ',')
    .replace(/\s+/g, ' ')
    .trim();

/** `[whole, fraction]`. One mark before three digits is grouping, unless it is the decimal mark of `locale`. */
export function splitAtDecimalMark(figures, locale) {
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(figures) ?? [];
  if (!mark) return [figures, ''];
  const isGrouping = whole.includes(mark) || (isGrouped(figures) && mark !== decimalMarkOf(locale));
  return isGrouping ? [figures, ''] : [whole, fraction];
}

/** A number above zero that is under a thousand as a rule, so that either mark is its decimal mark. */
export function parseDecimal(text) {
  const figures = plainFigures(text).replace(',', '.');
  return (/^(\d{1,12}(\.\d{0,20})?|\.\d{1,20})$/.test(figures) && Number(figures)) || undefined;
}

/** A number above zero that may be grouped, as an amount may. */
export function parseNumber(text, locale) {
  const [whole, fraction] = splitAtDecimalMark(plainFigures(text, locale), locale);
  return parseDecimal(`${isGrouped(whole) ? whole.replace(/\D/g, '') : whole}.${fraction}`);
}
