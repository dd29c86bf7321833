import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { entryTitle } from '@/domain/finance/entries';
import { isPaidOnEntry } from '@/domain/finance/payments';
import { seesVessel, seesWages } from '@/domain/roles';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Detail, Loading, NotAvailable, RecordNotices } from '@/src/components';
import { useLowOffice, useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useReceived, useRecord, useUser } from '@/src/hooks/records';
import { OfficeButtons, StandingNotices } from '../review/Standing';
import { Thread } from '../review/Thread';
import { CorrectionNotice } from './Correction';
import { EntryActions } from './EntryActions';
import { EntryFacts } from './EntryFacts';
import { openEntryForm } from './EntryFormHost';
import { EntryHistory } from './EntryHistory';
import { Payments } from './Payments';
import { Receipt } from './Receipt';

const WIDTH_FOR_ALL = 1280;

/** In a smaller office, an open entry takes the place of the totals above its list. */
export function useRoomForTotals() {
  const [{ entry }] = useParams();
  const { width } = useWindowDimensions();
  const low = useLowOffice();
  return !useOffice() || !entry || (width >= WIDTH_FOR_ALL && !low);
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
  const isInBooks = entry.sync !== 'failed' || Boolean(entry.accepted);
  return (
    <Detail
      overline={`${EXPENSE_KINDS[entry.kind]} · ${nameOf('vessels', entry.vesselId)}`}
      title={entryTitle(entry, nameOf)}
      footer={<EntryActions entry={entry} onGone={close} />}
      onClose={close}
    >
      <RecordNotices table="expenses" id={id} />
      <CorrectionNotice entry={payable} />
      {isInBooks && <StandingNotices entry={payable} />}
      <EntryFacts entry={entry} />
      <Thread entry={payable} />
      {!payable.replacedBy && (
        <>
          {(!isPaidOnEntry(payable) || payable.payments) && <Payments entry={payable} />}
          <Receipt entry={entry} />
          {isInBooks && <OfficeButtons entry={payable} />}
        </>
      )}
      {seesWages(user) && seesVessel(user, entry.vesselId) && <EntryHistory entry={entry} />}
    </Detail>
  );
}
