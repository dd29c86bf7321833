const median = (numbers) => [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)] ?? 0;

/**
 * ML Kit gives the two ends of a printed row as separate lines, in no useful order. This joins lines of
 * `{ text, frame, cornerPoints }` back into rows, allowing for a tilted photo.
 */
export function joinRows(lines) {
  const corners = lines
    .map((line) => line.cornerPoints)
    .filter((points) => points && points[1].x !== points[0].x);
  const tilt = median(corners.map(([left, right]) => (right.y - left.y) / (right.x - left.x)));
  const placed = lines
    .filter((line) => line.frame)
    .map(({ text, frame: { left, top, width, height } }) => ({
      text,
      left,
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
  return rows
    .map((row) =>
      row
        .sort((a, b) => a.left - b.left)
        .map((line) => line.text)
        .join(' '),
    )
    .join('\n');
}
