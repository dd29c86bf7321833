import { useMemo, useState } from 'react';
import { NewPersonForm } from '@/app/people/NewPersonForm';
import { ACTIVE, PersonTag } from '@/app/people/PersonHeading';
import { describePlace } from '@/domain/crew/people';
import { roleName, seesWholeFleet } from '@/domain/roles';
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
import { usePeople } from '@/src/hooks/crew';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf } from '@/src/hooks/records';
import { PersonDetail } from './PersonDetail';
import { isBehind, VersionsBehind } from './VersionsBehind';

const BEHIND = <Tag label="Needs update" tone="caution" />;

const tagOf = (person, otherwise) =>
  isBehind(person) ? BEHIND : <PersonTag person={person} otherwise={otherwise} />;

const COLUMNS = [
  PERSON_COLUMN,
  textColumn('Username', (person) => person.username, { tone: 'secondary', from: 800 }),
  textColumn('Role', roleName, { width: 140 }),
  textColumn('Vessels', (person) => person.place, { flex: 1.3 }),
  textColumn('Status', (person) => !person.active, {
    width: 120,
    render: orSyncMark((person) => tagOf(person, ACTIVE)),
  }),
];

const rowOf = (person) => ({
  leading: <Avatar name={person.displayName} photoPath={person.photoPath} />,
  title: person.displayName,
  subtitle: `${roleName(person)} · ${person.place}`,
  status: tagOf(person),
});

function useListedPeople() {
  const people = usePeople();
  const nameOf = useNameOf();
  return useMemo(
    () =>
      people
        .map((person) => ({
          ...person,
          place: seesWholeFleet(person) ? 'All vessels' : describePlace(person, nameOf),
        }))
        .sort((a, b) => b.active - a.active || a.displayName.localeCompare(b.displayName)),
    [people, nameOf],
  );
}

export function PeopleTab({ adding, onAddClose }) {
  const [{ person: id }, setParams] = useParams();
  const [query, setQuery] = useState('');
  const matches = searchFor(query);
  const people = useListedPeople().filter((person) =>
    matches(person.displayName, person.username, roleName(person), person.place),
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
