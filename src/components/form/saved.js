import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../overlay/toast';

const views = new Set();

/** For whatever narrows a screen: `whyHidden(record, table)` gives a sentence if it hides a record just saved. */
export function useWhyHidden(whyHidden) {
  const explain = useEffectEvent(whyHidden);
  useEffect(() => {
    const view = (...saved) => explain(...saved);
    views.add(view);
    return () => void views.delete(view);
  }, []);
}

/** Says "Expense saved", and why the record is not in view if it is not. */
export function showSaved(what, table, record) {
  const detail = [...views]
    .map((view) => view(record, table))
    .filter(Boolean)
    .join(' ');
  showToast(`${what[0].toUpperCase()}${what.slice(1)} saved`, detail ? { tone: 'accent', detail } : {});
}
