import { RATE_MISSING } from '@/domain/finance/rates';
import { formatMoney } from '@/domain/money';
import { StatTile } from '@/src/components';
import { useRates } from '@/src/hooks/finance';
import { entriesIn } from '../figures';

export const OWED_TO_YOU = 'Owed to you';

/** A sum of debts, which says so while older ones may still be on their way to the device. */
export function DebtTile({ tally, own, complete, note = entriesIn(tally), noteTone, ...tile }) {
  const caution = complete ? tally.gaps.length > 0 && `${RATE_MISSING} · ${note}` : 'Not complete yet';
  return (
    <StatTile
      label={own ? OWED_TO_YOU : 'Unpaid'}
      value={formatMoney(tally.converted, useRates().base)}
      note={caution || note}
      noteTone={caution ? 'caution' : noteTone}
      {...tile}
    />
  );
}
