import { useBackButton } from '@/src/device/backButton';
import { useParams } from '@/src/hooks/navigation';
import { NO_RANGE } from './period';
import { NO_FILTERS } from './transactions/Filters';

export const NO_ORIGIN = { from: undefined, fromMonth: undefined, fromSpan: undefined };

/** Gives a function that opens the transactions behind a figure. */
export function useShowEntries() {
  const [{ tab = 'transactions', month, span }, setParams] = useParams();
  return (filters) =>
    setParams({
      ...NO_FILTERS,
      ...NO_RANGE,
      tab: 'transactions',
      from: tab,
      fromMonth: month,
      fromSpan: span,
      ...filters,
    });
}

/** Gives a function that opens everything unpaid. */
export function useShowDebts() {
  const show = useShowEntries();
  return () => show({ tab: 'to-pay', entry: undefined });
}

/** Returns to the figures that opened these transactions; undefined if none did. */
export function useBackToFigures() {
  const [{ from: tab, fromMonth: month, fromSpan: span }, setParams] = useParams();
  return tab && (() => setParams({ ...NO_FILTERS, ...NO_ORIGIN, entry: undefined, tab, month, span }));
}

/** Opening a figure adds no step to the history, so the system's Back has to be told where to go. */
export function SystemBack({ onBack }) {
  useBackButton(onBack);
  return null;
}
