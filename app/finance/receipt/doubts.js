import { useFormContext, useWatch } from 'react-hook-form';
import { formatMoney, plainAmount } from '@/domain/money';
import { Chip, Icon, Row, Text } from '@/src/components';
import { useTypedCents } from '../entry/useTypedCents';

const NOUNS = { cents: 'amount', currency: 'currency', date: 'date', supplier: 'supplier' };

const Mark = ({ children }) => (
  <Row gap="xs" role="status">
    <Icon name="help-circle-outline" size={16} tone="caution" />
    <Text variant="small" tone="caution" grow>
      {children}
    </Text>
  </Row>
);

/** Whether the reader filled a field but doubts it. That lasts until the user changes its value. */
export const isDoubted = ({ found, filled }, field, value) =>
  found?.doubts?.includes(field) && value === filled[field];

export function Doubt({ field }) {
  const [value, reading] = useWatch({ name: [field, 'reading'] });
  return isDoubted(reading, field, value) ? (
    <Mark>{`Check the ${NOUNS[field]}: it was hard to read.`}</Mark>
  ) : null;
}

function CurrencyDoubt({ currency, reading: { found, defaults } }) {
  if (found.currency && found.currency !== currency)
    return <Mark>{`The receipt seems to be in ${found.currency}.`}</Mark>;
  if (found.cents && !found.currency && currency === defaults.currency)
    return <Mark>Check the currency: none was read.</Mark>;
  return <Doubt field="currency" />;
}

/** Under the amount: what the reader doubts of it, and the receipt's other likely totals, each one tap away. */
export function AmountOffers() {
  const { setValue } = useFormContext();
  const [currency, taxCents, reading] = useWatch({ name: ['currency', 'taxCents', 'reading'] });
  const present = useTypedCents('cents', currency);
  if (!reading.found) return null;
  const { cents, otherCents = [], currency: readIn = currency } = reading.found;
  const others =
    readIn === currency ? [cents, ...otherCents].filter((each) => each && each !== present).slice(0, 3) : [];

  function choose(total) {
    setValue('cents', plainAmount(total, currency), { shouldDirty: true });
    // That was the tax in another total.
    if (taxCents === reading.filled.taxCents) setValue('taxCents', '');
  }
  return (
    <>
      <Doubt field="cents" />
      <CurrencyDoubt currency={currency} reading={reading} />
      {others.length > 0 && (
        <Row wrap gap="xs" role="group" aria-label="Other totals on the receipt">
          <Text variant="small">{present ? 'Or' : 'Perhaps'}</Text>
          {others.map((total) => (
            <Chip key={total} label={formatMoney(total, currency)} onPress={() => choose(total)} />
          ))}
        </Row>
      )}
    </>
  );
}
