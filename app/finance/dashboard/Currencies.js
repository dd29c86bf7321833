import { CURRENCIES } from '@/domain/currencies';
import { countOf } from '@/domain/describe';
import { describeRate } from '@/domain/finance/rates';
import { formatMoney } from '@/domain/money';
import { Grid, Panel, StatTile, Text, Touchable } from '@/src/components';
import { useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { figuresRow, noteFor, RateMissing } from '../figures';
import { baseFirst, otherCurrenciesIn } from './Breakdown';

const entriesOf = (total, currency) => countOf(total.counts[currency], 'entry', 'entries');
const gapsOf = (total, currency) => total.gaps.filter((gap) => gap.currency === currency);

/** The total, and what was spent in each of the main currencies. */
export function CurrencyTiles({ total, period, onOpen }) {
  const { base, rateFor } = useRates();
  const office = useOffice();
  function currencyTile(currency) {
    const toBase = currency !== base && !period.span && rateFor(period.month, currency);
    const note = [entriesOf(total, currency), toBase && describeRate(currency, toBase, base)];
    return (
      <StatTile
        key={currency}
        label={currency}
        value={formatMoney(total.cents[currency], currency)}
        {...noteFor({ gaps: gapsOf(total, currency) }, note.filter(Boolean).join(office ? ' · ' : '\n'))}
        onPress={() => onOpen({ currency })}
      />
    );
  }
  return (
    <Grid min={office ? 170 : 130} most={4} gap={office ? 'md' : 'sm'}>
      <StatTile
        label={`Total in ${base}`}
        value={formatMoney(total.converted, base)}
        {...noteFor(total, 'All currencies')}
        onPress={() => onOpen()}
      />
      {baseFirst(base).map(currencyTile)}
    </Grid>
  );
}

export function OtherCurrencies({ total, onOpen }) {
  const { base } = useRates();
  const currencies = otherCurrenciesIn(total).sort((a, b) => total.worth[b] - total.worth[a]);
  return (
    <Panel title="Other currencies" style={{ flexGrow: 1 }}>
      <Grid min={150} most={3} gap="sm">
        {currencies.map((currency) => (
          <Touchable
            key={currency}
            onPress={() => onOpen({ currency })}
            style={[figuresRow, { paddingBottom: 0 }]}
          >
            <Text variant="small" lines={1}>
              {CURRENCIES[currency].name}
            </Text>
            <Text variant="figure">{formatMoney(total.cents[currency], currency).replace(/\s/, ' ')}</Text>
            {gapsOf(total, currency).length > 0 ? (
              <RateMissing />
            ) : (
              <Text variant="figureSmall">≈ {formatMoney(total.worth[currency], base)}</Text>
            )}
          </Touchable>
        ))}
      </Grid>
    </Panel>
  );
}
