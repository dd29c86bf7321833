import { formatMonth } from '@/domain/dates';
import { budgetForm } from '@/domain/finance/forms';
import { plainAmount } from '@/domain/money';
import { Button, ChoiceField, FormSheet, TextField } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useFinanceActions, useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';

export function BudgetForm({ vessel, month, categoryId, cents, onClose }) {
  const { base } = useRates();
  const nameOf = useNameOf();
  const { setBudgets, removeBudget } = useFinanceActions();
  const budget = { vesselId: vessel.id, month, categoryId, baseCurrency: base };
  const toYearsEnd = 13 - Number(month.slice(5));
  const reaches = [
    { value: 1, label: `${formatMonth(month, 'MMMM')} only` },
    toYearsEnd > 1 && toYearsEnd < 12 && { value: toYearsEnd, label: 'To December' },
    { value: 12, label: '12 months' },
  ];
  return (
    <FormSheet
      overline={`${vessel.name} · ${formatMonth(month)}`}
      title={`${nameOf('categories', categoryId)} budget`}
      submitLabel="Save budget"
      done="Budget saved"
      schema={budgetForm({ locale: deviceLocale(), currency: base })}
      defaultValues={{ cents: cents ? plainAmount(cents) : '', months: 1 }}
      footer={
        cents && (
          <Button
            kind="quiet"
            label={`Remove ${formatMonth(month, 'MMMM')}’s budget`}
            onPress={() => removeBudget(budget).then(onClose)}
          />
        )
      }
      onSubmit={(values) => setBudgets([{ ...budget, cents: values.cents }], values.months)}
      onClose={onClose}
    >
      <TextField name="cents" label={`Monthly budget in ${base}`} inputMode="decimal" autoFocus />
      <ChoiceField name="months" label="Applies to" options={reaches.filter(Boolean)} />
    </FormSheet>
  );
}
