import { useWatch } from 'react-hook-form';
import { payerName } from '@/domain/cash/accounts';
import { formatMoney } from '@/domain/money';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Button, FormSheet, Text, useDraft, useSubmit } from '@/src/components';
import { newId } from '@/src/device/ids';
import { useFinanceActions } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { useSyncState } from '@/src/hooks/sync';
import { BesideScan } from '../receipt/BesideScan';
import { EntryFields } from './EntryFields';
import { useEntryForm } from './useEntryForm';

function Footer({ onAnother }) {
  const { submitTo } = useSubmit();
  const { online } = useSyncState();
  return (
    <>
      {onAnother && <Button kind="quiet" label="Save and add another" onPress={() => submitTo(onAnother)} />}
      {!online && (
        <Text variant="small" align="center">
          Kept on this device and sent when the link returns.
        </Text>
      )}
    </>
  );
}

/** With `fromDraft` it opens only if a draft has been left, and goes on with that. */
export function EntryForm({ id, values, read, fromDraft, onSaved, onClose, ...context }) {
  const nameOf = useNameOf();
  const { findEntry } = useFinanceActions();
  const { form, start, ...entryForm } = useEntryForm({ id, values, read, ...context });
  const draft = useDraft('entry', form, {
    context,
    defaults: start,
    filled: true,
    only: fromDraft ? 'left' : 'new',
    isSaved: (left) => !left.entry && findEntry(left.typed.id),
  });
  const { typed, ...occasion } = draft.resumed ?? context;
  const { entry, correcting, scanned } = occasion;
  const [kind, chosenVesselId, accountId, ownPocket] = useWatch({
    control: form.control,
    name: ['kind', 'vesselId', 'accountId', 'ownPocket'],
  });
  // It is remembered, and on a small phone its field is out of view.
  const payer = payerName({ kind, accountId, ownPocket: kind === 'expense' && ownPocket }, nameOf);
  const type = EXPENSE_KINDS[kind].toLowerCase();
  const noun = correcting ? 'correction' : type;

  async function save(fields, what = noun) {
    const saved = await entryForm.save(fields, { entry, correcting, what });
    onSaved?.(saved);
  }

  async function saveAndContinue(fields) {
    const { vesselId, cents, currency, date } = fields;
    await save(fields, formatMoney(cents, currency));
    entryForm.startAnother({ id: newId(), vesselId, values: { kind, currency, date } });
  }

  function close() {
    draft.clear();
    onClose();
  }

  if (!draft.ready) return null;
  const fields = <EntryFields {...occasion} onClose={close} />;
  return (
    <FormSheet
      form={form}
      wide={scanned}
      overline={[chosenVesselId && nameOf('vessels', chosenVesselId), payer].filter(Boolean).join(' · ')}
      title={correcting ? `Correct or move ${type}` : `${entry ? 'Edit' : 'New'} ${type}`}
      submitLabel={`Save ${noun}`}
      unsaved={Boolean(fromDraft || scanned)}
      resumed={fromDraft}
      footer={<Footer onAnother={!entry && !scanned && saveAndContinue} />}
      doubtsOf={(entered) => entryForm.doubtsOf(entered, entry)}
      onSubmit={save}
      onClose={close}
    >
      {scanned ? <BesideScan>{fields}</BesideScan> : fields}
    </FormSheet>
  );
}
