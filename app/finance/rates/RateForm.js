import { formatMonth } from '@/domain/dates';
import { rateForm } from '@/domain/finance/forms';
import { describeRate, formatRate } from '@/domain/finance/rates';
import { convertCents, formatMoney } from '@/domain/money';
import { Button, FormSheet, Text, TextField, useField } from '@/src/components';
import { useFinanceActions, useRates } from '@/src/hooks/finance';
import { space } from '@/src/theme';

const EXAMPLE_CENTS = 100_000;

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
        hint={
          data &&
          `${formatMoney(EXAMPLE_CENTS, currency)} counts as ${formatMoney(convertCents(EXAMPLE_CENTS, data.toBase), base)}`
        }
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
  const { base, rateFor } = useRates();
  const { setRate } = useFinanceActions();
  const current = rateFor(month, currency);
  return (
    <FormSheet
      overline={formatMonth(month)}
      title={`${currency} rate`}
      submitLabel="Save rate"
      schema={rateForm}
      defaultValues={{ toBase: current ? formatRate(current) : '' }}
      onSubmit={({ toBase }) => setRate({ month, currency, baseCurrency: base, toBase })}
      onClose={onClose}
    >
      <RateFields month={month} currency={currency} />
    </FormSheet>
  );
}
