import { useCallback, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { countOf } from '@/domain/describe';
import {
  crewListPage,
  expiredDocument,
  missingFromPerson,
  missingFromVessel,
  MOVEMENTS,
  voyageSchema,
} from '@/domain/print/crewList';
import { coversDate } from '@/domain/reach';
import { isCaptain } from '@/domain/roles';
import { id } from '@/domain/tables/fields';
import { presence } from '@/domain/tables/presence';
import {
  ChoiceField,
  DateField,
  FormSheet,
  Notice,
  Section,
  TextField,
  Toggle,
  useZodForm,
  VesselField,
} from '@/src/components';
import { printPage } from '@/src/device/print';
import { useToday } from '@/src/hooks/clock';
import { usePreference } from '@/src/hooks/local';
import { useRecords, useRecordsById } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';

const schema = voyageSchema.extend({ vesselId: id('Choose a vessel') });
const NO_CALL = { port: '', lastPort: '', voyageNumber: '' };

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

function Warnings({ vessel, crew, date }) {
  const expired = crew.filter((person) => expiredDocument(person, date));
  const incomplete = crew.filter(missingFromPerson);
  return (
    <>
      {expired.length > 0 && (
        <Notice tone="danger">{`Identity document expired: ${expired.map(({ displayName }) => displayName).join(', ')}.`}</Notice>
      )}
      {incomplete.length > 0 && (
        <Notice>{`Details are missing for ${countOf(incomplete.length, 'person', 'people')}. Open them in Crew to fill those in.`}</Notice>
      )}
      {missingFromVessel(vessel) && (
        <Notice>{`${vessel.name} has no ${missingFromVessel(vessel)}. A manager can add that in Admin.`}</Notice>
      )}
    </>
  );
}

const hintFor = (person, date) =>
  [
    person.rank,
    person.onLeave && 'on leave',
    expiredDocument(person, date),
    missingFromPerson(person) && `no ${missingFromPerson(person)}`,
  ]
    .filter(Boolean)
    .join(' · ');

export function CrewListForm({ vesselId: inView, onClose }) {
  const vessels = useVessels();
  const form = useZodForm(schema, {
    vesselId: inView ?? '',
    movement: 'arrival',
    date: useToday(),
    ...NO_CALL,
  });
  const [vesselId, date] = useWatch({ control: form.control, name: ['vesselId', 'date'] });
  const assigned = useAssigned(vesselId, date);
  const [ticks, setTicks] = useState({});
  const isListed = (person) => ticks[person.id] ?? !person.onLeave;
  const crew = assigned.filter(isListed);
  const vessel = vessels.find((each) => each.id === vesselId);

  const [lastCall, setLastCall] = usePreference(`portCall/${vesselId}`, NO_CALL);
  const offer = useCallback(
    (name, value) => {
      if (!form.getFieldState(name).isDirty) form.setValue(name, value);
    },
    [form],
  );
  useEffect(() => Object.entries(lastCall).forEach(([name, value]) => offer(name, value)), [lastCall, offer]);
  // At a new port, the one before it has become the last port of call.
  const followPort = (port) =>
    offer('lastPort', port.trim() === lastCall.port ? lastCall.lastPort : lastCall.port);

  function print(voyage) {
    const { port, lastPort = '', voyageNumber = '' } = voyage;
    setLastCall({ port, lastPort, voyageNumber });
    return printPage(crewListPage({ vessel, voyage, crew }));
  }

  return (
    <FormSheet
      form={form}
      overline="IMO FAL Form 5"
      title="Crew list"
      submitLabel="Make PDF"
      onSubmit={print}
      onClose={onClose}
    >
      {!inView && <VesselField />}
      {vessel && <Warnings vessel={vessel} crew={crew} date={date} />}
      <ChoiceField name="movement" label="For" options={MOVEMENTS} />
      <TextField name="port" label="Port" onChangeText={followPort} />
      <DateField name="date" label="Date" />
      <TextField name="lastPort" label="Last port of call" />
      <TextField name="voyageNumber" label="Voyage number" autoCapitalize="characters" />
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
            hint={hintFor(person, date)}
            value={isListed(person)}
            onChange={(ticked) => setTicks({ ...ticks, [person.id]: ticked })}
          />
        ))}
      </Section>
    </FormSheet>
  );
}
