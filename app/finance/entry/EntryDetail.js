import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatDate, monthOf } from '@/domain/dates';
import { entryTitle, payeeOf } from '@/domain/finance/entries';
import { isPaidOnEntry } from '@/domain/finance/payments';
import { describeRate } from '@/domain/finance/rates';
import { inBase, signedCents } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { seesVessel, seesWages } from '@/domain/roles';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import {
  Column,
  Detail,
  Facts,
  FileView,
  Loading,
  NotAvailable,
  RecordNotices,
  Row,
  SyncMark,
  Tag,
  Text,
} from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useReceived, useRecord, useUser } from '@/src/hooks/records';
import { RateMissing, PaymentTag } from '../figures';
import { EntryActions } from './EntryActions';
import { openEntryForm } from './EntryFormHost';
import { EntryHistory } from './EntryHistory';
import { Payments } from './Payments';

// With no payee the note is the title, and is repeated only where the title might be cut short.
const SHORT_NOTE = 80;
const ROOM_FOR_ALL = 1280;

/** In a narrower office, an open entry takes the place of the totals above its list. */
export function useRoomForTotals() {
  const [{ entry }] = useParams();
  const { width } = useWindowDimensions();
  return !useOffice() || !entry || width >= ROOM_FOR_ALL;
}

function Conversion({ entry }) {
  const rates = useRates();
  if (entry.currency === rates.base) return null;
  const toBase = rates.rateFor(monthOf(entry.date), entry.currency);
  if (!toBase) return <RateMissing />;
  return (
    <Text variant="figureSmall">
      ≈ {formatMoney(inBase(entry, rates), rates.base)} at {describeRate(entry.currency, toBase, rates.base)}
    </Text>
  );
}

function EntryFacts({ entry }) {
  const today = useToday();
  const nameOf = useNameOf();
  return (
    <>
      <Column gap="none">
        <Row between wrap>
          <Text variant="figureLarge">{formatMoney(signedCents(entry), entry.currency)}</Text>
          <Row>
            <SyncMark sync={entry.sync} />
            {entry.deletedAt ? (
              <Tag label="Deleted" tone="danger" />
            ) : (
              <PaymentTag entry={entry} today={today} />
            )}
          </Row>
        </Row>
        <Conversion entry={entry} />
      </Column>
      <Facts
        items={[
          ['Date', formatDate(entry.date, 'ddd D MMM YYYY')],
          ['Due', entry.dueDate && formatDate(entry.dueDate, 'ddd D MMM YYYY')],
          ['Category', nameOf('categories', entry.categoryId)],
          ['Note', payeeOf(entry, nameOf) || entry.note?.length > SHORT_NOTE ? entry.note : undefined],
          ['Logged by', nameOf('users', entry.createdBy)],
          ['Paid from', entry.ownPocket && 'Own pocket'],
          ['Receipt', !entry.receiptPath && 'None'],
        ]}
      />
    </>
  );
}

export function EntryDetail({ id }) {
  const entry = useRecord('expenses', id);
  const received = useReceived('expenses');
  const user = useUser();
  const nameOf = useNameOf();
  const [{ edit }, setParams] = useParams();
  const close = () => setParams({ entry: undefined });

  useEffect(() => {
    if (!edit || !entry) return;
    setParams({ edit: undefined });
    if (entry.createdBy === user.id) openEntryForm({ entry });
  }, [edit, entry, user.id, setParams]);

  if (!entry) {
    return (
      <Detail title="Entry" onClose={close}>
        {received ? <NotAvailable /> : <Loading />}
      </Detail>
    );
  }
  // A change that failed alters nothing of what is owed.
  const payable = entry.accepted ?? entry;
  return (
    <Detail
      overline={`${EXPENSE_KINDS[entry.kind]} · ${nameOf('vessels', entry.vesselId)}`}
      title={entryTitle(entry, nameOf)}
      footer={<EntryActions entry={entry} onGone={close} />}
      onClose={close}
    >
      <RecordNotices table="expenses" id={id} />
      <EntryFacts entry={entry} />
      {(!isPaidOnEntry(payable) || payable.payments) && <Payments entry={payable} />}
      {entry.receiptPath && <FileView path={entry.receiptPath} title="Receipt" height={340} />}
      {seesWages(user) && seesVessel(user, entry.vesselId) && <EntryHistory entry={entry} />}
    </Detail>
  );
}
