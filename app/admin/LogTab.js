import { useMemo, useState } from 'react';
import { describeAccessChange } from '@/domain/accessLog';
import { formatTime } from '@/domain/dates';
import { searchFor } from '@/domain/search';
import { EmptyState, RecordList, SearchBox, Text, textColumn } from '@/src/components';
import { useRecords, useRecordsById } from '@/src/hooks/records';

const COLUMNS = [
  textColumn('When', (line) => line.at, {
    width: 180,
    variant: 'figureSmall',
    render: (line) => formatTime(line.at),
  }),
  textColumn('Person', (line) => line.personName, { variant: 'strong' }),
  textColumn('Change', (line) => line.words, {
    flex: 3,
    render: (line) => (
      <Text lines={2} shrink>
        {line.words}
      </Text>
    ),
  }),
  textColumn('By', (line) => line.byName, { tone: 'secondary' }),
];

const rowOf = ({ personName, words, byName, at }) => ({
  title: personName,
  subtitle: `${words}\nBy ${byName} · ${formatTime(at)}`,
  lines: 6,
});

export function LogTab() {
  const log = useRecords('accessLog');
  const vessels = useRecordsById('vessels');
  const [query, setQuery] = useState('');
  const lines = useMemo(() => {
    const vesselName = (id) => vessels.get(id)?.name ?? 'a vessel';
    return log
      .map((line) => ({ ...line, words: describeAccessChange(line, vesselName) }))
      .sort((a, b) => b.at - a.at);
  }, [log, vessels]);
  const matches = searchFor(query);

  return (
    <RecordList
      table="accessLog"
      label="Access log"
      records={lines.filter((line) => matches(line.personName, line.byName, line.words))}
      columns={COLUMNS}
      rowOf={rowOf}
      header={<SearchBox label="Search the log" value={query} onChange={setQuery} />}
      empty={
        <EmptyState
          icon="time-outline"
          title={query ? 'Nothing matches' : 'No changes yet'}
          text={
            query
              ? 'Try a name, a vessel or a role.'
              : 'Changes to roles, assignments and accounts are listed here.'
          }
        />
      }
    />
  );
}
