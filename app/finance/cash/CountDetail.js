import { checkCount, writeOffFor } from '@/domain/cash/balances';
import { formatDate, formatTime } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { countPage } from '@/domain/print/cashBook';
import { runsVessel } from '@/domain/roles';
import { Button, Detail, Facts, MissingDetail, RecordNotices, Row, SyncMark, Text } from '@/src/components';
import { printPage } from '@/src/device/print';
import { useCounts } from '@/src/hooks/cash';
import { useFinanceActions } from '@/src/hooks/finance';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useRecordsById, useUser } from '@/src/hooks/records';
import { openEntryForm } from '../entry/EntryFormHost';
import { CountTiles } from './CountForm';
import { DeleteButton } from './DeleteButton';
import { HandoverNotice } from './HandoverNotice';

export function CountDetail({ id, ledger }) {
  const count = useRecordsById('counts').get(id);
  const [latest] = useCounts(ledger.id);
  const user = useUser();
  const nameOf = useNameOf();
  const { findEntry } = useFinanceActions();
  const [, setParams] = useParams();
  const close = () => setParams({ count: undefined });
  if (count?.accountId !== ledger.id) return <MissingDetail table="counts" title="Count" onClose={close} />;

  const { vesselId, toUserId, confirmedAt, lapsed } = count;
  const outcome = checkCount(count, ledger.account, ledger.movements);
  const inCharge = runsVessel(user, vesselId);
  // An earlier count's difference is part of every later one's.
  const mayWriteOff = inCharge && outcome.difference !== 0 && ledger.complete && count === latest;
  const buttons = (
    <Row gap="xs">
      {mayWriteOff && (
        <Button
          grow
          kind="primary"
          label="Write off"
          onPress={() => openEntryForm({ vesselId, ...writeOffFor(count, outcome, findEntry) })}
        />
      )}
      <Button
        grow
        label="Print"
        icon="print-outline"
        onPress={() => printPage(countPage(count, outcome, nameOf))}
      />
      {(inCharge || count.createdBy === user.id) && !confirmedAt && (
        <DeleteButton
          table="counts"
          record={count}
          noun="count"
          message="No balance changes, and what was written off stays."
          onDone={close}
        />
      )}
    </Row>
  );
  return (
    <Detail
      overline={ledger.account.name}
      title={toUserId ? 'Handover' : 'Count'}
      footer={buttons}
      onClose={close}
    >
      <RecordNotices table="counts" id={id} />
      <Row between wrap>
        <Text variant="figureLarge">{formatMoney(count.cents, count.currency)}</Text>
        <SyncMark sync={count.sync} />
      </Row>
      <CountTiles ledger={ledger} {...outcome} />
      <Facts
        items={[
          [
            'Written off',
            outcome.writtenOff !== 0 && formatMoney(Math.abs(outcome.writtenOff), count.currency),
          ],
          ['Date', formatDate(count.date, 'ddd D MMM YYYY')],
          ['Counted by', nameOf('users', count.createdBy)],
          ['Note', count.note],
          ['Handed over to', toUserId && nameOf('users', toUserId)],
          [
            'Confirmed',
            toUserId &&
              (confirmedAt
                ? formatTime(confirmedAt)
                : (lapsed && 'No, the account has changed hands since') || 'Not yet'),
          ],
        ]}
      />
      <HandoverNotice count={count} />
    </Detail>
  );
}
