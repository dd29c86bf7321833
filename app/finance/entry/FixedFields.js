import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { payerName } from '@/domain/cash/accounts';
import { formatDate } from '@/domain/dates';
import { categoriesOf } from '@/domain/finance/entries';
import { fixedFormValues } from '@/domain/finance/entryForm';
import { howToFree, locksOn } from '@/domain/finance/locks';
import { formatMoney } from '@/domain/money';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Facts, Icon, Panel, Text } from '@/src/components';
import { useNameOf, useUser } from '@/src/hooks/records';

/** Stands in the form for what is fixed on `entry`, and holds the form to those values. */
export function FixedFields({ entry }) {
  const { getValues, setValue } = useFormContext();
  const nameOf = useNameOf();
  const [{ by, fields }] = locksOn(entry);
  useEffect(() => {
    for (const [field, value] of Object.entries(fixedFormValues(entry, getValues('kind'))))
      setValue(field, value);
  }, [entry, getValues, setValue]);

  return (
    <Panel title={`Fixed by ${by}`} aside={<Icon name="lock-closed-outline" size={16} />}>
      <Facts
        items={[
          ['Type', EXPENSE_KINDS[entry.kind]],
          ['Amount', formatMoney(entry.cents, entry.currency)],
          ['Charged', entry.charged && formatMoney(entry.charged.cents, entry.charged.currency)],
          ['Paid from', payerName(entry, nameOf)],
          ['Category', fields.includes('categoryId') && categoriesOf(entry, nameOf)],
          ['Date', fields.includes('date') && formatDate(entry.date)],
        ]}
      />
      <Text variant="small">To change these, first {howToFree(entry, useUser())}.</Text>
    </Panel>
  );
}
