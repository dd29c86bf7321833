import { useMemo, useState } from 'react';
import { Joiners } from '@/app/people/Assignments';
import { NewPersonForm } from '@/app/people/NewPersonForm';
import { ActiveTag } from '@/app/people/PersonHeading';
import { isManager, ROLES } from '@/domain/roles';
import { searchFor } from '@/domain/search';
import {
  Avatar,
  EmptyState,
  ListWithDetail,
  orSyncMark,
  PERSON_COLUMN,
  RecordList,
  SearchBox,
  Tag,
  textColumn,
} from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useRecords, useRecordsById } from '@/src/hooks/records';
import { PersonDetail } from './PersonDetail';
import { isBehind, VersionsBehind } from './VersionsBehind';

const BEHIND = <Tag label="Needs update" tone="caution" />;

const COLUMNS = [
  PERSON_COLUMN,
  textColumn('Username', (person) => person.username, { tone: 'secondary' }),
  textColumn('Role', (person) => ROLES[person.role], { width: 90 }),
  textColumn('Vessels', (person) => person.reach),
  textColumn('Status', (person) => !person.active, {
    width: 120,
    render: orSyncMark((person) => (isBehind(person) ? BEHIND : <ActiveTag active={person.active} />)),
  }),
];

const rowOf = ({ displayName, photoPath, role, reach, ...person }) => ({
  leading: <Avatar name={displayName} photoPath={photoPath} />,
  title: displayName,
  subtitle: `${ROLES[role]} · ${reach}`,
  status: person.active ? isBehind(person) && BEHIND : <ActiveTag active={false} />,
});

function usePeople() {
  const users = useRecords('users');
  const vessels = useRecordsById('vessels');
  return useMemo(() => {
    const names = ({ vesselIds }) =>
      vesselIds
        .flatMap((id) => vessels.get(id)?.name ?? [])
        .sort()
        .join(', ');
    return users
      .map((person) => ({
        ...person,
        reach: isManager(person) ? 'All vessels' : names(person) || 'No vessel',
      }))
      .sort((a, b) => b.active - a.active || a.displayName.localeCompare(b.displayName));
  }, [users, vessels]);
}

export function PeopleTab({ adding, onAddClose }) {
  const [{ person: id }, setParams] = useParams();
  const [query, setQuery] = useState('');
  const matches = searchFor(query);
  const people = usePeople().filter((person) =>
    matches(person.displayName, person.username, person.role, person.reach),
  );
  const open = (person) => setParams({ person: person?.id });
  return (
    <ListWithDetail detail={id && <PersonDetail key={id} id={id} onClose={() => open()} />}>
      <RecordList
        table="users"
        label="People"
        records={people}
        columns={COLUMNS}
        rowOf={rowOf}
        selectedId={id}
        onPress={open}
        header={
          <>
            <VersionsBehind />
            <Joiners />
            <SearchBox label="Search people" value={query} onChange={setQuery} />
          </>
        }
        empty={
          <EmptyState icon="people-outline" title="Nobody matches" text="Try a name, a role or a vessel." />
        }
      />
      {adding && <NewPersonForm onClose={onAddClose} />}
    </ListWithDetail>
  );
}
