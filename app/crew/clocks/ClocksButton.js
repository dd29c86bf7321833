import { useState } from 'react';
import { clockChangeKey, clockChangesOf, describeClockChange } from '@/domain/crew/clocks';
import { formatDate } from '@/domain/dates';
import { runsVessel } from '@/domain/roles';
import { Button, confirm, IconButton, ListRow, RecordNotices, Section, Sheet, Text } from '@/src/components';
import { useHoursActions } from '@/src/hooks/crew';
import { useUser } from '@/src/hooks/records';
import { ClockChangeForm } from './ClockChangeForm';

function ChangeRow({ vessel, change }) {
  const { removeClockChange } = useHoursActions();
  const words = `${describeClockChange(change)}, ${formatDate(change.date)}`;
  async function remove() {
    const question = {
      title: 'Remove this change?',
      message: `Everyone’s hours will be counted without “${words}”, also in approved months.`,
    };
    if (await confirm({ ...question, confirmLabel: 'Remove', danger: true }))
      await removeClockChange(vessel.id, change);
  }
  return (
    <ListRow
      title={describeClockChange(change)}
      subtitle={formatDate(change.date, 'ddd D MMM YYYY')}
      trailing={<IconButton icon="trash-outline" label={`Remove ${words}`} onPress={remove} />}
    />
  );
}

function ClocksSheet({ vessel, onClose }) {
  const [recording, setRecording] = useState(false);
  return (
    <Sheet overline={vessel.name} title="Ship’s clocks" onClose={onClose}>
      <RecordNotices table="vessels" id={vessel.id} />
      <Text tone="secondary">Record each change once, and everyone’s rest is counted in real hours.</Text>
      <Button kind="primary" icon="add" label="Record a change" onPress={() => setRecording(true)} />
      <Section title="Recorded" empty="No changes yet.">
        {clockChangesOf(vessel)
          .reverse()
          .map((change) => (
            <ChangeRow key={clockChangeKey(change)} vessel={vessel} change={change} />
          ))}
      </Section>
      {recording && <ClockChangeForm vessel={vessel} onClose={() => setRecording(false)} />}
    </Sheet>
  );
}

/** Opens a vessel's clock changes, for those who run her. */
export function ClocksButton({ vessel, ...button }) {
  const [open, setOpen] = useState(false);
  if (!runsVessel(useUser(), vessel.id)) return null;
  return (
    <>
      <Button icon="time-outline" label="Ship’s clocks" onPress={() => setOpen(true)} {...button} />
      {open && <ClocksSheet vessel={vessel} onClose={() => setOpen(false)} />}
    </>
  );
}
