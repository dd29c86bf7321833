import { useMemo, useState } from 'react';
import { isUnplaced, unplacedIn } from '@/domain/cash/accounts';
import { formatDate } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { NONE } from '@/domain/finance/filters';
import { lockRefusal } from '@/domain/finance/locks';
import { isPaidOnEntry } from '@/domain/finance/payments';
import { countedCopy } from '@/domain/records';
import { remembered } from '@/domain/remembered';
import { runsVessel } from '@/domain/roles';
import { Button, Notice, OptionSheet, showToast } from '@/src/components';
import { useCashActions } from '@/src/hooks/cash';
import { useEntryGroups } from '@/src/hooks/finance';
import { useUser } from '@/src/hooks/records';
import { useShowEntries } from '../drillDown';
import { accountOption, usePayingAccounts } from './fields';

const entriesOf = (count) => countOf(count, 'entry', 'entries');

const unplacedDates = remembered(({ records }, since) =>
  records
    .map(countedCopy)
    .flatMap((entry) => (entry && unplacedIn(entry).some(({ date }) => date >= since) ? entry.date : [])),
);

/** The dates, in order, of what was paid from no account that is named, since the first of the `accounts` opened. */
export function useUnplacedDates(groups, accounts) {
  const [since] = accounts.map(({ openedOn }) => openedOn).sort();
  return useMemo(
    () => (since ? groups.flatMap((group) => unplacedDates(group, since)).sort() : []),
    [groups, since],
  );
}

export function UnplacedNotice({ vesselId, accounts }) {
  const dates = useUnplacedDates(useEntryGroups(vesselId), accounts);
  const showEntries = useShowEntries();
  const show = () => showEntries({ vessel: vesselId, account: NONE, start: dates[0], end: dates.at(-1) });
  return (
    runsVessel(useUser(), vesselId) &&
    dates.length > 0 && (
      <Notice action={<Button kind="quiet" label="Place them" onPress={show} />}>
        {`${entriesOf(dates.length)} since ${formatDate(dates[0])} ${dates.length === 1 ? 'names' : 'name'} no account, so no balance includes ${dates.length === 1 ? 'it' : 'them'}.`}
      </Notice>
    )
  );
}

/** Says of several entries of one vessel which account paid them. */
export function PlaceButton({ entries, onDone, disabled, ...button }) {
  const [open, setOpen] = useState(false);
  const { place } = useCashActions();
  const accounts = usePayingAccounts(entries[0]?.vesselId);

  async function placeIn(accountId) {
    const { name, vesselId } = accounts.find(({ id }) => id === accountId);
    const fitting = entries.filter(
      (entry) =>
        entry.vesselId === vesselId &&
        (isPaidOnEntry(entry) ? !lockRefusal(entry, ['accountId']) : isUnplaced(entry)),
    );
    await place(fitting, accountId);
    const left = entries.length - fitting.length;
    const detail = `${entriesOf(left)} left alone: approved, another vessel’s, or with no payment to place.`;
    showToast(`${entriesOf(fitting.length)} placed in ${name}`, left > 0 ? { tone: 'caution', detail } : {});
    onDone();
  }

  if (accounts.length === 0) return null;
  return (
    <>
      <Button
        label="Place"
        icon="cash-outline"
        disabled={Boolean(disabled)}
        onPress={() => setOpen(true)}
        {...button}
      />
      {open && (
        <OptionSheet
          overline={entriesOf(entries.length)}
          title="Paid from"
          options={accounts.map(accountOption)}
          onChange={placeIn}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
