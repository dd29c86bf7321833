import { useWatch } from 'react-hook-form';
import { currenciesOf, mayHaveFee, TRANSFER_KINDS, transferForm } from '@/domain/cash/transfers';
import { isRunning } from '@/domain/charters/account';
import { chargeDoubts, entryDoubts } from '@/domain/finance/doubts';
import { describeCharge } from '@/domain/finance/rates';
import { plainAmount } from '@/domain/money';
import { WAGES_CATEGORY } from '@/domain/tables/finance';
import { ChoiceField, DateField, FormSheet, Notice, Row, SelectField, TextField } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useAccountsById, useCashActions } from '@/src/hooks/cash';
import { useCharters } from '@/src/hooks/charters';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { useCategoryOptions } from '../categories';
import { useTypedCents } from '../entry/useTypedCents';
import { ClosedMonthNotice } from '../entry/warnings';
import { accountOption, TimingFields, usePayingAccounts } from './fields';

const FIGURES = { inputMode: 'decimal', autoComplete: 'off', grow: true };
const BLANKS = {
  fromAccountId: '',
  toAccountId: '',
  sent: '',
  received: '',
  feeCents: '',
  feeCategoryId: '',
  note: '',
  movedAt: '',
};

function EndField({ side, kind, vesselId, charterId }) {
  const label = side === 'from' ? 'From' : 'To';
  const suits = TRANSFER_KINDS[kind][side];
  const accounts = usePayingAccounts(vesselId);
  const charters = useCharters(vesselId).filter((charter) => isRunning(charter) || charter.id === charterId);
  if (!suits) {
    const guests = charters.map(({ id, guest }) => ({ value: id, label: guest, icon: 'sunny-outline' }));
    return (
      <ChoiceField
        name="charterId"
        label={label}
        options={[{ value: '', label: 'The owner' }, ...guests]}
        most={6}
      />
    );
  }
  if (!accounts.some(suits))
    return <Notice>This vessel has no account for that yet. Add one under Cash and cards.</Notice>;
  return (
    <ChoiceField
      name={`${side}AccountId`}
      label={label}
      options={accounts.filter(suits).map(accountOption)}
      most={6}
    />
  );
}

function Amounts({ hasFee }) {
  const [fromAccountId, toAccountId] = useWatch({ name: ['fromAccountId', 'toAccountId'] });
  const [sentIn, receivedIn] = currenciesOf({ fromAccountId, toAccountId }, useAccountsById());
  const sent = { cents: useTypedCents('sent', sentIn), currency: sentIn };
  const received = { cents: useTypedCents('received', receivedIn), currency: receivedIn };
  const isFeeTyped = useWatch({ compute: ({ feeCents }) => Boolean(feeCents.trim()) });
  const categories = useCategoryOptions().filter(({ value }) => value !== WAGES_CATEGORY);
  return (
    <>
      <Row align="flex-start">
        <TextField name="sent" label={sentIn ? `Amount in ${sentIn}` : 'Amount'} {...FIGURES} />
        {sentIn !== receivedIn && (
          <TextField
            name="received"
            label={`Received in ${receivedIn}`}
            hint={sent.cents && received.cents && describeCharge(sent, received)}
            {...FIGURES}
          />
        )}
      </Row>
      <Row align="flex-start">
        <DateField name="date" label="Date" grow />
        <TextField name="note" label="Note" grow />
      </Row>
      <TimingFields accountIds={[fromAccountId, toAccountId]} />
      {hasFee && (
        <Row align="flex-start">
          <TextField
            name="feeCents"
            label="Fee on top"
            placeholder="None"
            hint="A fee counts as spending."
            {...FIGURES}
          />
          {isFeeTyped && <SelectField name="feeCategoryId" label="Its category" options={categories} grow />}
        </Row>
      )}
    </>
  );
}

function valuesFrom({ accountId, cents, currency, date, description }) {
  const amount = plainAmount(Math.abs(cents), currency);
  const end = cents < 0 ? { fromAccountId: accountId } : { toAccountId: accountId, received: amount };
  return { ...end, sent: amount, date, note: description };
}

/** Edits `transfer`, whose ends are fixed, or makes one of a `kind`, perhaps from a statement's `line`. */
export function TransferForm({
  transfer,
  kind = transfer.kind,
  vesselId = transfer.vesselId,
  account,
  line,
  charterId = '',
  onClose,
}) {
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const { saveTransfer } = useCashActions();
  const { label, ...ends } = TRANSFER_KINDS[kind];
  const sides =
    ['withdrawal', 'topUp'].includes(kind) || (kind === 'advance' && account?.holderId)
      ? ['to', 'from']
      : ['from', 'to'];
  const side = account && sides.find((each) => ends[each]?.(account));
  const typed = ({ cents, currency }) => plainAmount(cents, currency);
  const start = transfer
    ? { ...transfer, sent: typed(transfer.sent), received: typed(transfer.received) }
    : (line && valuesFrom(line)) || (side && { [`${side}AccountId`]: account.id });

  const doubtsOf = ({ sent, received, date }) => [
    ...entryDoubts({ date }, { today, known: transfer }),
    ...(sent.currency === received.currency ? [] : chargeDoubts({ ...sent, charged: received, date }, rates)),
  ];
  return (
    <FormSheet
      overline={nameOf('vessels', vesselId)}
      title={label}
      submitLabel={`Save ${label.toLowerCase()}`}
      done={`${label} saved`}
      schema={transferForm({ kind, accounts: useAccountsById(), locale: deviceLocale() })}
      defaultValues={{ ...BLANKS, charterId, date: today, ...start }}
      doubtsOf={doubtsOf}
      onSubmit={(values) => saveTransfer({ ...values, vesselId, line }, transfer)}
      onClose={onClose}
    >
      {!transfer &&
        ['from', 'to'].map((end) => (
          <EndField key={end} side={end} kind={kind} vesselId={vesselId} charterId={charterId} />
        ))}
      <Amounts hasFee={!transfer && mayHaveFee(kind)} />
      {!transfer && <ClosedMonthNotice vesselId={vesselId} />}
    </FormSheet>
  );
}
