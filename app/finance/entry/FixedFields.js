import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { fixedFormValues } from '@/domain/finance/entryForm';
import { formatMoney } from '@/domain/money';
import { runsVessel } from '@/domain/roles';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Facts, Icon, Panel, Text } from '@/src/components';
import { useUser } from '@/src/hooks/records';

export const howToVoid = (user, entry) =>
  `${runsVessel(user, entry.vesselId) ? '' : 'ask a captain or manager to '}void what was paid`;

/** Stands in the form for what the payments on `entry` have fixed, and holds the form to those values. */
export function FixedFields({ entry }) {
  const { getValues, setValue } = useFormContext();
  useEffect(() => {
    for (const [field, value] of Object.entries(fixedFormValues(entry, getValues('kind'))))
      setValue(field, value);
  }, [entry, getValues, setValue]);

  return (
    <Panel title="Fixed by a payment" aside={<Icon name="lock-closed-outline" size={16} />}>
      <Facts
        items={[
          ['Type', EXPENSE_KINDS[entry.kind]],
          ['Amount', formatMoney(entry.cents, entry.currency)],
          ['Charged', entry.charged && formatMoney(entry.charged.cents, entry.charged.currency)],
          ['Paid from', entry.ownPocket && 'Own pocket'],
        ]}
      />
      <Text variant="small">To change these, first {howToVoid(useUser(), entry)}.</Text>
    </Panel>
  );
}
