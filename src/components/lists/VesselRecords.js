import { useState } from 'react';
import { searchFor } from '@/domain/search';
import { useParams } from '@/src/hooks/navigation';
import { useRecordsById } from '@/src/hooks/records';
import { useVesselRecords } from '@/src/hooks/vessels';
import { EditOrDelete } from '../EditOrDelete';
import { useWhyHidden } from '../form/saved';
import { Page } from '../Page';
import { SearchBox } from '../SearchBox';
import { EmptyState } from '../states';
import { ListWithDetail } from './ListWithDetail';
import { MissingDetail } from './MissingDetail';
import { RecordList, textColumn } from './RecordList';

const NO_MATCH = { icon: 'search-outline', title: 'Nothing matches', text: 'Try fewer or other words.' };

/**
 * A page of one vessel's records, or the whole fleet's: the list, the record that the URL names, and its form.
 * `kind` is `{ table, label, parameter, compare, columns, rowOf, sectionOf, empty, addLabel, Detail, Form }`,
 * with `noun` and `titleOf(record)` if its records can be edited and deleted. Detail then gets those `buttons`.
 * With `textsOf(record)`, the list has a search through those texts.
 */
export function VesselRecords({ kind, vessel, mayWrite, header, ...page }) {
  const { table, label, parameter, compare, columns, rowOf, sectionOf, empty, addLabel, Detail, Form } = kind;
  const [{ [parameter]: id, edit }, setParams] = useParams();
  const [adding, setAdding] = useState(false);
  const vessels = useRecordsById('vessels');
  // A link may name a record of another vessel than the one in view.
  const record = useRecordsById(table).get(id);
  const mayEdit = mayWrite && Boolean(kind.noun);
  const vesselOf = ({ vesselId }) => vessels.get(vesselId)?.name;
  const open = (opened) => setParams({ [parameter]: opened?.id, edit: undefined });
  const withVessel = (row, each) => ({ ...row, subtitle: `${row.subtitle} · ${vesselOf(each)}` });

  const [query, setQuery] = useState('');
  const matches = searchFor(query);
  const isFound = (each) => matches(...kind.textsOf(each), vessel ? '' : vesselOf(each));
  const records = useVesselRecords(table, vessel?.id, compare);
  useWhyHidden((saved, savedIn) => savedIn === table && query && !isFound(saved) && 'Your search hides it.');
  const search = kind.textsOf && Boolean(records.length || query) && (
    <SearchBox label={`Search ${label.toLowerCase()}`} value={query} onChange={setQuery} />
  );
  const nothingYet = mayWrite ? empty : { ...empty, text: 'Your captain or manager adds these.' };

  const detail = record ? (
    <Detail
      key={id}
      record={record}
      overline={vesselOf(record)}
      buttons={
        mayEdit && (
          <EditOrDelete
            table={table}
            id={id}
            noun={kind.noun}
            name={kind.titleOf(record)}
            onEdit={() => setParams({ edit: '1' })}
            onDeleted={() => open()}
          />
        )
      }
      onClose={() => open()}
    />
  ) : (
    <MissingDetail table={table} title={label} onClose={() => open()} />
  );

  return (
    <Page
      overline={vessel?.name ?? 'All vessels'}
      main={mayWrite && { label: addLabel, onPress: () => setAdding(true) }}
      {...page}
    >
      <ListWithDetail detail={id && detail}>
        <RecordList
          table={table}
          label={label}
          records={query ? records.filter(isFound) : records}
          columns={
            vessel
              ? columns
              : [columns[0], textColumn('Vessel', vesselOf, { tone: 'secondary' }), ...columns.slice(1)]
          }
          rowOf={(each) => (vessel ? rowOf(each) : withVessel(rowOf(each), each))}
          sectionOf={sectionOf}
          selectedId={id}
          onPress={open}
          header={header || search}
          empty={<EmptyState {...(query ? NO_MATCH : nothingYet)} />}
        />
      </ListWithDetail>
      {adding && <Form overline={vessel?.name} vesselId={vessel?.id} onClose={() => setAdding(false)} />}
      {edit && record && mayEdit && (
        <Form
          overline={vesselOf(record)}
          record={record}
          vesselId={record.vesselId}
          onClose={() => open(record)}
        />
      )}
    </Page>
  );
}
