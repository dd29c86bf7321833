import { formatMonth } from '@/domain/dates';
import { rateDoubts } from '@/domain/finance/doubts';
import { rateForm } from '@/domain/finance/forms';
import { describeRate, formatRate, rateExample } from '@/domain/finance/rates';
import { Button, FormSheet, Text, TextField, useField } from '@/src/components';
import { useFinanceActions, useRates } from '@/src/hooks/finance';
import { space } from '@/src/theme';

function RateFields({ month, currency }) {
  const { base, latestBefore } = useRates();
  const { value, onChange } = useField('toBase');
  const { data } = rateForm.safeParse({ toBase: value });
  const earlier = latestBefore(month, currency);
  return (
    <>
      <TextField
        name="toBase"
        label={`${base} for 1 ${currency}`}
        hint={data && rateExample(currency, data.toBase, base)}
        inputMode="decimal"
        autoFocus
        before={<Text tone="secondary">1 {currency} =</Text>}
        after={
          <Text tone="secondary" style={{ paddingRight: space.md }}>
            {base}
          </Text>
        }
      />
      {earlier && (
        <Button
          label={`Use ${formatMonth(earlier.month, 'MMMM')}’s: ${describeRate(currency, earlier.toBase, base)}`}
          onPress={() => void onChange(formatRate(earlier.toBase))}
        />
      )}
    </>
  );
}

export function RateForm({ month, currency, onClose }) {
  const rates = useRates();
  const { setRate } = useFinanceActions();
  const current = rates.rateFor(month, currency);
  return (
    <FormSheet
      overline={formatMonth(month)}
      title={`${currency} rate`}
      submitLabel="Save rate"
      schema={rateForm}
      defaultValues={{ toBase: current ? formatRate(current) : '' }}
      done="Rate saved"
      doubtsOf={({ toBase }) => rateDoubts({ month, currency, toBase }, rates)}
      onSubmit={({ toBase }) => setRate({ month, currency, baseCurrency: rates.base, toBase })}
      onClose={onClose}
    >
      <RateFields month={month} currency={currency} />
    </FormSheet>
  );
}
