import { RATE_MISSING } from '@/domain/finance/rates';
import { formatMoney } from '@/domain/money';
import { isCrew } from '@/domain/roles';
import { StatTile } from '@/src/components';
import { useRates } from '@/src/hooks/finance';
import { useUser } from '@/src/hooks/records';
import { entriesIn } from '../figures';

export const debtsTitle = (user) => (isCrew(user) ? 'Owed to you' : 'Unpaid');

/** A sum of debts, which says so while older ones may still be on their way to the device. */
export function DebtTile({ tally, complete, note = entriesIn(tally), noteTone, ...tile }) {
  const caution = complete ? tally.gaps.length > 0 && `${RATE_MISSING} · ${note}` : 'Not complete yet';
  return (
    <StatTile
      label={debtsTitle(useUser())}
      value={formatMoney(tally.converted, useRates().base)}
      note={caution || note}
      noteTone={caution ? 'caution' : noteTone}
      {...tile}
    />
  );
}
