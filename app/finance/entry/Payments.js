import { useState } from 'react';
import { formatDate } from '@/domain/dates';
import { paymentDoubts } from '@/domain/finance/doubts';
import { entryTitle } from '@/domain/finance/entries';
import { paymentForm } from '@/domain/finance/forms';
import { overpaidAmount, owedAmount, paidAmount, paymentsOf } from '@/domain/finance/payments';
import { formatMoney } from '@/domain/money';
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
import { useFinanceActions } from '@/src/hooks/finance';
import { useNameOf, useUser } from '@/src/hooks/records';
import { PaymentFields } from './PaymentFields';

const SAVED = 'Payment saved';

function balanceOf(entry) {
  const money = (cents) => formatMoney(cents, entry.currency);
  if (overpaidAmount(entry))
    return `${money(paidAmount(entry))} paid · ${money(overpaidAmount(entry))} too much`;
  return `${money(paidAmount(entry))} paid · ${owedAmount(entry) ? money(owedAmount(entry)) : 'nothing'} to pay`;
}

function PaymentForm({ entry, today, onClose }) {
  const { pay } = useFinanceActions();
  return (
    <FormSheet
      overline={entryTitle(entry, useNameOf())}
      title="Add payment"
      submitLabel="Save payment"
      schema={paymentForm({ locale: deviceLocale(), currency: entry.currency })}
      defaultValues={{ cents: '', date: today, reference: '' }}
      done={SAVED}
      doubtsOf={(payment) => paymentDoubts(payment, entry, today)}
      onSubmit={(payment) => pay([{ entry, ...payment }])}
      onClose={onClose}
    >
      <TextField
        name="cents"
        label={`Amount in ${entry.currency}`}
        hint={`Still to pay: ${formatMoney(owedAmount(entry), entry.currency)}`}
        inputMode="decimal"
        autoFocus
      />
      <PaymentFields />
    </FormSheet>
  );
}

export function Payments({ entry }) {
  const today = useToday();
  const mayPay = runsVessel(useUser(), entry.vesselId) && !entry.deletedAt;
  const { pay, voidPayment } = useFinanceActions();
  const [adding, setAdding] = useState(false);
  const owed = owedAmount(entry);
  const money = (cents) => formatMoney(cents, entry.currency);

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
            subtitle={[
              formatDate(payment.date),
              payment.byName,
              payment.reference && `Ref. ${payment.reference}`,
            ]
              .filter(Boolean)
              .join(' · ')}
            lines={4}
            status={payment.voidedBy && <Tag label="Voided" />}
            trailing={
              mayPay &&
              !payment.voidedBy && (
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
          <Button grow label="Add payment" onPress={() => setAdding(true)} />
          <Button
            grow
            kind="primary"
            label={entry.ownPocket ? 'Reimburse' : 'Pay the rest'}
            onPress={() => pay([{ entry, cents: owed, date: today }]).then(() => showToast(SAVED))}
          />
        </Row>
      )}
      {adding && <PaymentForm entry={entry} today={today} onClose={() => setAdding(false)} />}
    </Panel>
  );
}
