import { useState } from 'react';
import { formatDate } from '@/domain/dates';
import { chargeDoubts, paymentDoubts } from '@/domain/finance/doubts';
import { entryTitle } from '@/domain/finance/entries';
import { paymentForm } from '@/domain/finance/forms';
import { overpaidAmount, owedAmount, paidAmount, paymentsOf } from '@/domain/finance/payments';
import { describeCharge, describeGap } from '@/domain/finance/rates';
import { describeDifference } from '@/domain/finance/totals';
import { exchangeDifferences } from '@/domain/finance/value';
import { formatMoney, plainAmount } from '@/domain/money';
import { countedCopy } from '@/domain/records';
import { runsVessel } from '@/domain/roles';
import {
  Button,
  Column,
  FormSheet,
  ListRow,
  Panel,
  ProgressBar,
  Row,
  Tag,
  Text,
  TextField,
  confirm,
  showToast,
} from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useToday } from '@/src/hooks/clock';
import { useFinanceActions, useRates } from '@/src/hooks/finance';
import { useNameOf, useUser } from '@/src/hooks/records';
import { PaymentAccountField, usePayingAccounts, usePaymentStart } from '../cash/fields';
import { PaymentCharge } from './ChargedField';
import { PaymentFields } from './PaymentFields';
import { useTypedCents } from './useTypedCents';

const SAVED = 'Payment saved';

function balanceOf(entry) {
  const money = (cents) => formatMoney(cents, entry.currency);
  if (overpaidAmount(entry))
    return `${money(paidAmount(entry))} paid · ${money(overpaidAmount(entry))} too much`;
  return `${money(paidAmount(entry))} paid · ${owedAmount(entry) ? money(owedAmount(entry)) : 'nothing'} to pay`;
}

const TypedCharge = ({ currency }) => (
  <PaymentCharge cents={useTypedCents('cents', currency)} currency={currency} />
);

function aboutPayment(payment, entry, rates, nameOf) {
  const { id, cents, date, byName, reference, charged, accountId } = payment;
  const difference = exchangeDifferences(entry, rates).find((each) => each.id === id);
  return [
    [
      formatDate(date),
      byName,
      accountId && `from ${nameOf('moneyAccounts', accountId)}`,
      reference && `Ref. ${reference}`,
    ]
      .filter(Boolean)
      .join(' · '),
    charged &&
      `Charged ${formatMoney(charged.cents, charged.currency)} at ${describeCharge({ ...entry, cents }, charged)}`,
    difference?.cents && `${describeDifference(difference.cents, rates.base)} on exchange`,
    difference?.gap && describeGap(difference.gap),
  ]
    .filter(Boolean)
    .join('\n');
}

function PaymentForm({ entry, typed, today, onClose }) {
  const rates = useRates();
  const { currency, vesselId, kind } = entry;
  const { blank, remember } = usePaymentStart(vesselId, kind === 'wage');
  const { pay } = useFinanceActions();
  return (
    <FormSheet
      overline={entryTitle(entry, useNameOf())}
      title="Add payment"
      submitLabel="Save payment"
      schema={paymentForm({ locale: deviceLocale(), currency, base: rates.base })}
      defaultValues={{ ...blank, cents: typed }}
      done={SAVED}
      doubtsOf={(payment) => [
        ...paymentDoubts(payment, entry, today),
        ...chargeDoubts({ ...payment, currency }, rates),
      ]}
      onSubmit={(payment) => pay([{ entry, ...payment }]).then(() => remember(payment))}
      onClose={onClose}
    >
      <TextField
        name="cents"
        label={`Amount in ${entry.currency}`}
        hint={`Still to pay: ${formatMoney(owedAmount(entry), entry.currency)}`}
        inputMode="decimal"
        autoFocus
      />
      <PaymentFields vesselId={vesselId} />
      <PaymentAccountField vesselId={vesselId} paysWages={kind === 'wage'} />
      <TypedCharge currency={currency} />
    </FormSheet>
  );
}

export function Payments({ entry }) {
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const mayPay = runsVessel(useUser(), entry.vesselId) && Boolean(countedCopy(entry));
  const { pay, voidPayment } = useFinanceActions();
  const [typed, setTyped] = useState();
  const hasAccounts = usePayingAccounts(entry.vesselId, entry.kind === 'wage').length > 0;
  const owed = owedAmount(entry);
  const money = (cents) => formatMoney(cents, entry.currency);

  // Where there are accounts, it has to ask which one pays.
  const payTheRest = () =>
    hasAccounts
      ? setTyped(plainAmount(owed, entry.currency))
      : pay([{ entry, cents: owed, date: today }]).then(() => showToast(SAVED));

  async function strike({ id, cents }) {
    const message = `The ${money(cents)} stays in the list but no longer counts. This cannot be undone.`;
    if (await confirm({ title: 'Void this payment?', message, confirmLabel: 'Void payment', danger: true }))
      await voidPayment(entry, id);
  }

  return (
    <Panel title={entry.ownPocket ? 'Reimbursement' : 'Payments'}>
      <ProgressBar
        label="Share paid"
        value={paidAmount(entry) / entry.cents}
        tone={overpaidAmount(entry) ? 'danger' : 'good'}
      />
      <Text tone="secondary">{balanceOf(entry)}</Text>
      <Column gap="none">
        {paymentsOf(entry).map((payment) => (
          <ListRow
            key={payment.id}
            title={
              <Text variant="figure" tone={payment.voidedBy ? 'muted' : 'text'}>
                {money(payment.cents)}
              </Text>
            }
            subtitle={aboutPayment(payment, entry, rates, nameOf)}
            lines={8}
            status={payment.voidedBy && <Tag label="Voided" />}
            trailing={
              mayPay &&
              !payment.voidedBy &&
              !payment.closedIn && (
                <Button
                  kind="quiet"
                  label="Void"
                  aria-label={`Void ${money(payment.cents)}`}
                  onPress={() => strike(payment)}
                />
              )
            }
          />
        ))}
      </Column>
      {mayPay && owed > 0 && (
        <Row wrap>
          <Button grow label="Add payment" onPress={() => setTyped('')} />
          <Button
            grow
            kind="primary"
            label={entry.ownPocket ? 'Reimburse' : 'Pay the rest'}
            onPress={payTheRest}
          />
        </Row>
      )}
      {typed !== undefined && (
        <PaymentForm entry={entry} typed={typed} today={today} onClose={() => setTyped(undefined)} />
      )}
    </Panel>
  );
}
