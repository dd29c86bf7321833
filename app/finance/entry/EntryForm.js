import { useWatch } from 'react-hook-form';
import { entryForm, entryFormValues } from '@/domain/finance/forms';
import { formatMoney } from '@/domain/money';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Button, FormSheet, Text, showToast, useKeeping, useSubmit, useZodForm } from '@/src/components';
import { newId } from '@/src/device/ids';
import { deviceLocale } from '@/src/device/locale';
import { useToday } from '@/src/hooks/clock';
import { useFinanceActions } from '@/src/hooks/finance';
import { usePreference } from '@/src/hooks/local';
import { useNameOf, useOrganisation } from '@/src/hooks/records';
import { useSyncState } from '@/src/hooks/sync';
import { BesideScan } from './BesideScan';
import { EntryFields } from './EntryFields';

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

/** `typed` is the form's contents from a draft. */
export function EntryForm({ id, entry, vesselId, values, typed, scanned, keep, onSaved, onClose }) {
  const today = useToday();
  const nameOf = useNameOf();
  const { saveEntry } = useFinanceActions();
  const [currency, rememberCurrency] = usePreference('currency', useOrganisation().baseCurrency);
  const start =
    typed ?? entryFormValues(entry ?? { id, vesselId, kind: 'expense', currency, date: today, ...values });
  const form = useZodForm(entryForm({ locale: deviceLocale(), today }), start);
  const [kind, chosenVesselId] = useWatch({ control: form.control, name: ['kind', 'vesselId'] });
  const noun = EXPENSE_KINDS[kind].toLowerCase();

  useKeeping(form, (values) => keep({ entry, vesselId, scanned, typed: values }));

  async function save(fields) {
    await saveEntry(fields, entry);
    if (!entry && fields.currency !== currency) rememberCurrency(fields.currency);
    onSaved?.(fields);
  }

  async function saveAndContinue(fields) {
    await save(fields);
    showToast(`${formatMoney(fields.cents, fields.currency)} saved`);
    form.reset(
      entryFormValues({
        id: newId(),
        kind,
        vesselId: fields.vesselId,
        currency: fields.currency,
        date: fields.date,
      }),
    );
  }

  const fields = <EntryFields entry={entry} askVessel={!entry && !vesselId} scanned={scanned} />;
  return (
    <FormSheet
      form={form}
      wide={scanned}
      overline={chosenVesselId && nameOf('vessels', chosenVesselId)}
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      submitLabel={`Save ${noun}`}
      done={!onSaved && `${EXPENSE_KINDS[kind]} saved`}
      unsaved={Boolean(typed || scanned)}
      resumed={Boolean(typed)}
      footer={<Footer onAnother={!entry && !scanned && saveAndContinue} />}
      onSubmit={save}
      onClose={onClose}
    >
      {scanned ? <BesideScan>{fields}</BesideScan> : fields}
    </FormSheet>
  );
}
