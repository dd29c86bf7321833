import { formatDate } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { RESTORE_DAYS, daysLeftToRestore, isRestorable } from '@/domain/finance/deleted';
import { entryTitle } from '@/domain/finance/entries';
import { signed } from '@/domain/finance/value';
import { formatMoney } from '@/domain/money';
import { EmptyState, List, ListRow, ListWithDetail, Table } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useDeletedEntries } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf } from '@/src/hooks/records';
import { RestoreButton } from '../entry/EntryActions';
import { EntryDetail } from '../entry/EntryDetail';

const signedCents = (entry) => signed(entry, entry.cents);
const amountOf = (entry) => formatMoney(signedCents(entry), entry.currency);

export function RecentlyDeleted({ vessel }) {
  const now = useNow();
  const office = useOffice();
  const nameOf = useNameOf();
  const [{ entry: openId }, setParams] = useParams();
  const entries = useDeletedEntries().filter(
    (entry) => isRestorable(entry, now) && (!vessel || entry.vesselId === vessel.id),
  );

  const open = ({ id }) => setParams({ entry: id });
  const titleOf = (entry) => entryTitle(entry, nameOf);
  const vesselOf = (entry) => nameOf('vessels', entry.vesselId);
  function timeLeft(entry) {
    const days = daysLeftToRestore(entry, now);
    return days === 0 ? 'Last day' : `${countOf(days, 'day')} left`;
  }

  const empty = (
    <EmptyState
      icon="trash-outline"
      title="Nothing deleted lately"
      text={`A deleted entry waits here for ${RESTORE_DAYS} days, in case you want it back.`}
    />
  );
  const columns = [
    {
      key: 'date',
      title: 'Date',
      width: 96,
      variant: 'figureSmall',
      render: ({ date }) => formatDate(date),
      sortBy: ({ date }) => date,
    },
    { key: 'title', title: 'Description', flex: 2, render: titleOf, sortBy: titleOf },
    { key: 'vessel', title: 'Vessel', from: 720, tone: 'secondary', render: vesselOf, sortBy: vesselOf },
    {
      key: 'left',
      title: 'Time left',
      from: 600,
      width: 96,
      tone: 'secondary',
      render: timeLeft,
      sortBy: ({ deletedAt }) => deletedAt,
    },
    {
      key: 'amount',
      title: 'Amount',
      width: 176,
      align: 'right',
      variant: 'figure',
      render: amountOf,
      sortBy: signedCents,
    },
    {
      key: 'restore',
      title: 'Action',
      from: 600,
      width: 110,
      align: 'right',
      render: (entry) => <RestoreButton kind="quiet" entry={entry} />,
    },
  ];
  const draw = (entry) => (
    <ListRow
      title={titleOf(entry)}
      subtitle={`${formatDate(entry.date)} · ${vesselOf(entry)}`}
      value={amountOf(entry)}
      status={timeLeft(entry)}
      sync={entry.sync}
      onPress={() => open(entry)}
    />
  );

  return (
    <ListWithDetail detail={openId && <EntryDetail key={openId} id={openId} />}>
      {office ? (
        <Table
          label="Recently deleted"
          columns={columns}
          rows={entries}
          selectedKey={openId}
          onPress={open}
          empty={empty}
        />
      ) : (
        <List items={entries} renderItem={draw} empty={empty} />
      )}
    </ListWithDetail>
  );
}
