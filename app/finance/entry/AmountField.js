import { StyleSheet } from 'react-native';
import { CURRENCIES } from '@/domain/currencies';
import { currencyIn, plainAmount } from '@/domain/money';
import { Column, Text, TextField, useField } from '@/src/components';
import { usePreference } from '@/src/hooks/local';
import { fonts, space } from '@/src/theme';
import { CurrencyChips } from '../CurrencyChips';
import { OutdatedDevices } from '../OutdatedDevices';

const FITS_AT_FULL_SIZE = 11;

/** The last currency outside the main three in which the user logged something. */
export const useOtherCurrency = () => usePreference('otherCurrency');

/** The amount with its currency. Typing "€250" or "4850 TRY" chooses the currency too. */
export function AmountField({ autoFocus }) {
  const { value: currency, onChange } = useField('currency');
  const { value: typed } = useField('cents');
  const [lastOther] = useOtherCurrency();
  const choose = (chosen) => void (chosen && onChange(chosen));
  return (
    <Column gap="sm">
      <TextField
        name="cents"
        label="Amount"
        placeholder={plainAmount(0, currency)}
        inputMode="decimal"
        autoComplete="off"
        autoFocus={autoFocus}
        onChangeText={(text) => choose(currencyIn(text, currency))}
        style={[styles.amount, { fontSize: typed.length > FITS_AT_FULL_SIZE ? 19 : 28 }]}
        allowFontScaling={false}
        after={
          <Text variant="small" align="right" lines={2} style={styles.currency}>
            {CURRENCIES[currency].name}
          </Text>
        }
      />
      <CurrencyChips lastOther={lastOther} />
      <OutdatedDevices currency={currency} />
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 56, fontFamily: fonts.mono },
  currency: { maxWidth: 104, paddingRight: space.md },
});
