import { useState } from 'react';
import { describeCharge } from '@/domain/finance/rates';
import { chargeCurrency, readAmount } from '@/domain/finance/typedValues';
import { currencyIn } from '@/domain/money';
import { Button, TextField, useField } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useRates } from '@/src/hooks/finance';
import { CurrencySheet } from '../CurrencySheet';

/** What the bank took for `cents` of `currency`. The form holds its own currency under `name` and "Currency". */
export function ChargedField({ name = 'charged', cents, currency }) {
  const { base } = useRates();
  const { value: typed } = useField(name);
  const { value: chosen, onChange } = useField(`${name}Currency`);
  const [choosing, setChoosing] = useState(false);
  const chargedIn = chargeCurrency(chosen, { currency, base });
  const charged = { ...readAmount(typed, deviceLocale(), chargedIn), currency: chargedIn };
  const choose = (code) => void (code && onChange(code));
  return (
    <>
      <TextField
        name={name}
        label="Charged"
        placeholder="Optional"
        hint={
          cents && charged.cents
            ? describeCharge({ cents, currency }, charged)
            : `What the card or bank took, if that was not in ${currency}.`
        }
        inputMode="decimal"
        autoComplete="off"
        onChangeText={(text) => choose(currencyIn(text, chargedIn))}
        after={
          <Button
            kind="quiet"
            label={chargedIn}
            aria-label={`Charged in: ${chargedIn}`}
            onPress={() => setChoosing(true)}
          />
        }
      />
      {choosing && (
        <CurrencySheet
          title="Charged in"
          except={[currency]}
          value={chargedIn}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
