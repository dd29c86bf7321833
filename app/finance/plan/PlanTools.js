import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { formatMonth } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { budgetRowForm } from '@/domain/finance/forms';
import { monthsOfYear } from '@/domain/finance/periods';
import { describeGaps } from '@/domain/finance/rates';
import { spendingOf } from '@/domain/finance/totals';
import { filledRow, repeatedIn, spendingAsBudgets } from '@/domain/finance/yearPlan';
import { refuseIf } from '@/domain/refusal';
import { Chip, ChoiceField, FormSheet, Notice, Row, SelectField, TextField, inform } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useBudgets, useEntryMonths, useRates } from '@/src/hooks/finance';

const WAYS = [
  { value: false, label: 'For each month' },
  { value: true, label: 'Spread over the months' },
];

export function RowForm({ category, months, onFill, onClose }) {
  const { base } = useRates();
  const options = months.map((month) => ({ value: month, label: formatMonth(month, 'MMMM') }));
  const fill = ({ first, last, ...amount }) =>
    onFill(
      filledRow(
        category.id,
        months.filter((month) => month >= first && month <= last),
        amount,
      ),
    );
  return (
    <FormSheet
      overline={months[0].slice(0, 4)}
      title={category.name}
      submitLabel="Fill row"
      schema={budgetRowForm({ locale: deviceLocale(), currency: base })}
      defaultValues={{ cents: '', spread: false, first: months[0], last: months.at(-1) }}
      onSubmit={fill}
      onClose={onClose}
    >
      <TextField name="cents" label={`Amount in ${base}`} inputMode="decimal" autoFocus />
      <ChoiceField name="spread" label="It is" options={WAYS} />
      <Row align="flex-start">
        <SelectField name="first" label="From" options={options} grow />
        <SelectField name="last" label="To" options={options} grow />
      </Row>
    </FormSheet>
  );
}

export function LastYearChips({ vessel, year, onFill }) {
  const rates = useRates();
  const months = monthsOfYear(year - 1);
  const budgets = useBudgets(months, vessel.id);
  const { groups, missing } = useEntryMonths(months, vessel.id);

  function copy(some, whyNot) {
    const message = whyNot || (some.length === 0 && `${vessel.name} has none in ${year - 1}.`);
    if (message) inform({ title: 'Nothing was copied', message });
    else onFill(repeatedIn(year, some));
  }
  function copySpending() {
    const { gaps } = spendingOf(groups, rates).total;
    copy(
      spendingAsBudgets(groups, rates),
      (missing.length > 0 && `This device does not have all of ${year - 1} yet.`) ||
        (gaps.length > 0 && `${describeGaps(gaps)}, so the spending is not complete. Set that under Rates.`),
    );
  }
  return (
    <>
      <Chip label={`Copy ${year - 1}’s budget`} icon="copy-outline" onPress={() => copy(budgets)} />
      <Chip label={`Copy ${year - 1}’s spending`} icon="copy-outline" onPress={copySpending} />
    </>
  );
}

function WhatWasRead({ read }) {
  const { cells, leftOut } = read(useWatch({ name: 'text' }));
  const count = Object.values(cells).filter(Boolean).length;
  return (
    <>
      {count > 0 && <Notice tone="good">{countOf(count, 'monthly budget')} found.</Notice>}
      {leftOut.length > 0 && <Notice>{['Left out:', ...leftOut].join('\n')}</Notice>}
    </>
  );
}

export function PasteChip({ read, onFill }) {
  const [open, setOpen] = useState(false);
  function fill({ text }) {
    const { cells } = read(text);
    refuseIf(Object.keys(cells).length === 0 && 'No row has a category and its months.');
    onFill(cells);
  }
  return (
    <>
      <Chip label="Paste from a spreadsheet" icon="clipboard-outline" onPress={() => setOpen(true)} />
      {open && (
        <FormSheet
          title="Paste from a spreadsheet"
          submitLabel="Fill the plan"
          defaultValues={{ text: '' }}
          onSubmit={fill}
          onClose={() => setOpen(false)}
        >
          <TextField
            name="text"
            label="Copied cells"
            hint="Each row has a category’s name or code, then twelve months. With the months’ headings, it can have fewer."
            multiline
            autoFocus
          />
          <WhatWasRead read={read} />
        </FormSheet>
      )}
    </>
  );
}
