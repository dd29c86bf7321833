import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { describeCharge } from '@/domain/finance/rates';
import { chargeCurrency, readAmount } from '@/domain/finance/typedValues';
import { currencyIn } from '@/domain/money';
import { Button, TextField, useField } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useAccountsById } from '@/src/hooks/cash';
import { useRates } from '@/src/hooks/finance';
import { CurrencySheet } from '../CurrencySheet';

/** The currency of the form's account, if that is not `currency`. */
export function useAccountCurrency(currency) {
  const account = useAccountsById().get(useWatch({ name: 'accountId' }));
  return account?.currency === currency ? undefined : account?.currency;
}

/** A payment is asked what it was charged if it is not in the base currency, or not in its account's. */
export function PaymentCharge(amount) {
  const { base } = useRates();
  return useAccountCurrency(amount.currency) || amount.currency !== base ? (
    <ChargedField {...amount} />
  ) : null;
}

/** What the bank took for `cents` of `currency`. The form holds its own currency under `name` and "Currency". */
export function ChargedField({ name = 'charged', cents, currency }) {
  const wanted = useAccountCurrency(currency);
  const { base } = useRates();
  const { value: typed } = useField(name);
  const { value: chosen, onChange } = useField(`${name}Currency`);
  const [choosing, setChoosing] = useState(false);
  // A charge that is typed already keeps its currency, unless the user chooses another account.
  const followed = useRef(typed ? wanted : undefined);
  useEffect(() => {
    if (wanted && wanted !== followed.current) onChange(wanted);
    followed.current = wanted;
  }, [wanted, onChange]);
  const chargedIn = chargeCurrency(chosen, { currency, base });
  const charged = { ...readAmount(typed, deviceLocale(), chargedIn), currency: chargedIn };
  const choose = (code) => void (code && onChange(code));
  const hint = wanted
    ? 'Without it, the balance includes an estimate at the month’s rate.'
    : `What the card or bank took, if that was not in ${currency}.`;
  return (
    <>
      <TextField
        name={name}
        label="Charged"
        placeholder="Optional"
        hint={cents && charged.cents ? describeCharge({ cents, currency }, charged) : hint}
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
