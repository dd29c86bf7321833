import { runsVessel } from '@/domain/roles';
import { Button, ChoiceField, Notice } from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useRecord, useUser } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';

/** The vessels that a correction can leave an entry on, its own included. */
export function useVesselsFor(entry) {
  const user = useUser();
  return useVessels().filter(
    ({ id, archived }) => runsVessel(user, id) && (!archived || id === entry.vesselId),
  );
}

export function CorrectionFields({ entry }) {
  const nameOf = useNameOf();
  const isMine = entry.createdBy === useUser().id;
  const options = useVesselsFor(entry).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Notice tone="accent">
        A new entry takes this one’s place, with its receipt and payments.
        {!isMine && ` ${nameOf('users', entry.createdBy)} is told.`}
      </Notice>
      {options.length > 1 && <ChoiceField name="vesselId" label="Vessel" options={options} most={5} />}
    </>
  );
}

/** Leads from a correction to the entry that it replaced, and back. */
export function CorrectionNotice({ entry }) {
  const nameOf = useNameOf();
  const [, setParams] = useParams();
  const otherId = entry.replacedBy ?? entry.replaces;
  const other = useRecord('expenses', otherId);
  if (!otherId) return null;
  const open = () => setParams({ entry: otherId });
  return (
    <Notice
      tone="accent"
      action={
        other && <Button kind="quiet" label={entry.replacedBy ? 'Open it' : 'Original'} onPress={open} />
      }
    >
      {entry.replacedBy
        ? 'A correction counts in place of this entry.'
        : `Corrected by ${nameOf('users', entry.createdBy)}.`}
    </Notice>
  );
}
