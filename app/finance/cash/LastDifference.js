import { checkCount } from '@/domain/cash/balances';
import { describeShortfall } from '@/domain/cash/cashBookWords';
import { addMonths, monthOf } from '@/domain/dates';
import { expenses } from '@/domain/tables/finance';
import { Text } from '@/src/components';
import { useCounts } from '@/src/hooks/cash';
import { useToday } from '@/src/hooks/clock';

/** A count changes no balance, so beside one this says if the cash was found to be otherwise. */
export function LastDifference({ ledger: { account, movements }, complete }) {
  const [count] = useCounts(account.id);
  // The device may lack what has moved since an older count.
  const tooOld = addMonths(monthOf(useToday()), -expenses.monthsKept);
  if (!complete || !count || monthOf(count.date) <= tooOld) return null;
  const { difference } = checkCount(count, account, movements);
  return (
    difference !== 0 && (
      <Text
        variant="small"
        tone="caution"
      >{`${describeShortfall(difference, account.currency)} at the last count`}</Text>
    )
  );
}
