import { useState } from 'react';
import { countOf } from '@/domain/describe';
import { RESTORE_DAYS, isRestorable } from '@/domain/finance/deleted';
import { copyFixedByPayment } from '@/domain/finance/payments';
import { countedCopy } from '@/domain/records';
import { isManager, runsVessel } from '@/domain/roles';
import { expenses } from '@/domain/tables/finance';
import { Button, IconButton, OptionSheet, Row, confirm, inform, showToast } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useFinanceActions } from '@/src/hooks/finance';
import { useNameOf, useUser } from '@/src/hooks/records';
import { useCategoryOptions } from '../categories';
import { openEntryForm } from './EntryFormHost';
import { howToVoid } from './FixedFields';

export function RecategoriseButton({ entries, onDone, ...button }) {
  const [open, setOpen] = useState(false);
  const [busy, setBusy] = useState(false);
  const options = useCategoryOptions();
  const nameOf = useNameOf();
  const { recategorise } = useFinanceActions();
  const howMany = countOf(entries.length, 'entry', 'entries');

  async function moveTo(categoryId) {
    setBusy(true);
    await recategorise(entries, categoryId).finally(() => setBusy(false));
    showToast(`${howMany} moved to ${nameOf('categories', categoryId)}`);
    onDone?.();
  }
  return (
    <>
      <Button
        label="Recategorise"
        icon="pricetag-outline"
        busy={busy}
        onPress={() => setOpen(!busy)}
        {...button}
      />
      {open && (
        <OptionSheet
          overline={howMany}
          title="Move to category"
          options={options}
          value={entries.length === 1 ? entries[0].categoryId : undefined}
          onChange={moveTo}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function RestoreButton({ entry, onDone, ...button }) {
  const { restoreEntry } = useFinanceActions();
  async function restore() {
    await restoreEntry(entry);
    showToast('Entry restored');
    onDone?.();
  }
  return <Button label="Restore" icon="arrow-undo-outline" onPress={restore} {...button} />;
}

export function EntryActions({ entry, onGone }) {
  const user = useUser();
  const now = useNow();
  const { deleteEntry } = useFinanceActions();
  const mayEdit =
    entry.createdBy === user.id && !expenses.refusal({ user, before: entry, after: entry, now });
  const inCharge = runsVessel(user, entry.vesselId);
  // A new entry that failed never reached the fleet, so nobody could restore it. Its notice offers Discard.
  const mayDelete = (mayEdit || inCharge) && Boolean(countedCopy(entry));

  const explainPayment = () =>
    inform({ title: 'This entry has a payment', message: `To delete it, first ${howToVoid(user, entry)}.` });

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
    <Row wrap>
      {mayEdit && <Button grow label="Edit" icon="create-outline" onPress={() => openEntryForm({ entry })} />}
      {inCharge && <RecategoriseButton grow entries={[entry]} />}
      {mayDelete && (
        <IconButton
          framed
          icon="trash-outline"
          tone="danger"
          label="Delete entry"
          onPress={copyFixedByPayment(entry) ? explainPayment : remove}
        />
      )}
    </Row>
  );
}
