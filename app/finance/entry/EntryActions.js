import { describeLateness, isClosed } from '@/domain/closing/months';
import { RESTORE_DAYS, isRestorable } from '@/domain/finance/deleted';
import { howToFree, lockRefusal, locksOn } from '@/domain/finance/locks';
import { mayAddEntry, mayEditEntry } from '@/domain/finance/own';
import { copyOf } from '@/domain/finance/repeat';
import { countedCopy } from '@/domain/records';
import { isManager, reachesVessel, runsVessel } from '@/domain/roles';
import { kindsFor } from '@/domain/tables/finance';
import { Button, IconButton, Row, confirm, inform, showToast } from '@/src/components';
import { useNow, useToday } from '@/src/hooks/clock';
import { useClosed } from '@/src/hooks/closing';
import { useFinanceActions } from '@/src/hooks/finance';
import { useParams } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { useVesselsFor } from './Correction';
import { openEntryForm } from './EntryFormHost';
import { RecategoriseButton } from './RecategoriseButton';

export function RestoreButton({ entry, onDone, ...button }) {
  const { restoreEntry } = useFinanceActions();
  const closed = useClosed(entry.vesselId);
  async function restore() {
    await restoreEntry(entry);
    showToast(
      'Entry restored',
      isClosed(entry.date, closed) ? { detail: describeLateness(entry.date, closed, 'it') } : {},
    );
    onDone?.();
  }
  return <Button label="Restore" icon="arrow-undo-outline" onPress={restore} {...button} />;
}

export function EntryActions({ entry, onGone }) {
  const user = useUser();
  const now = useNow();
  const { deleteEntry } = useFinanceActions();
  const today = useToday();
  const [, setParams] = useParams();
  const hasElsewhere = useVesselsFor(entry).length > 1;
  // A new entry that failed never reached the fleet, so nobody could restore it. Its notice offers Discard.
  const counted = countedCopy(entry);
  const mayEdit = mayEditEntry(user, entry, now) && Boolean(counted || !entry.replaces);
  const inCharge = runsVessel(user, entry.vesselId) && Boolean(counted);
  const mayDelete = inCharge || (mayEdit && Boolean(counted));
  const mayCorrect = inCharge && !lockRefusal(entry, ['replacedBy']);
  const mayCopy = mayAddEntry(user) && entry.kind in kindsFor(user);

  const correct = () =>
    openEntryForm({ entry: counted, correcting: true, onSaved: ({ id }) => setParams({ entry: id }) });

  function copy() {
    const vesselId = reachesVessel(user, entry.vesselId) ? entry.vesselId : undefined;
    openEntryForm({ vesselId, values: copyOf(entry, user, today), onSaved: onGone });
  }

  const explainLock = () =>
    inform({
      title: `This entry is fixed by ${locksOn(entry)[0].by}`,
      message: `To delete it, first ${howToFree(entry, user)}.`,
    });

  async function remove() {
    const message = `It leaves every total. A manager can restore it for ${RESTORE_DAYS} days.`;
    if (!(await confirm({ title: 'Delete this entry?', message, confirmLabel: 'Delete', danger: true })))
      return;
    await deleteEntry(entry);
    showToast('Entry deleted');
    onGone();
  }

  if (entry.deletedAt)
    return isManager(user) && isRestorable(entry, now) && <RestoreButton entry={entry} onDone={onGone} />;
  return (
    <Row wrap gap="xs">
      {mayEdit && <Button grow label="Edit" onPress={() => openEntryForm({ entry })} />}
      {mayCorrect && !mayEdit && <Button grow label="Correct or move" onPress={correct} />}
      {mayCorrect && mayEdit && (hasElsewhere || Boolean(entry.loggedBy)) && (
        <Button grow label={hasElsewhere ? 'Move' : 'Correct'} onPress={correct} />
      )}
      {mayCorrect && !entry.split && <RecategoriseButton grow icon={null} entries={[entry]} />}
      {mayCopy && <IconButton framed icon="copy-outline" label="Copy entry" onPress={copy} />}
      {mayDelete && (
        <IconButton
          framed
          icon="trash-outline"
          tone="danger"
          label="Delete entry"
          onPress={lockRefusal(entry, ['deletedAt']) ? explainLock : remove}
        />
      )}
    </Row>
  );
}
