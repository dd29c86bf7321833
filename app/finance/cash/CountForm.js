import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { checkCount } from '@/domain/cash/balances';
import { describeShortfall } from '@/domain/cash/cashBookWords';
import { countForm, notesOf, readCounted, tallyOf } from '@/domain/cash/forms';
import { formatMoney, plainAmount } from '@/domain/money';
import {
  DateField,
  Disclosure,
  FormSheet,
  Grid,
  Row,
  SelectField,
  StatTile,
  TextField,
} from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useCashActions } from '@/src/hooks/cash';
import { useToday } from '@/src/hooks/clock';
import { useHolderOptions } from './AccountForm';
import { remarkOn } from './figures';

/** What should be there, beside how far a count is from that. */
export function CountTiles({ ledger, expected, difference }) {
  const { currency } = ledger.account;
  const isKnown = !Number.isNaN(difference);
  const { tone, ...remark } = remarkOn(ledger, ledger.complete);
  return (
    <Row>
      <StatTile label="Should be there" value={formatMoney(expected, currency)} {...remark} />
      <StatTile
        label="Difference"
        value={isKnown ? describeShortfall(difference, currency).replace('No difference', 'None') : '–'}
        tone={(!isKnown && 'muted') || (difference ? 'danger' : 'good')}
      />
    </Row>
  );
}

function Outcome({ ledger }) {
  const { account, movements } = ledger;
  const [typed, date] = useWatch({ name: ['cents', 'date'] });
  const count = { ...readCounted(typed, deviceLocale(), account.currency), date, countedAt: Infinity };
  return <CountTiles ledger={ledger} {...checkCount(count, account, movements)} />;
}

function Tally({ currency }) {
  const { getValues, setValue } = useFormContext();
  const [open, setOpen] = useState(false);
  function add() {
    const cents = tallyOf(getValues(), deviceLocale(), currency);
    setValue('cents', cents === undefined ? '' : plainAmount(cents, currency), { shouldDirty: true });
  }
  const field = { placeholder: '0', autoComplete: 'off', onChangeText: add };
  return (
    <Disclosure label="Tally by notes" open={open} onChange={setOpen}>
      <Grid min={70} most={4} gap="sm">
        {notesOf(currency).map((value, index) => (
          <TextField
            key={value}
            name={`notes.${index}`}
            label={`${value} ×`}
            inputMode="numeric"
            {...field}
          />
        ))}
        <TextField name="rest" label="The rest" inputMode="decimal" {...field} />
      </Grid>
    </Disclosure>
  );
}

export function CountForm({ ledger, onSaved, onClose }) {
  const { account } = ledger;
  const { currency } = account;
  const today = useToday();
  const { saveCount } = useCashActions();
  const others = useHolderOptions(account.vesselId).filter(({ value }) => value !== account.holderId);
  return (
    <FormSheet
      overline={account.name}
      title="Count the cash"
      submitLabel="Save count"
      done="Count saved"
      schema={countForm({ locale: deviceLocale(), currency, today })}
      defaultValues={{
        cents: '',
        date: today,
        note: '',
        toUserId: '',
        notes: notesOf(currency).map(() => ''),
        rest: '',
      }}
      onSubmit={(values) => saveCount(account, values).then(onSaved)}
      onClose={onClose}
    >
      <TextField
        name="cents"
        label={`Counted in ${currency}`}
        inputMode="decimal"
        autoComplete="off"
        autoFocus
      />
      <Outcome ledger={ledger} />
      <Tally currency={currency} />
      <Row align="flex-start">
        <DateField name="date" label="Date" max={today} grow />
        <TextField name="note" label="Note" grow />
      </Row>
      {others.length > 0 && (
        <SelectField
          name="toUserId"
          label="Hand over to"
          hint="They become the holder once they confirm this count."
          options={[{ value: '', label: 'Nobody' }, ...others]}
        />
      )}
    </FormSheet>
  );
}
