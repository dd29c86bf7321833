import { payerName } from '@/domain/cash/accounts';
import { formatDate } from '@/domain/dates';
import { authorName, pagesOf, payeeOf } from '@/domain/finance/entries';
import { costOf, linesAsShown } from '@/domain/finance/lines';
import { describeCharge, describeRate } from '@/domain/finance/rates';
import { chargeOn, rateNeededBy, signed } from '@/domain/finance/value';
import { formatMoney } from '@/domain/money';
import { dateOfLine } from '@/domain/reconciling/ids';
import { Column, Facts, Panel, Row, SyncMark, Tag, Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { PaymentTag, RateMissing } from '../figures';

// With no payee the note is the title, and is repeated only where the title might be cut short.
const SHORT_NOTE = 80;

function Conversion({ entry }) {
  const rates = useRates();
  const { month, currency } = rateNeededBy(entry);
  if (currency === rates.base) return null;
  const toBase = rates.rateFor(month, currency);
  if (!toBase) return <RateMissing />;
  return (
    <Text variant="figureSmall">
      ≈ {formatMoney(costOf(entry, rates).converted, rates.base)} at{' '}
      {describeRate(currency, toBase, rates.base)}
    </Text>
  );
}

function Shares({ entry }) {
  const rates = useRates();
  const nameOf = useNameOf();
  return (
    <Panel title="Split">
      {linesAsShown(entry, rates).map(({ index, categoryId, charterId, cents, converted }) => (
        <Row key={index} align="flex-start">
          <Text grow>
            {nameOf('categories', categoryId)}
            {charterId && ', for the charter'}
          </Text>
          <Column gap="none" align="flex-end">
            <Text variant="figure">{formatMoney(cents, entry.currency)}</Text>
            {entry.currency !== rates.base && converted !== undefined && (
              <Text variant="figureSmall">{formatMoney(converted, rates.base)}</Text>
            )}
          </Column>
        </Row>
      ))}
    </Panel>
  );
}

function StateTag({ entry }) {
  const today = useToday();
  if (!entry.deletedAt) return <PaymentTag entry={entry.accepted ?? entry} today={today} />;
  return entry.replacedBy ? <Tag label="Replaced" /> : <Tag label="Deleted" tone="danger" />;
}

export function EntryFacts({ entry }) {
  const nameOf = useNameOf();
  const charged = chargeOn(entry);
  const money = (cents, currency = entry.currency) => cents && formatMoney(signed(entry, cents), currency);
  return (
    <>
      <Column gap="none">
        <Row between wrap>
          <Text variant="figureLarge">{money(entry.cents)}</Text>
          <Row>
            <SyncMark sync={entry.sync} />
            <StateTag entry={entry} />
          </Row>
        </Row>
        {charged && (
          <Text variant="figureSmall">
            Charged {money(charged.cents, charged.currency)} at {describeCharge(entry, charged)}
          </Text>
        )}
        <Conversion entry={entry} />
      </Column>
      <Facts
        items={[
          ['Date', formatDate(entry.date, 'ddd D MMM YYYY')],
          ['Due', entry.dueDate && formatDate(entry.dueDate, 'ddd D MMM YYYY')],
          ['Category', !entry.split && nameOf('categories', entry.categoryId)],
          ['Invoice number', entry.invoiceNumber],
          ['Tax included', money(entry.taxCents)],
          ['Note', payeeOf(entry, nameOf) || entry.note?.length > SHORT_NOTE ? entry.note : undefined],
          ['Logged by', authorName(entry, nameOf)],
          [entry.kind === 'refund' ? 'Paid into' : 'Paid from', payerName(entry, nameOf)],
          ['Statement', entry.lineId && `Matched to a line of ${formatDate(dateOfLine(entry.lineId))}`],
          ['Charter', entry.charterId && nameOf('charters', entry.charterId)],
          ['Receipt', pagesOf(entry).length === 0 && 'None'],
        ]}
      />
      {entry.split && <Shares entry={entry} />}
    </>
  );
}
