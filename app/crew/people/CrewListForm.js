import { useCallback, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { countOf } from '@/domain/describe';
import { crewListPage, MOVEMENTS, voyageSchema } from '@/domain/print/crewList';
import { id } from '@/domain/tables/fields';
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
import { usePreference } from '@/src/hooks/local';
import { useVessels } from '@/src/hooks/vessels';
import { CrewListWarnings, hintFor, useAssigned } from './crewListPeople';

const schema = voyageSchema.extend({ vesselId: id('Choose a vessel') });
const NO_CALL = { port: '', lastPort: '', voyageNumber: '' };

export function CrewListForm({ vesselId: inView, onClose }) {
  const vessels = useVessels();
  const form = useZodForm(schema, {
    vesselId: inView ?? '',
    movement: 'arrival',
    date: useToday(),
    ...NO_CALL,
  });
  const [vesselId, date] = useWatch({ control: form.control, name: ['vesselId', 'date'] });
  const { assigned, unknown } = useAssigned(vesselId, date);
  const [ticks, setTicks] = useState({});
  const isListed = (person) => ticks[person.id] ?? !person.absence;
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
    return printPage(crewListPage({ vessel, voyage, crew, unknown }));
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
      {vessel && <CrewListWarnings vessel={vessel} crew={crew} unknown={unknown} date={date} />}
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
