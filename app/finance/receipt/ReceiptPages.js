import { useState } from 'react';
import { pagesOf, receiptName } from '@/domain/finance/entries';
import { Chips, Column, FileView } from '@/src/components';

/** The `title` and `copyName` of an entry's page. */
export const namesOfPage = (entry, index, title) =>
  index
    ? { title: `${title}, page ${index + 1}`, copyName: `${receiptName(entry)} page ${index + 1}` }
    : { title, copyName: receiptName(entry) };

/**
 * An entry's pages, large, one at a time, so that only those looked at are fetched. It fills its parent unless given a
 * `height`. With `onTurn(path)`, a turn is the caller's to keep.
 */
export function ReceiptPages({ entry, title = 'Receipt', height, leastWidth, onTurn }) {
  const pages = pagesOf(entry);
  const [chosen, choose] = useState(0);
  const index = Math.min(chosen, pages.length - 1);
  const path = pages[index];
  const options = pages.map((_, value) => ({ value, label: value ? String(value + 1) : 'Page 1' }));
  return (
    pages.length > 0 && (
      <Column gap="sm" grow={!height}>
        {pages.length > 1 && (
          <Chips label="Page" options={options} value={index} onChange={(next) => choose(next)} />
        )}
        <FileView
          path={path}
          height={height}
          leastWidth={leastWidth}
          onTurn={onTurn && (() => onTurn(path))}
          {...namesOfPage(entry, index, title)}
        />
      </Column>
    )
  );
}
