import { useState } from 'react';
import { countOf } from '@/domain/describe';
import { byCreditor } from '@/domain/finance/debts';
import { chargeDoubts, paymentDateDoubts } from '@/domain/finance/doubts';
import { paymentDetailsForm } from '@/domain/finance/forms';
import { paymentsInFull } from '@/domain/finance/payments';
import { currenciesIn, describeTally, owedTally } from '@/domain/finance/totals';
import { Button, FormSheet, Notice, Panel, Row, Text } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useAccounts } from '@/src/hooks/cash';
import { useToday } from '@/src/hooks/clock';
import { useFinanceActions, useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { PaymentAccountField, usePaymentStart } from '../cash/fields';
import { PaymentCharge } from '../entry/ChargedField';
import { PaymentFields } from '../entry/PaymentFields';
import { entriesIn } from '../figures';

const Line = ({ name, tally, variant }) => (
  <Row align="flex-start">
    <Text variant={variant} lines={1} grow>
      {name}
    </Text>
    <Text variant="figure" align="right">
      {describeTally(tally, '\n')}
    </Text>
  </Row>
);

function PayForm({ entries, onDone, onClose }) {
  const today = useToday();
  const rates = useRates();
  const { pay } = useFinanceActions();
  const creditors = byCreditor(entries, { rates, today, nameOf: useNameOf() });
  const total = owedTally(entries, rates);
  const [currency, ...others] = currenciesIn(total);
  const amount = { cents: total.cents[currency], currency };
  const vesselIds = [...new Set(entries.map((entry) => entry.vesselId))];
  const vesselId = vesselIds.length === 1 ? vesselIds[0] : undefined;
  const hasAccounts = useAccounts().some((account) => vesselIds.includes(account.vesselId));
  const paysWages = entries.some(({ kind }) => kind === 'wage');
  const { blank, remember } = usePaymentStart(vesselId, paysWages);
  return (
    <FormSheet
      title={`Pay ${entriesIn(total)}`}
      submitLabel={entries.length === 1 ? 'Save payment' : 'Save payments'}
      disabled={entries.length === 0 && 'These have been paid meanwhile'}
      done={`${countOf(entries.length, 'payment')} saved`}
      schema={paymentDetailsForm({ locale: deviceLocale(), currency, base: rates.base })}
      defaultValues={blank}
      doubtsOf={(details) => [
        ...paymentDateDoubts(details.date, entries, today),
        ...chargeDoubts({ ...amount, ...details }, rates),
      ]}
      onSubmit={(details) =>
        pay(paymentsInFull(entries, details))
          .then(() => remember(details))
          .then(onDone)
      }
      onClose={onClose}
    >
      <PaymentFields vesselId={vesselId} />
      <PaymentAccountField vesselId={vesselId} paysWages={paysWages} />
      {!vesselId && hasAccounts && (
        <Notice>These will come out of no account. To name one, pay each vessel’s entries apart.</Notice>
      )}
      {currency && others.length === 0 && <PaymentCharge {...amount} />}
      <Panel title="To be recorded as paid in full">
        {creditors.length > 1 && <Line name="In all" tally={total} variant="strong" />}
        {creditors.map(({ id, name, owed }) => (
          <Line key={id} name={name} tally={owed} />
        ))}
      </Panel>
    </FormSheet>
  );
}

/** Pays what is still owed on each of the entries, under one date and reference. */
export function PayButton({ entries, onDone, ...button }) {
  // What was in view at the press: a debt that arrives while the form is open must not be paid unseen.
  const [ids, setIds] = useState();
  return (
    <>
      <Button
        kind="primary"
        label="Pay"
        icon="cash-outline"
        onPress={() => setIds(new Set(entries.map(({ id }) => id)))}
        {...button}
      />
      {ids && (
        <PayForm
          entries={entries.filter(({ id }) => ids.has(id))}
          onDone={onDone}
          onClose={() => setIds(undefined)}
        />
      )}
    </>
  );
}
