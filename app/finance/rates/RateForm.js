import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { closeFixing } from '@/domain/closing/fixedRates';
import { CURRENCIES } from '@/domain/currencies';
import { formatMonth } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { rateDoubts } from '@/domain/finance/doubts';
import { ratesForm, typedRate } from '@/domain/finance/forms';
import { describeRate, formatRate, inverseOf, rateExample, suggestRate } from '@/domain/finance/rates';
import {
  Button,
  Column,
  confirm,
  FormSheet,
  Notice,
  Panel,
  Row,
  showToast,
  Text,
  TextField,
} from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useEntryGroups, useFinanceActions, useRates } from '@/src/hooks/finance';
import { useRecords } from '@/src/hooks/records';
import { OutdatedDevices } from '../OutdatedDevices';

const bothWays = (toBase) => ({
  toBase: toBase ? formatRate(toBase) : '',
  // It may be typed with grouping, so it has to have the device's own decimal mark.
  fromBase: toBase ? formatRate(inverseOf(toBase), deviceLocale()) : '',
});

const sourceOf = ({ month }) => (month ? `${formatMonth(month, 'MMMM')}’s` : 'the bank’s');

/** One rate, in two fields: typing in either fills the other. */
function RateFields({ name, month, currency, suggestion, autoFocus }) {
  const { base } = useRates();
  const { setValue } = useFormContext();
  const isFinal = Boolean(closeFixing({ month, currency }, useRecords('closes')));
  const toBase = typedRate(useWatch({ name }), deviceLocale());
  function fill(values) {
    for (const [field, value] of Object.entries(values))
      setValue(`${name}.${field}`, value, { shouldDirty: true });
  }
  const follow = (field, isInverse) => (text) => {
    const { [field]: typed, ...other } = bothWays(
      typedRate({ currency, isInverse, [field]: text }, deviceLocale()),
    );
    fill({ ...other, isInverse });
  };
  const figures = { inputMode: 'decimal', autoComplete: 'off', selectTextOnFocus: true, grow: true };
  return (
    <Column gap="sm">
      <Row align="flex-start">
        <TextField
          name={`${name}.toBase`}
          label={`${base} for 1 ${currency}`}
          autoFocus={autoFocus}
          onChangeText={follow('toBase', false)}
          {...figures}
        />
        <TextField
          name={`${name}.fromBase`}
          label={`${currency} for 1 ${base}`}
          onChangeText={follow('fromBase', true)}
          {...figures}
        />
      </Row>
      <Text variant="small" tone="muted">
        {toBase
          ? `${rateExample(currency, toBase, base)}.`
          : `Type ${formatMonth(month, 'MMMM')}’s rate either way round.`}
        {suggestion &&
          toBase === suggestion.toBase &&
          ` The rate is ${sourceOf(suggestion)}${suggestion.charges ? `, from ${countOf(suggestion.charges, 'charge')}` : ''}.`}
      </Text>
      {isFinal && <Notice>A vessel has closed this month, so the rate is fixed once you save it.</Notice>}
      {suggestion && toBase !== suggestion.toBase && (
        <Button
          label={`Use ${sourceOf(suggestion)}: ${describeRate(currency, suggestion.toBase, base)}`}
          onPress={() => fill({ ...bothWays(suggestion.toBase), isInverse: false })}
        />
      )}
    </Column>
  );
}

function RemoveButton({ rate: { month, currency }, onDone }) {
  const { base } = useRates();
  const { removeRate } = useFinanceActions();
  async function remove() {
    const message = `${formatMonth(month)}’s entries in ${currency} will be left out of converted totals, unless they say what was charged.`;
    if (!(await confirm({ title: 'Remove this rate?', message, confirmLabel: 'Remove', danger: true })))
      return;
    await removeRate({ month, currency, baseCurrency: base });
    showToast('Rate removed');
    onDone();
  }
  return <Button kind="quiet" label="Remove rate" onPress={remove} />;
}

/** Sets the rate of each `{ month, currency }` that is `wanted`. Several start from their suggestions. */
export function RateForm({ wanted, onClose }) {
  const book = useRates();
  const groups = useEntryGroups();
  const { setRates } = useFinanceActions();
  const [asked] = useState(() =>
    wanted.map(({ month, currency }) => ({
      month,
      currency,
      current: book.rateFor(month, currency),
      suggestion: suggestRate({ month, currency }, groups, book),
    })),
  );
  const only = asked.length === 1 && asked[0];
  const typed = asked.map(({ month, currency, current, suggestion }) => ({
    month,
    currency,
    isInverse: false,
    ...bothWays(only ? current : suggestion?.toBase),
  }));
  const doubtsOf = ({ rates }) =>
    rates.flatMap((rate) => rateDoubts(rate, book.base, suggestRate(rate, groups, book)));
  return (
    <FormSheet
      overline={only ? formatMonth(only.month) : 'Leave empty any that you do not know'}
      title={only ? `${only.currency} rate` : 'Missing rates'}
      submitLabel={only ? 'Save rate' : 'Save rates'}
      schema={ratesForm(deviceLocale())}
      defaultValues={{ rates: typed }}
      done={only ? 'Rate saved' : 'Rates saved'}
      footer={only.current && <RemoveButton rate={only} onDone={onClose} />}
      doubtsOf={doubtsOf}
      onSubmit={({ rates }) => setRates(rates.map((rate) => ({ ...rate, baseCurrency: book.base })))}
      onClose={onClose}
    >
      {only && <OutdatedDevices currency={only.currency} />}
      {only ? (
        <RateFields name="rates.0" autoFocus {...only} />
      ) : (
        asked.map((rate, index) => (
          <Panel key={index} title={`${CURRENCIES[rate.currency].name} · ${formatMonth(rate.month)}`}>
            <RateFields name={`rates.${index}`} {...rate} />
          </Panel>
        ))
      )}
    </FormSheet>
  );
}
