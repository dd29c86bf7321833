import { isUsualCategory } from '@/domain/usualCategories';
import { seesWages } from '@/domain/roles';
import { WAGES_CATEGORY } from '@/domain/tables/finance';
import { useRecords, useUser } from '@/src/hooks/records';

const byCodeThenName = (a, b) =>
  !a.code - !b.code ||
  (a.code ?? '').localeCompare(b.code ?? '', 'en', { numeric: true }) ||
  a.name.localeCompare(b.name);

/**
 * The categories that can have a budget. Last come those that the fleet began with and has not taken up, by giving
 * them a code or a figure. One that is archived, or kept from the user, is there only if it `hasFigure(id)`.
 */
export function useBudgetCategories(hasFigure) {
  const user = useUser();
  const isOffered = ({ id, archived }) => !archived && (id !== WAGES_CATEGORY || seesWages(user));
  const isUnused = ({ id, code }) => isUsualCategory(id) && !code && !hasFigure(id);
  return useRecords('categories')
    .filter((category) => isOffered(category) || hasFigure(category.id))
    .sort((a, b) => isUnused(a) - isUnused(b) || byCodeThenName(a, b));
}
