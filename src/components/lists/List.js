import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { space } from '@/src/theme';
import { Column } from '../layout';
import { usePagePadding } from '../Page';
import { Loading } from '../states';
import { SectionTitle } from './ListRow';

export const byId = (item) => item.id;

// A row added at the top has to come into view, rather than push the list's start out of it.
const STAY_AT_TOP = { disabled: true };

function withSections(items, sectionOf) {
  const rows = [];
  let current;
  for (const item of items) {
    const section = sectionOf(item);
    if (section !== current) rows.push({ sectionTitle: section, first: item });
    current = section;
    rows.push(item);
  }
  return rows;
}

/** Fills a page. With `sectionOf`, neighbours that give the same words share a heading. */
export function List({ items, renderItem, keyOf = byId, sectionOf, header, footer, loading, empty }) {
  const rows = useMemo(() => (sectionOf ? withSections(items, sectionOf) : items), [items, sectionOf]);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (row.sectionTitle ? `before ${keyOf(row.first)}` : keyOf(row))}
      getItemType={(row) => (row.sectionTitle ? 'section' : 'item')}
      renderItem={({ item }) =>
        item.sectionTitle ? <SectionTitle>{item.sectionTitle}</SectionTitle> : renderItem(item)
      }
      ListHeaderComponent={header ? <Column style={{ paddingBottom: space.xs }}>{header}</Column> : null}
      ListFooterComponent={footer || null}
      ListEmptyComponent={loading ? <Loading /> : empty}
      contentContainerStyle={usePagePadding()}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
