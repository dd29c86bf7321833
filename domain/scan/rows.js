const median = (numbers) => [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)] ?? 0;

/** Lines of `{ text, frame, cornerPoints }` as rows, each from left to right, allowing for a tilted photo. */
function rowsOf(lines) {
  const corners = lines
    .map((line) => line.cornerPoints)
    .filter((points) => points && points[1].x !== points[0].x);
  const tilt = median(corners.map(([left, right]) => (right.y - left.y) / (right.x - left.x)));
  const placed = lines
    .filter((line) => line.frame)
    .map(({ text, frame: { left, top, width, height } }) => ({
      text,
      left,
      right: left + width,
      level: top + height / 2 - tilt * (left + width / 2),
      size: Math.max(height / 4, height - Math.abs(tilt) * width),
    }))
    .sort((a, b) => a.level - b.level);

  const rows = [];
  for (const line of placed) {
    const first = rows.at(-1)?.[0];
    if (first && line.level - first.level < Math.min(line.size, first.size) * 0.6) rows.at(-1).push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

/** ML Kit gives the two ends of a printed row as separate lines, in no useful order. This joins them again. */
export const joinRows = (lines) =>
  rowsOf(lines)
    .map((row) => row.map(({ text }) => text).join(' '))
    .join('\n');

const POINTS_TO_A_COLUMN = 5;

/** A PDF's text comes in pieces as small as a letter. This sets them in rows, and keeps their columns apart. */
export const layOutRows = (pieces) =>
  rowsOf(pieces)
    .map((row) =>
      row.reduce((line, { text, left, size }, index) => {
        const gap = index ? (left - row[index - 1].right) / size : Infinity;
        if (gap > 1) return `${line}  `.padEnd(left / POINTS_TO_A_COLUMN) + text;
        return line + (gap > 0.12 ? ' ' : '') + text;
      }, ''),
    )
    .join('\n');

/** How many quarter turns clockwise would make most of ML Kit's lines run from left to right. */
export function turnsToUpright(lines) {
  const letters = [0, 0, 0, 0];
  for (const { text, cornerPoints: [from, to] = [] } of lines) {
    const quarters = from ? Math.round(Math.atan2(to.y - from.y, to.x - from.x) / (Math.PI / 2)) : 0;
    letters[(4 - quarters) % 4] += text.length;
  }
  return letters.indexOf(Math.max(...letters));
}
