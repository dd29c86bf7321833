import { endsOf, feeIdOf, TRANSFER_KINDS } from '@/domain/cash/transfers';
import { formatDate, formatMonth } from '@/domain/dates';
import { transferLock } from '@/domain/finance/locks';
import { describeCharge } from '@/domain/finance/rates';
import { formatMoney } from '@/domain/money';
import { runsVessel } from '@/domain/roles';
import { Button, Detail, Facts, MissingDetail, RecordNotices, Row, SyncMark, Text } from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useRecord, useUser } from '@/src/hooks/records';
import { DeleteButton } from './DeleteButton';
import { TransferForm } from './TransferForm';

const money = ({ cents, currency }) => formatMoney(cents, currency);

export function TransferDetail({ id }) {
  const transfer = useRecord('transfers', id);
  const fee = useRecord('expenses', feeIdOf(id));
  const user = useUser();
  const nameOf = useNameOf();
  const [{ edit }, setParams] = useParams();
  const close = () => setParams({ transfer: undefined, edit: undefined });
  if (!transfer || transfer.deletedAt)
    return <MissingDetail table="transfers" title="Transfer" onClose={close} />;

  const { sent, received, closedIn } = transfer;
  const [from, to] = endsOf(transfer, nameOf);
  const isExchanged = sent.currency !== received.currency;
  const hasFee = fee && !fee.deletedAt;
  const mayDelete = runsVessel(user, transfer.vesselId) && !closedIn;
  const mayEdit = mayDelete && transfer.createdBy === user.id;
  const buttons = mayDelete && (
    <Row style={{ justifyContent: 'flex-end' }}>
      {mayEdit && <Button grow label="Edit" onPress={() => setParams({ edit: '1' })} />}
      {!transferLock(transfer) && (
        <DeleteButton
          table="transfers"
          record={transfer}
          noun="transfer"
          message={`It leaves the balances at both its ends.${hasFee ? ' Its fee is an entry, and stays until you delete that.' : ''}`}
          onDone={close}
        />
      )}
    </Row>
  );
  return (
    <Detail overline="Transfer" title={TRANSFER_KINDS[transfer.kind].label} footer={buttons} onClose={close}>
      <RecordNotices table="transfers" id={id} />
      <Row between wrap>
        <Text variant="figureLarge">{money(sent)}</Text>
        <SyncMark sync={transfer.sync} />
      </Row>
      <Facts
        items={[
          ['From', from],
          ['To', to],
          ['Received', isExchanged && money(received)],
          ['Rate', isExchanged && describeCharge(sent, received)],
          ['Fee', hasFee && money(fee)],
          ['Date', formatDate(transfer.date, 'ddd D MMM YYYY')],
          ['Note', transfer.note],
          ['Entered by', nameOf('users', transfer.createdBy)],
          ['Statement', transferLock(transfer) && 'Matched, so its amounts are fixed'],
          ['Closed with', closedIn && formatMonth(closedIn)],
        ]}
      />
      {edit && mayEdit && <TransferForm transfer={transfer} onClose={() => setParams({ edit: undefined })} />}
    </Detail>
  );
}
