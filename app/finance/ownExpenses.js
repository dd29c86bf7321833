import { hasOnlyOwnExpenses } from '@/domain/finance/own';
import { describeTally, owedTally } from '@/domain/finance/totals';
import { seesVessel } from '@/domain/roles';
import { Button, Notice } from '@/src/components';
import { OWN, useDebts, useRates } from '@/src/hooks/finance';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';

/** Whether Finance shows the user's own expenses, from every vessel, rather than a vessel's spending. */
export const showsOwnExpenses = (user, { mine }) => Boolean(mine) || hasOnlyOwnExpenses(user);

/** A vessel's figures leave out what another one still owes the user. */
export function OwedElsewhere() {
  const user = useUser();
  const nameOf = useNameOf();
  const rates = useRates();
  const [, setParams] = useParams();
  const claims = useDebts(OWN).debts.filter(({ vesselId }) => !seesVessel(user, vesselId));
  const vessels = [...new Set(claims.map(({ vesselId }) => nameOf('vessels', vesselId)))];
  const show = () => setParams({ mine: '1', tab: 'to-pay', entry: undefined });
  return (
    claims.length > 0 && (
      <Notice tone="accent" action={<Button kind="quiet" label="Show" onPress={show} />}>
        {`Still owed to you by ${vessels.join(' and ')}: ${describeTally(owedTally(claims, rates))}.`}
      </Notice>
    )
  );
}
