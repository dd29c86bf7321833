import { useDeferredValue, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { monthOf, monthsEnding } from '@/domain/dates';
import { habitsOf, lastCategoryOf, placeAmong } from '@/domain/finance/habits';
import { WAGES_CATEGORY } from '@/domain/tables/finance';
import { useToday } from '@/src/hooks/clock';
import { useEntryGroups } from '@/src/hooks/finance';
import { useMonths } from '@/src/hooks/records';
import { useCategoryOptions } from '../categories';

const HABIT_MONTHS = 12;

/** The `suppliers` and the options for `categories`, first those that the vessel has used most for this `kind`. */
export function useHabits(vesselId, kind) {
  const { getValues } = useFormContext();
  const [opened] = useState(() => [getValues(), ...getValues('split')].map(({ categoryId }) => categoryId));
  const month = monthOf(useToday());
  // Until a vessel is chosen, the whole fleet's last two months say enough.
  const recent = useMonths('expenses', monthsEnding(month, vesselId ? HABIT_MONTHS : 2), vesselId);
  // A save must not wait for the year to be counted again.
  const groups = useDeferredValue(recent.groups);
  const { categories, suppliers } = useMemo(
    () =>
      habitsOf(
        groups.flatMap((group) => group.records),
        kind,
      ),
    [groups, kind],
  );
  const others = categories.filter((id) => id !== WAGES_CATEGORY);
  const place = placeAmong(kind === 'wage' ? [WAGES_CATEGORY, ...others] : others);
  const options = useCategoryOptions(({ id }) => opened.includes(id));
  return { suppliers, categories: options.sort((a, b) => place(a.value) - place(b.value)) };
}

/** Gives the function that sets a known supplier's last category, unless the user has chosen one themselves. */
export function useCategoryRecall(categories) {
  const { getValues, setValue } = useFormContext();
  const groups = useEntryGroups();
  const recalled = useRef('');
  function recall(supplier) {
    const [vesselId, chosen] = getValues(['vesselId', 'categoryId']);
    if (chosen && chosen !== recalled.current) return;
    const last = lastCategoryOf(supplier, groups, vesselId);
    const isOffered = last !== WAGES_CATEGORY && categories.some(({ value }) => value === last);
    recalled.current = isOffered ? last : '';
    if (chosen !== recalled.current) setValue('categoryId', recalled.current);
  }
  // A copy or a draft brings its supplier with it.
  const recallFirst = useEffectEvent(() => getValues('supplier') && recall(getValues('supplier')));
  useEffect(() => void recallFirst(), []);
  return recall;
}
