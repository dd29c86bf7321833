import { useState } from 'react';
import { MAIN_CURRENCIES } from '@/domain/currencies';
import { Chip, Chips, useField } from '@/src/components';
import { CurrencySheet } from './CurrencySheet';

/** The form's `currency`: the main three, then the chosen one or else `lastOther`, and a way to any other. */
export function CurrencyChips({ lastOther }) {
  const { value, onChange } = useField('currency');
  const [choosing, setChoosing] = useState(false);
  const other = MAIN_CURRENCIES.includes(value) ? lastOther : value;
  const choose = (chosen) => void onChange(chosen);
  return (
    <>
      <Chips
        label="Currency"
        options={[...MAIN_CURRENCIES, other].filter(Boolean)}
        value={value}
        onChange={choose}
      >
        <Chip label="Other…" onPress={() => setChoosing(true)} />
      </Chips>
      {choosing && (
        <CurrencySheet
          except={MAIN_CURRENCIES}
          value={value}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
