import { useCallback, useEffect, useMemo, useState } from 'react';
import { cellOf, planChanges } from '@/domain/finance/yearPlan';
import { valuesOf } from '@/domain/records';
import { deviceLocale } from '@/src/device/locale';
import { useBudgets, useFinanceActions, useRates } from '@/src/hooks/finance';
import { usePreference } from '@/src/hooks/local';

const NOTHING = {};

/**
 * A year's budgets: the cents that are `stored` by cell, the text that has been `typed` over them, and the `changes`
 * that saving would make. What is typed stays on the device until it is saved or discarded.
 */
export function usePlan({ vesselId, months, mayEdit }) {
  const { base } = useRates();
  const budgets = useBudgets(months, vesselId);
  const { setBudgets } = useFinanceActions();
  const [kept, keep] = usePreference(`plan/${vesselId}/${months[0]}/${base}`, NOTHING);
  const [typed, setTyped] = useState(mayEdit ? kept : NOTHING);

  const stored = useMemo(() => {
    const cents = new Map();
    for (const budget of budgets) cents.set(cellOf(budget), (cents.get(cellOf(budget)) ?? 0) + budget.cents);
    return cents;
  }, [budgets]);
  const changes = useMemo(
    () => planChanges(typed, stored, { locale: deviceLocale(), base }),
    [typed, stored, base],
  );
  useEffect(() => {
    if (mayEdit) keep(changes.length > 0 ? valuesOf(typed, changes.map(cellOf)) : undefined);
  }, [keep, mayEdit, typed, changes]);
  const discard = () => setTyped(NOTHING);

  return {
    stored,
    typed,
    changes,
    fill: useCallback((cells) => setTyped((earlier) => ({ ...earlier, ...cells })), []),
    discard,
    save: () =>
      setBudgets(
        changes.map(({ categoryId, month, cents }) => ({
          vesselId,
          categoryId,
          month,
          cents,
          baseCurrency: base,
        })),
      ).then(discard),
  };
}
