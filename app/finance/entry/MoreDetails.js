import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { kindHas } from '@/domain/finance/entryForm';
import { isPerCent, readTax } from '@/domain/finance/typedValues';
import { formatMoney } from '@/domain/money';
import { Chips, Disclosure, Field, Row, TextField, useField } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { CharterChoice, useChartersInForm } from '../charters/CharterField';
import { ChargedField, useAccountCurrency } from './ChargedField';
import { SplitFields } from './SplitFields';
import { useTypedCents } from './useTypedCents';
import { SameInvoiceWarning } from './warnings';

const DETAILS = { charged: 'charged', split: 'split', taxCents: 'tax', invoiceNumber: 'invoice number' };

function TaxField({ cents, currency }) {
  const { value: typed } = useField('taxCents');
  const { value: chosen, onChange } = useField('taxInPerCent');
  const inPerCent = chosen || isPerCent(typed);
  const tax = inPerCent && readTax(typed, { inPerCent, cents, currency, locale: deviceLocale() }).cents;
  return (
    <Field label="Tax" hint={tax && `${formatMoney(tax, currency)} of the amount is tax.`}>
      <Row align="flex-start">
        <TextField
          grow
          unlabelled
          name="taxCents"
          label="Tax"
          placeholder="Included in the amount"
          inputMode="decimal"
          autoComplete="off"
        />
        <Chips
          label="Tax is typed as"
          options={[
            { value: false, label: 'Sum' },
            { value: true, label: '%' },
          ]}
          value={inPerCent}
          onChange={(next) => void onChange(next)}
        />
      </Row>
    </Field>
  );
}

/** What most entries do without. It opens by itself for an entry that has any of it, and for an error. */
export function MoreDetails({ categories, isFixed, supplier }) {
  const { getValues } = useFormContext();
  const { errors } = useFormState();
  const [kind, currency, ownPocket, charterId] = useWatch({
    name: ['kind', 'currency', 'ownPocket', 'charterId'],
  });
  // From an account in another currency, what was charged is no mere detail.
  const asksCharge =
    Boolean(useAccountCurrency(currency)) && kindHas(kind, 'charged') && !ownPocket && !isFixed;
  const hidesCharter = !useChartersInForm().during.some(({ id }) => id === charterId) && Boolean(charterId);
  const cents = useTypedCents('cents', currency);
  const offered = Object.keys(DETAILS).filter(
    (name) => kindHas(kind, name) && !((isFixed || asksCharge) && name === 'charged'),
  );
  const inside = supplier ? [...offered, 'supplier'] : offered;
  const [open, setOpen] = useState(() => getValues(inside).some((value) => value.length > 0));
  if (!open && (hidesCharter || inside.some((name) => errors[name]))) setOpen(true);
  return (
    offered.length > 0 && (
      <>
        {asksCharge && <ChargedField cents={cents} currency={currency} />}
        <Disclosure
          label="More details"
          hint={offered.map((name) => DETAILS[name]).join(', ')}
          open={open}
          onChange={setOpen}
        >
          {offered.includes('charged') && <ChargedField cents={cents} currency={currency} />}
          <CharterChoice />
          <SplitFields categories={categories} />
          <TaxField cents={cents} currency={currency} />
          {supplier}
          <TextField name="invoiceNumber" label="Invoice number" autoComplete="off" autoCorrect={false} />
        </Disclosure>
        <SameInvoiceWarning />
      </>
    )
  );
}
