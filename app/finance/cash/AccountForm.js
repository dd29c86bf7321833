import { useWatch } from 'react-hook-form';
import { ACCOUNT_KINDS } from '@/domain/cash/accounts';
import { accountForm } from '@/domain/cash/forms';
import { plainAmount } from '@/domain/money';
import { mayLogExpenses } from '@/domain/tables/finance';
import {
  ChoiceField,
  DateField,
  Field,
  FormSheet,
  RecordNotices,
  Row,
  SelectField,
  Text,
  TextField,
  ToggleField,
  VesselField,
} from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useRecordActions } from '@/src/hooks/actions';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { useShipsCompany } from '@/src/hooks/vessels';
import { CurrencyChips } from '../CurrencyChips';

/** Those aboard who could hold an account, as options. */
export const useHolderOptions = (vesselId) =>
  useShipsCompany(vesselId)
    .filter(mayLogExpenses)
    .map(({ id, displayName, rank }) => ({ value: id, label: displayName, detail: rank }));

function HolderField({ holderId }) {
  const nameOf = useNameOf();
  const aboard = useHolderOptions(useWatch({ name: 'vesselId' }));
  const hasLeft = holderId && !aboard.some(({ value }) => value === holderId);
  return (
    <SelectField
      name="holderId"
      label="Holder"
      hint="Crew who may log expenses can hold an account. They then see its balance and its cash book."
      options={[
        { value: '', label: 'Nobody' },
        ...(hasLeft ? [{ value: holderId, label: nameOf('users', holderId) }] : []),
        ...aboard,
      ]}
    />
  );
}

export function AccountForm({ account, vesselId = '', onClose }) {
  const { save } = useRecordActions();
  const blank = {
    vesselId,
    name: '',
    kind: 'cash',
    currency: useRates().base,
    holderId: '',
    openedOn: useToday(),
  };
  const openingCents = account ? plainAmount(account.openingCents, account.currency) : '';
  return (
    <FormSheet
      title={account ? 'Edit account' : 'New account'}
      submitLabel="Save account"
      done="Account saved"
      schema={accountForm(deviceLocale())}
      defaultValues={{ ...blank, ...account, openingCents }}
      onSubmit={(values) => save('moneyAccounts', { ...values, id: account?.id }, account)}
      onClose={onClose}
    >
      {account && <RecordNotices table="moneyAccounts" id={account.id} />}
      {!account && !vesselId && <VesselField />}
      <TextField name="name" label="Name" placeholder="Safe" autoComplete="off" autoFocus={!account} />
      <ChoiceField name="kind" label="Kind" options={ACCOUNT_KINDS} />
      {!account && (
        <Field label="Currency">
          <CurrencyChips />
        </Field>
      )}
      <HolderField holderId={account?.holderId} />
      {!account?.closed && (
        <>
          <Row align="flex-start">
            <TextField
              name="openingCents"
              label="Opening balance"
              placeholder="Nothing"
              keyboardType="numbers-and-punctuation"
              autoComplete="off"
              grow
            />
            <DateField name="openedOn" label="At the start of" grow />
          </Row>
          <Text variant="small" tone="muted">
            What is dated earlier does not change the balance. Put a minus before what a card owes.
          </Text>
        </>
      )}
      {account && (
        <ToggleField
          name="archived"
          label="Archived"
          hint="It is no longer offered, and keeps its cash book."
        />
      )}
    </FormSheet>
  );
}
