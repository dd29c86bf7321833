import { useState } from 'react';
import { NewPersonForm } from '@/app/people/NewPersonForm';
import { RECENT_DAYS } from '@/domain/crew/restCompliance';
import { countOf } from '@/domain/describe';
import { mayAddPeople } from '@/domain/roles';
import { searchFor } from '@/domain/search';
import {
  Avatar,
  Button,
  EmptyState,
  ListWithDetail,
  PERSON_COLUMN,
  RecordList,
  SearchBox,
  Tag,
  textColumn,
} from '@/src/components';
import { useCrew, useRestCompliance } from '@/src/hooks/crew';
import { useParams } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { CrewPage } from '../CrewPage';
import { RestTag } from '../hours/RestTag';
import { CrewListForm } from './CrewListForm';
import { Profile } from './Profile';

const tagOf = (person) =>
  person.active ? <RestTag compliance={person.compliance} /> : <Tag label="Deactivated" />;

const worstFirst = ({ compliance }) =>
  compliance ? -(compliance.violations.length * RECENT_DAYS + compliance.unrecorded.length) : 0;

const COLUMNS = [
  PERSON_COLUMN,
  textColumn('Rank', (person) => person.rank),
  textColumn('Vessel', (person) => person.vesselNames || 'No vessel', { tone: 'secondary' }),
  textColumn('Hours of rest', worstFirst, {
    width: 170,
    render: tagOf,
  }),
];

const rowOf = (person) => ({
  leading: <Avatar name={person.displayName} photoPath={person.photoPath} />,
  title: person.displayName,
  subtitle: person.rank ? `${person.rank} · ${person.vesselNames}` : 'No vessel',
  status: tagOf(person),
});

export function CrewScreen({ vessel }) {
  const [{ person: id }, setParams] = useParams();
  const [query, setQuery] = useState('');
  const [form, setForm] = useState();
  const crew = useCrew(vessel?.id);
  const { byPerson } = useRestCompliance();
  const matches = searchFor(query);
  const shown = crew
    .filter((person) => matches(person.displayName, person.rank, person.vesselNames))
    .map((person) => ({ ...person, compliance: byPerson.get(person.id) }));
  const open = (person) => setParams({ person: person?.id, edit: undefined });

  return (
    <CrewPage
      tab="crew"
      overline={countOf(crew.filter(({ active }) => active).length, 'person', 'people')}
      actions={
        crew.some(({ rank }) => rank) && (
          <Button icon="print-outline" label="Crew list" onPress={() => setForm('list')} />
        )
      }
      main={mayAddPeople(useUser()) && { label: 'Add crew', onPress: () => setForm('person') }}
    >
      <ListWithDetail
        detail={id && <Profile key={id} id={id} compliance={byPerson.get(id)} onClose={() => open()} />}
      >
        <RecordList
          table="users"
          label="Crew"
          records={shown}
          columns={COLUMNS}
          rowOf={rowOf}
          selectedId={id}
          onPress={open}
          header={<SearchBox label="Search crew" value={query} onChange={setQuery} />}
          empty={
            <EmptyState
              icon="people-outline"
              title={query ? 'Nobody matches' : 'No crew yet'}
              text={
                query
                  ? 'Try a name, a rank or a vessel.'
                  : 'Add a captain or a crew member, and assign them to a vessel.'
              }
            />
          }
        />
      </ListWithDetail>
      {form === 'person' && <NewPersonForm onClose={() => setForm()} />}
      {form === 'list' && <CrewListForm vesselId={vessel?.id} onClose={() => setForm()} />}
    </CrewPage>
  );
}
