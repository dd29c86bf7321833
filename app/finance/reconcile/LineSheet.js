import { useState } from 'react';
import { TRANSFER_KINDS } from '@/domain/cash/transfers';
import { addDays, daysBetween, formatDate } from '@/domain/dates';
import { creditorName } from '@/domain/finance/debts';
import { owedAmount } from '@/domain/finance/payments';
import { amountIn } from '@/domain/finance/value';
import { formatMoney } from '@/domain/money';
import { RATE_SPREAD } from '@/domain/reconciling/suggestions';
import { searchFor } from '@/domain/search';
import {
  Button,
  Column,
  FilterChip,
  FirstFew,
  Icon,
  ListRow,
  Row,
  SearchBox,
  SectionTitle,
  Sheet,
  showToast,
  Text,
} from '@/src/components';
import { useDebts, useRates } from '@/src/hooks/finance';
import { useReconcilingActions } from '@/src/hooks/reconciling';
import { useNameOf } from '@/src/hooks/records';
import { useLogLine } from '../cash/ReceiptsNeeded';
import { lineTitle, movementRow, outcomeOf, signedMoney } from './words';

/** The unpaid bills that the line would settle. Logging it as a new expense would count such a cost twice. */
function Bills({ line, onPay }) {
  const [nameOf, rates] = [useNameOf(), useRates()];
  // A bill may bear the day on which it was logged.
  const latest = addDays(line.date, 7);
  const bills = useDebts(line.vesselId).debts.filter((entry) => {
    const { cents, estimated } = amountIn(
      line.currency,
      { cents: owedAmount(entry), currency: entry.currency, date: line.date },
      rates,
    );
    return entry.date <= latest && Math.abs(-line.cents / cents - 1) <= (estimated ? RATE_SPREAD : 0);
  });
  const draw = (entry) => (
    <ListRow
      key={entry.id}
      title={creditorName(entry, nameOf)}
      subtitle={`${formatDate(entry.date)} · not marked as paid`}
      value={formatMoney(owedAmount(entry), entry.currency)}
      trailing={<Button kind="quiet" label="Pay and match" onPress={() => onPay(entry)} />}
    />
  );
  return bills.length > 0 && <FirstFew items={bills} first={3} draw={draw} />;
}

/** The suggested movements first, and then the nearest in date. */
function inLikelyOrder(free, line, suggestions) {
  const suggested = suggestions.flatMap(({ movements }) => movements);
  const distance = ({ date, isUnplaced }) => Math.abs(daysBetween(date, line.date)) + (isUnplaced ? 10 : 0);
  return [...new Set([...suggested, ...[...free].sort((a, b) => distance(a) - distance(b))])];
}

/** Everything that can be done with one line that is not matched. `onTransfer(kind)` opens the form for a transfer. */
export function LineSheet({ line, suggestions, free, account, onTransfer, onClose }) {
  const [nameOf, logLine, actions] = [useNameOf(), useLogLine(), useReconcilingActions()];
  const [ticked, setTicked] = useState([]);
  const [query, setQuery] = useState('');
  const chosen = free.filter(({ id }) => ticked.includes(id));
  const { words, fault } =
    chosen.length > 0 ? outcomeOf(line, chosen) : { fault: 'Tick what this line paid' };
  const matches = searchFor(query);
  const rows = inLikelyOrder(free, line, suggestions)
    .map((movement) => ({ id: movement.id, ...movementRow(movement, line.currency, nameOf) }))
    .filter(({ id, title, subtitle, value }) => ticked.includes(id) || matches(title, subtitle, value));
  const transferKinds = Object.entries(TRANSFER_KINDS)
    .filter(([, ends]) => ends[line.cents < 0 ? 'from' : 'to']?.(account))
    .map(([value, { label, detail }]) => ({ value, label, detail }));

  async function finish(work, done) {
    await work;
    showToast(done);
    onClose();
  }
  function log() {
    onClose();
    logLine(line);
  }
  function draw({ id, ...row }) {
    const isTicked = ticked.includes(id);
    return (
      <ListRow
        key={id}
        {...row}
        role="checkbox"
        aria-checked={isTicked}
        leading={
          <Icon
            name={isTicked ? 'checkbox' : 'square-outline'}
            size={22}
            tone={isTicked ? 'accent' : 'muted'}
          />
        }
        onPress={() => setTicked(isTicked ? ticked.filter((other) => other !== id) : [...ticked, id])}
      />
    );
  }
  const footer = (
    <Column gap="sm">
      {words && <Text variant="small">{words}</Text>}
      <Button
        kind="primary"
        label="Match"
        disabled={fault}
        onPress={() => finish(actions.match(line, chosen), 'Matched')}
      />
    </Column>
  );
  return (
    <Sheet
      overline={`${formatDate(line.date)} · ${account.name}`}
      title={lineTitle(line)}
      footer={footer}
      onClose={onClose}
    >
      <Text variant="figureLarge">{signedMoney(line.cents, line.currency)}</Text>
      <Row wrap gap="xs">
        <Button label="Make an entry" onPress={log} />
        <FilterChip label="Make a transfer" options={transferKinds} onChange={onTransfer} />
        {line.cents < 0 && !(line.askedOf && line.askedOf === account.holderId) && (
          <Button
            label="Receipt needed"
            onPress={() =>
              finish(actions.askForReceipt(line), `Sent to ${nameOf('users', account.holderId)}`)
            }
          />
        )}
        <Button
          kind="quiet"
          label="Set aside"
          onPress={() => finish(actions.match(line, []), 'Line set aside')}
        />
      </Row>
      <Bills
        line={line}
        onPay={(entry) => finish(actions.payWith(line, entry, owedAmount(entry)), 'Paid and matched')}
      />
      <SectionTitle>Or match it to what is logged</SectionTitle>
      <SearchBox value={query} onChange={setQuery} />
      {rows.length === 0 && <Text tone="secondary">Nothing is left to match.</Text>}
      <FirstFew items={rows} first={6} draw={draw} />
    </Sheet>
  );
}
