import { addMonths, formatMonth, monthsEnding } from '@/domain/dates';
import { budgetDoubts } from '@/domain/finance/doubts';
import { budgetForm } from '@/domain/finance/forms';
import { plainAmount } from '@/domain/money';
import { Button, ChoiceField, FormSheet, TextField, showToast } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useBudgets, useFinanceActions, useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';

export function BudgetForm({ vessel, month, categoryId, onClose }) {
  const { base } = useRates();
  const nameOf = useNameOf();
  const { setBudgets } = useFinanceActions();
  const twelve = monthsEnding(addMonths(month, 11), 12);
  const present = useBudgets(twelve, vessel.id).filter((budget) => budget.categoryId === categoryId);
  const cents = present.find((budget) => budget.month === month)?.cents;
  const set = (values) =>
    setBudgets(
      twelve.slice(0, values.months).map((each) => ({
        vesselId: vessel.id,
        month: each,
        categoryId,
        baseCurrency: base,
        cents: values.cents,
      })),
    );
  const replacedBy = (values) =>
    present.filter(
      (budget) => twelve.slice(1, values.months).includes(budget.month) && budget.cents !== values.cents,
    );
  async function remove() {
    await set({ cents: 0, months: 1 });
    showToast('Budget removed');
    onClose();
  }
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
          <Button kind="quiet" label={`Remove ${formatMonth(month, 'MMMM')}’s budget`} onPress={remove} />
        )
      }
      doubtsOf={(values) => budgetDoubts(replacedBy(values))}
      onSubmit={set}
      onClose={onClose}
    >
      <TextField name="cents" label={`Monthly budget in ${base}`} inputMode="decimal" autoFocus />
      <ChoiceField name="months" label="Applies to" options={reaches.filter(Boolean)} />
    </FormSheet>
  );
}
