import { useMemo } from 'react';
import { CURRENCIES, CURRENCY_CODES, isMainCurrency } from '@/domain/currencies';
import { OptionSheet } from '@/src/components';
import { useInUse } from '@/src/hooks/finance';

function optionFor(code) {
  const { name, countries, signs } = CURRENCIES[code];
  const places = countries.flatMap((country) => [country.name, ...country.aliases]);
  return { value: code, label: code, detail: name, keywords: [...places, ...signs].join(' ') };
}

/** Every currency but those in `except`, first the ones in use. It is searched by code, name or country. */
export function CurrencySheet({ title = 'Currency', except = [], ...sheet }) {
  const { currencies } = useInUse();
  const options = useMemo(
    () =>
      [...new Set([...CURRENCY_CODES.filter(isMainCurrency), ...currencies, ...CURRENCY_CODES])].map(
        optionFor,
      ),
    [currencies],
  );
  return (
    <OptionSheet
      searchFirst
      overline="By code, name or country"
      title={title}
      options={options.filter(({ value }) => !except.includes(value))}
      {...sheet}
    />
  );
}
