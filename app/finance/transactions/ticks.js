import { useMemo } from 'react';
import { entryTitle } from '@/domain/finance/entries';
import { List, ListRow, Row, Toggle } from '@/src/components';
import { useNameOf } from '@/src/hooks/records';
import { ruled, space } from '@/src/theme';
import { SelectionTools } from './ListTools';

/** A table's column of tick boxes, for those who may select. */
export function useTickColumn({ allowed, allChosen, chooseAll, stop, has, toggle }) {
  const nameOf = useNameOf();
  return useMemo(
    () =>
      allowed && {
        key: 'ticks',
        width: 22,
        title: <Toggle bare label="Select all" value={allChosen} onChange={allChosen ? stop : chooseAll} />,
        render: (entry) => (
          <Toggle
            bare
            label={`Select ${entryTitle(entry, nameOf)}`}
            value={has(entry)}
            onChange={() => toggle(entry)}
          />
        ),
      },
    [allowed, allChosen, chooseAll, stop, has, toggle, nameOf],
  );
}

/** A phone's list of entries, each a ListRow of `rowOf(entry)`. While selecting, the rows are tick boxes. */
export function SelectableList({ entries, rowOf, sectionOf, selection, onOpen, header, footer, empty }) {
  function ticking(entry) {
    const ticked = selection.has(entry);
    return {
      role: 'checkbox',
      'aria-checked': ticked,
      icon: ticked ? 'checkbox' : 'square-outline',
      iconTone: 'accent',
      onPress: () => selection.toggle(entry),
    };
  }
  const draw = (entry) => (
    <ListRow
      {...rowOf(entry)}
      sync={entry.sync}
      onPress={() => onOpen(entry)}
      {...(selection.active && ticking(entry))}
    />
  );
  return (
    <>
      {selection.active && (
        <Row style={[ruled, { paddingHorizontal: space.lg, paddingVertical: space.sm }]}>
          <SelectionTools selection={selection} />
        </Row>
      )}
      <List
        items={entries}
        sectionOf={sectionOf}
        renderItem={draw}
        header={!selection.active && header}
        footer={footer}
        empty={empty}
      />
    </>
  );
}
