import { useMemo } from 'react';
import { useRecords } from '@/src/hooks/records';

// A fleet names its own categories, so the icon goes by the words in the name.
const ICONS = [
  [/fuel|bunker/i, 'flame'],
  [/berth|moor|tender/i, 'boat'],
  [/\bport|agen/i, 'business'],
  [/guest|wine/i, 'wine'],
  [/provision|food|galley/i, 'restaurant'],
  [/travel|training/i, 'airplane'],
  [/wage|crew/i, 'people'],
  [/deck|water/i, 'water'],
  [/engine/i, 'construct'],
  [/interior|laundry/i, 'bed'],
  [/refit|repair/i, 'hammer'],
  [/safety|survey|medic/i, 'help-buoy'],
  [/communic/i, 'wifi'],
  [/insur/i, 'umbrella'],
  [/manage|admin/i, 'briefcase'],
];

export const categoryIcon = (name) =>
  `${ICONS.find(([words]) => words.test(name))?.[1] ?? 'pricetag'}-outline`;

export const describeCategory = ({ code, department }) =>
  [code, department].filter(Boolean).join(' · ') || undefined;

/** The categories by name, as options. `keep(category)` lets an archived one stay among them. */
export function useCategoryOptions(keep = () => false) {
  const categories = useRecords('categories');
  const byName = useMemo(() => [...categories].sort((a, b) => a.name.localeCompare(b.name)), [categories]);
  return byName
    .filter((category) => !category.archived || keep(category))
    .map(({ id, name, ...filed }) => ({
      value: id,
      label: name,
      detail: describeCategory(filed),
      icon: categoryIcon(name),
    }));
}
