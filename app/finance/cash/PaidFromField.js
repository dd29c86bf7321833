import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { authorName, authorOf } from '@/domain/finance/entries';
import { isCrew } from '@/domain/roles';
import { ChipBar, Chips, Field, ToggleField } from '@/src/components';
import { useAccounts } from '@/src/hooks/cash';
import { useOffice } from '@/src/hooks/layout';
import { useNameOf, useUser } from '@/src/hooks/records';
import { accountOption, NO_ACCOUNT, TimingFields, useLastAccount, usePayingAccounts } from './fields';

const OWN_POCKET = 'own pocket';

const valuesFor = (choice) => ({
  ownPocket: choice === OWN_POCKET,
  accountId: choice === OWN_POCKET ? '' : choice,
});

/** `usualPayer(vesselId)` gives a new entry's `accountId` and `ownPocket`, and `rememberPayer(entry)` notes them. */
export function useUsualPayer() {
  const user = useUser();
  const all = useAccounts().filter(({ archived }) => !archived);
  const [lastFor, remember] = useLastAccount('entry');
  const accountsOn = (vesselId) => all.filter((account) => account.vesselId === vesselId).map(({ id }) => id);
  return {
    usualPayer(vesselId) {
      const ids = accountsOn(vesselId);
      const last = lastFor(vesselId) ?? (isCrew(user) && ids[0]);
      return valuesFor(ids.length > 0 && [...ids, OWN_POCKET].includes(last) ? last : '');
    },
    rememberPayer: ({ vesselId, kind, accountId, ownPocket }) =>
      kind === 'expense' &&
      accountsOn(vesselId).length > 0 &&
      remember(vesselId, ownPocket ? OWN_POCKET : (accountId ?? 'none')),
  };
}

/** When the form's vessel changes, its account and charter go, since those were the other vessel's. */
export function useOwnVesselsBooks(entry) {
  const { setValue } = useFormContext();
  const { usualPayer } = useUsualPayer();
  const vesselId = useWatch({ name: 'vesselId' });
  const known = useRef(vesselId);
  const follow = useEffectEvent(() => {
    if (known.current === vesselId) return;
    known.current = vesselId;
    setValue('accountId', entry ? '' : usualPayer(vesselId).accountId);
    setValue('charterId', '');
  });
  useEffect(() => follow(), [vesselId]);
}

/** Who paid an expense, or was paid a refund. With no money account it only asks about one's own pocket. */
export function PaidFromField({ entry }) {
  const { setValue } = useFormContext();
  const [kind, vesselId, accountId, ownPocket] = useWatch({
    name: ['kind', 'vesselId', 'accountId', 'ownPocket'],
  });
  const nameOf = useNameOf();
  const office = useOffice();
  const user = useUser();
  const offered = usePayingAccounts(vesselId).map(accountOption);
  const isUnlisted = accountId && !offered.some(({ value }) => value === accountId);
  const accounts = isUnlisted
    ? [{ value: accountId, label: nameOf('moneyAccounts', accountId) }, ...offered]
    : offered;
  const isMine = !entry || authorOf(entry) === user.id;
  const pocket = `${isMine ? 'my' : `${authorName(entry, nameOf)}’s`} own pocket`;
  const hasPocket = kind === 'expense';

  const chosen = hasPocket && ownPocket ? OWN_POCKET : accountId;
  // On a phone the line scrolls, and what was remembered has to be in view.
  const [first] = useState(chosen);

  function choose(choice) {
    for (const [field, value] of Object.entries(valuesFor(choice)))
      setValue(field, value, { shouldDirty: true });
  }

  if (accounts.length === 0)
    return hasPocket && <ToggleField name="ownPocket" label={`Paid from ${pocket}`} />;
  const own = { value: OWN_POCKET, label: pocket[0].toUpperCase() + pocket.slice(1), icon: 'person-outline' };
  const label = hasPocket ? 'Paid from' : 'Paid into';
  const options = [...accounts, ...(hasPocket ? [own] : []), NO_ACCOUNT].sort(
    (a, b) => (b.value === first) - (a.value === first),
  );
  const chips = (
    <Chips label={label} options={options} value={chosen} onChange={(choice) => choose(choice)} />
  );
  return (
    <>
      <Field label={label}>{office ? chips : <ChipBar>{chips}</ChipBar>}</Field>
      <TimingFields accountIds={[accountId]} />
    </>
  );
}
