import { z } from 'zod';
import { parseDecimal } from '@/domain/figures';
import { formatRate, keptRate } from '@/domain/finance/rates';
import { applyFields } from '@/domain/records';
import { FormSheet, Text, TextField } from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';

const typedRates = z.record(
  z.string(),
  z
    .string()
    .refine((text) => !text.trim() || parseDecimal(text), 'Enter the rate in figures, like 0.92')
    .transform((text) => (text.trim() ? keptRate(parseDecimal(text)) : null)),
);

/** The captain's own rates for one charter: those that are `missing`, and those given before. */
export function CharterRatesForm({ charter, missing, onClose }) {
  const { save } = useRecordActions();
  const { rates = {} } = charter;
  const currencies = [...new Set([...missing, ...Object.keys(rates)])];
  return (
    <FormSheet
      overline={charter.guest}
      title="Rates for this charter"
      submitLabel="Save rates"
      done="Rates saved"
      schema={typedRates}
      defaultValues={Object.fromEntries(
        currencies.map((code) => [code, rates[code] ? formatRate(rates[code]) : '']),
      )}
      onSubmit={(typed) => save('charters', { id: charter.id, rates: applyFields(rates, typed) })}
      onClose={onClose}
    >
      {currencies.map((code) => (
        <TextField
          key={code}
          name={code}
          label={`${charter.currency} for 1 ${code}`}
          inputMode="decimal"
          autoComplete="off"
        />
      ))}
      <Text variant="small">
        They apply to this charter’s statement only. Leave one empty to use the fleet’s rate.
      </Text>
    </FormSheet>
  );
}
