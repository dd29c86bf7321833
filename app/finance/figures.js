import { countOf } from '@/domain/describe';
import { budgetUse, describeComparison } from '@/domain/finance/budgets';
import { paymentLabel } from '@/domain/finance/payments';
import { RATE_MISSING } from '@/domain/finance/rates';
import { describeTally } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { Column, ProgressBar, Row, Tag, Text } from '@/src/components';
import { TOUCH, colours, space } from '@/src/theme';

const PAYMENT_TONES = {
  Paid: 'good',
  Overdue: 'danger',
  Overpaid: 'danger',
  Unpaid: 'secondary',
  'Part paid': 'caution',
};

export function PaymentTag({ entry, today }) {
  const label = paymentLabel(entry, today);
  return <Tag label={label} tone={PAYMENT_TONES[label]} />;
}

export const RateMissing = () => (
  <Text variant="small" tone="caution">
    {RATE_MISSING}
  </Text>
);

/** A tally in the base currency, marked when lines were left out of it. */
export function ConvertedSum({ tally, currency, align = 'flex-end' }) {
  return (
    <Column gap="none" align={align}>
      <Text variant="figure">{formatMoney(tally?.converted ?? 0, currency)}</Text>
      {tally?.gaps.length > 0 && <RateMissing />}
    </Column>
  );
}

export const CharteredNote = ({ tally }) =>
  tally?.count > 0 && (
    <Text variant="small">{`Charged to charters, and not in these totals: ${describeTally(tally)}`}</Text>
  );

/** Says so if a cost is only a share of its entry. */
export const shareWords = ({ entry, cents }) =>
  Math.abs(cents) < entry.cents && `Share of ${formatMoney(entry.cents, entry.currency)}`;

export const entriesIn = (tally) => countOf(tally.count, 'entry', 'entries');

/** A StatTile's note: the usual one, unless lines were left out of its figure. */
export const noteFor = (tally, note, noteTone) =>
  tally.gaps.length > 0 ? { note: RATE_MISSING, noteTone: 'caution' } : { note, noteTone };

/** With a `currency` it names the two amounts, for a row whose own figures are not those. */
export function BudgetBar({ comparison, currency, inTable }) {
  const { share, over, label } = budgetUse(comparison);
  return (
    <Column gap="none" grow={inTable} style={inTable && { paddingLeft: space.xxl }}>
      <Row>
        <ProgressBar
          label="Budget used"
          value={share}
          tone={over ? 'danger' : 'accent'}
          style={{ flex: 1 }}
        />
        <Text variant="figureSmall" tone={over ? 'danger' : 'text'} align="right" style={{ minWidth: 68 }}>
          {label}
        </Text>
      </Row>
      {currency && (
        <Text variant="figureSmall" align="right">
          {describeComparison(comparison, currency)}
        </Text>
      )}
    </Column>
  );
}

/** A pressable row of figures inside a Panel, on a phone. */
export const figuresRow = {
  minHeight: TOUCH,
  justifyContent: 'center',
  gap: 2,
  paddingVertical: space.sm,
  borderTopWidth: 1,
  borderTopColor: colours.line,
};

export const setIn = ({ inDepartment }) => inDepartment && { marginLeft: space.md };
