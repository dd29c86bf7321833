import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { countOf } from '@/domain/describe';
import { crewListPage, lacksDetails, MOVEMENTS, voyageSchema } from '@/domain/print/crewList';
import { coversDate } from '@/domain/reach';
import { isCaptain } from '@/domain/roles';
import { id } from '@/domain/tables/fields';
import { presence } from '@/domain/tables/presence';
import {
  ChoiceField,
  DateField,
  FormSheet,
  Section,
  TextField,
  Toggle,
  useZodForm,
  VesselField,
} from '@/src/components';
import { printPage } from '@/src/device/print';
import { useToday } from '@/src/hooks/clock';
import { useRecords, useRecordsById } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';

const schema = voyageSchema.extend({ vesselId: id('Choose a vessel') });

/** Those assigned to the vessel on a date, the captain first. */
function useAssigned(vesselId, date) {
  const users = useRecordsById('users');
  const details = useRecordsById('personalDetails');
  const tiles = useRecordsById('presence');
  const posts = useRecords('assignments').filter(
    (post) => post.vesselId === vesselId && coversDate(post, date) && users.get(post.userId)?.active,
  );
  return [...new Map(posts.map((post) => [post.userId, post])).values()]
    .map((post) => ({
      ...details.get(post.userId),
      ...users.get(post.userId),
      rank: post.rank,
      onLeave: tiles.get(presence.idOf(post))?.state === 'leave',
    }))
    .sort((a, b) => isCaptain(b) - isCaptain(a) || a.displayName.localeCompare(b.displayName));
}

export function CrewListForm({ vesselId: inView, onClose }) {
  const vessels = useVessels();
  const form = useZodForm(schema, {
    vesselId: inView ?? '',
    movement: 'arrival',
    port: '',
    date: useToday(),
    lastPort: '',
  });
  const [vesselId, date] = useWatch({ control: form.control, name: ['vesselId', 'date'] });
  const assigned = useAssigned(vesselId, date);
  const [ticks, setTicks] = useState({});
  const isListed = (person) => ticks[person.id] ?? !person.onLeave;
  const crew = assigned.filter(isListed);
  const vessel = vessels.find((each) => each.id === vesselId);

  return (
    <FormSheet
      form={form}
      overline="IMO FAL Form 5"
      title="Crew list"
      submitLabel="Make PDF"
      onSubmit={(voyage) => printPage(crewListPage({ vessel, voyage, crew }))}
      onClose={onClose}
    >
      {!inView && <VesselField />}
      <ChoiceField name="movement" label="For" options={MOVEMENTS} />
      <TextField name="port" label="Port" />
      <DateField name="date" label="Date" />
      <TextField name="lastPort" label="Last port of call" />
      <Section
        title={`On the list · ${countOf(crew.length, 'person', 'people')}`}
        empty={
          vessel ? 'Nobody is assigned to this vessel on that date.' : 'Choose a vessel to see her crew.'
        }
      >
        {assigned.map((person) => (
          <Toggle
            key={person.id}
            label={person.displayName}
            hint={[person.rank, person.onLeave && 'on leave', lacksDetails(person) && 'details incomplete']
              .filter(Boolean)
              .join(' · ')}
            value={isListed(person)}
            onChange={(ticked) => setTicks({ ...ticks, [person.id]: ticked })}
          />
        ))}
      </Section>
    </FormSheet>
  );
}
