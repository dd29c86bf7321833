import { formatMonth, monthsEnding } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { RATE_MISSING } from '@/domain/finance/rates';
import { emptyTally } from '@/domain/finance/totals';
import { Tag } from '@/src/components';
import { useSpending } from '@/src/hooks/finance';
import { MonthBars } from '../MonthBars';

function gapTag(gaps) {
  if (gaps.length === 0) return null;
  const months = new Set(gaps.map((gap) => gap.month));
  const which =
    months.size === 1
      ? `${formatMonth(gaps[0].month, 'MMM')}: ${gaps.map((gap) => gap.currency).join(', ')}`
      : `${countOf(months.size, 'month')}:`;
  return <Tag tone="caution" label={`${which} ${RATE_MISSING}`} />;
}

export function MonthChart({ vessel, period, onOpen }) {
  const months = monthsEnding(period.month, 12);
  const { byMonth, total, missing } = useSpending(months, vessel?.id);
  const bars = months.map((month) => {
    const { converted, gaps } = byMonth.get(month) ?? emptyTally();
    const doubt = (gaps.length > 0 && RATE_MISSING) || (missing.includes(month) && 'not all received');
    return { month, cents: converted, doubt, chosen: period.months.includes(month) };
  });
  return <MonthBars title="By month" aside={gapTag(total.gaps)} bars={bars} onPress={onOpen} />;
}
