import { StyleSheet, View } from 'react-native';
import { CURRENCIES, currencyIn } from '@/domain/money';
import { Chips, TextField, useField } from '@/src/components';
import { hasLargeText } from '@/src/device/textSize';
import { fonts, space } from '@/src/theme';

const FITS_AT_FULL_SIZE = 9;

/** The amount with its currency. Typing "€250" chooses the currency too. */
export function AmountField({ autoFocus }) {
  const { value: currency, onChange } = useField('currency');
  const { value: typed } = useField('cents');
  const currencies = (
    <Chips
      label="Currency"
      options={CURRENCIES}
      value={currency}
      onChange={(chosen) => void onChange(chosen)}
    />
  );
  return (
    <>
      <TextField
        name="cents"
        label="Amount"
        placeholder="0.00"
        inputMode="decimal"
        autoComplete="off"
        autoFocus={autoFocus}
        onChangeText={(text) => currencyIn(text) && onChange(currencyIn(text))}
        style={[styles.amount, { fontSize: typed.length > FITS_AT_FULL_SIZE ? 19 : 28 }]}
        allowFontScaling={false}
        after={!hasLargeText() && <View style={styles.currencies}>{currencies}</View>}
      />
      {hasLargeText() && currencies}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 60, fontFamily: fonts.mono },
  currencies: { paddingRight: space.sm },
});
