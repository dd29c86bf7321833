const DATE = String.raw`(?:dat(?:e|ed|um|a)\b|fecha)`;
const OF = `(?:(?:and place )?of |de |di |d')?`;
// How far before its date a label may start.
const REACH = 40;

/** Gives `(words) => [{ kind, saysDate }]`, in reading order. "Due date" and "date of issue" are one label each. */
function labelReader(labels) {
  const kinds = [...Object.keys(labels), 'any'];
  const stems = Object.values(labels).map(({ source }) => `(?:${source})`);
  // In "date due date" the second "date" is the one that belongs to "due"; in "date of birth date of issue" it is not.
  const notItsOwnAfter = `(?! ${DATE}(?! ${OF}(?:${stems.join('|')})))`;
  const phrases = stems.map(
    (stem) => String.raw`(${DATE} ${OF}${stem}\w*\b${notItsOwnAfter}|${stem}\w*?\.? ?${DATE}|${stem}\w*)`,
  );
  const pattern = new RegExp([...phrases, `(${DATE})`].join('|'), 'g');
  return (words) =>
    [...words.matchAll(pattern)].map(([text, ...groups]) => ({
      kind: kinds[groups.findIndex(Boolean)],
      saysDate: new RegExp(DATE).test(text),
    }));
}

/**
 * Adds to each of `findDates`' dates the `kind` that its label announces: a key of `labels`, whose patterns must
 * not capture, or `any` for a bare "Date". A label stands before its date, or in a row of headings above it.
 */
export function withKinds(dates, lines, labels) {
  const labelsIn = labelReader(labels);
  return dates.map((found) => {
    const beside = labelsIn(found.before.slice(-REACH)).at(-1);
    const lineAbove = lines[found.line - 1] ?? '';
    const hasItsValue = /\d[.,/]\d/.test(lineAbove) || dates.some(({ line }) => line === found.line - 1);
    if (beside || hasItsValue) return { ...found, kind: beside?.kind };
    const row = dates.filter(({ line }) => line === found.line);
    const above = labelsIn(lineAbove);
    // Headings may outnumber the dates: some head other columns, or say the same in a second language.
    const headings = [
      above,
      above.filter(({ saysDate }) => saysDate),
      above.filter(({ kind }, index) => kind !== above[index - 1]?.kind),
    ].find(({ length }) => length === row.length);
    return { ...found, kind: headings?.[row.indexOf(found)].kind };
  });
}
