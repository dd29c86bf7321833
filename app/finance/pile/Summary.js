import { useWatch } from 'react-hook-form';
import { formatDate } from '@/domain/dates';
import { Text } from '@/src/components';
import { useNameOf } from '@/src/hooks/records';
import { isDoubted } from '../receipt/doubts';

/** On a phone these fields lie below the picture, out of view. This lets a right receipt be saved without scrolling. */
export function Summary() {
  const nameOf = useNameOf();
  const [date, categoryId, supplier, reading] = useWatch({
    name: ['date', 'categoryId', 'supplier', 'reading'],
  });
  const [dateMark, supplierMark] = Object.entries({ date, supplier }).map(([field, value]) =>
    isDoubted(reading, field, value) ? ' (check)' : '',
  );
  const words = [
    date ? formatDate(date) + dateMark : 'No date',
    categoryId ? nameOf('categories', categoryId) : 'No category',
    supplier && supplier + supplierMark,
  ];
  const isComplete = date && categoryId && !dateMark && !supplierMark;
  return (
    <Text variant="small" tone={isComplete ? 'text' : 'caution'} align="center" lines={2}>
      {words.filter(Boolean).join(' · ')}
    </Text>
  );
}
