import { useState } from 'react';
import { NewPersonForm } from '@/app/people/NewPersonForm';
import { PersonTag } from '@/app/people/PersonHeading';
import { RECENT_DAYS } from '@/domain/crew/restCompliance';
import { describePlace } from '@/domain/crew/people';
import { countOf } from '@/domain/describe';
import { isOfficer, mayAddPeople } from '@/domain/roles';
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
import { useNameOf, useUser } from '@/src/hooks/records';
import { CrewPage } from '../CrewPage';
import { RestTag } from '../hours/RestTag';
import { CrewListForm } from './CrewListForm';
import { Profile } from './Profile';

function tagOf(person) {
  const { active, stage, compliance } = person;
  if (active && stage === 'left' && compliance?.monthsDue.length)
    return <Tag label="Hours to approve" tone="caution" />;
  return active && stage === 'aboard' ? <RestTag compliance={compliance} /> : <PersonTag person={person} />;
}

const worstFirst = ({ compliance }) =>
  compliance ? -(compliance.violations.length * RECENT_DAYS + compliance.unrecorded.length) : 0;

const COLUMNS = [
  PERSON_COLUMN,
  textColumn('Rank', (person) => person.rank),
  textColumn('Vessel', (person) => person.place, { flex: 1.3, tone: 'secondary' }),
  textColumn('Hours of rest', worstFirst, {
    width: 170,
    render: tagOf,
  }),
];

const rowOf = (person) => ({
  leading: <Avatar name={person.displayName} photoPath={person.photoPath} />,
  title: person.displayName,
  subtitle: [person.rank, person.place].filter(Boolean).join(' · '),
  lines: 2,
  status: tagOf(person),
});

export function CrewScreen({ vessel }) {
  const user = useUser();
  const nameOf = useNameOf();
  const [{ person: id }, setParams] = useParams();
  const [query, setQuery] = useState('');
  const [form, setForm] = useState();
  const crew = useCrew(vessel?.id);
  const { byPerson } = useRestCompliance(vessel?.id);
  const matches = searchFor(query);
  const shown = crew
    .map((person) => ({
      ...person,
      rank: person.posts[0]?.rank,
      place: describePlace(person, nameOf),
      compliance: byPerson.get(person.id),
    }))
    .filter((person) => matches(person.displayName, person.rank, person.place));
  const open = (person) => setParams({ person: person?.id, edit: undefined });

  return (
    <CrewPage
      tab="crew"
      overline={countOf(
        crew.filter(({ active, stage }) => active && stage === 'aboard').length,
        'person',
        'people',
      )}
      actions={
        isOfficer(user) &&
        crew.some(({ stage }) => stage) && (
          <Button icon="print-outline" label="Crew list" onPress={() => setForm('list')} />
        )
      }
      main={mayAddPeople(user) && { label: 'Add crew', onPress: () => setForm('person') }}
    >
      <ListWithDetail
        detail={
          id && (
            <Profile
              key={id}
              id={id}
              vesselId={vessel?.id}
              compliance={byPerson.get(id)}
              onClose={() => open()}
            />
          )
        }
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
