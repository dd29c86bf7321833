import { useMemo, useState } from 'react';
import { readBalance } from '@/domain/cash/forms';
import { formatDate, formatDateRange, monthOf } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { newLines } from '@/domain/import/bank/newLines';
import { formatMoney, sumOf } from '@/domain/money';
import {
  Button,
  Field,
  FirstFew,
  Grid,
  Input,
  ListRow,
  Notice,
  Panel,
  Row,
  showToast,
  StatTile,
} from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useImportActions, useLookUp } from '@/src/hooks/imports';
import { useOpenLink } from '@/src/hooks/navigation';
import { useStatement } from '@/src/hooks/reconciling';
import { useMonths } from '@/src/hooks/records';
import { useOnline } from '@/src/hooks/sync';

function Remarks({ reading: { check, pending, foreign, blank = [] }, plan: { known, early }, account }) {
  const leftOut = [
    pending > 0 && `${pending} pending or declined`,
    foreign > 0 && `${foreign} not in ${account.currency}`,
    early > 0 && `${early} from before the account opened on ${formatDate(account.openedOn)}`,
    known > 0 && `${known} imported before`,
    blank.length > 0 && `${blank.length} with no amount (row ${blank.slice(0, 5).join(', ')})`,
  ].filter(Boolean);
  const mismatch = `The lines do not add up to the balances in the file${check?.row ? `, first at row ${check.row}` : ''}. Lines may be missing, or a column may be the wrong one.`;
  return (
    <>
      {check && (
        <Notice tone={check.agrees ? 'good' : 'danger'}>
          {check.agrees ? 'The lines agree with the balances in the file.' : mismatch}
        </Notice>
      )}
      {leftOut.length > 0 && <Notice tone="accent">{`Lines left out: ${leftOut.join('; ')}.`}</Notice>}
    </>
  );
}

/** What a statement would add to its account, and the button that adds it. */
export function StatementPreview({ file, account, reading, choices, onAnswer }) {
  const { lines, purchasesPositive } = reading;
  const money = (cents) => formatMoney(cents, account.currency);
  const [online, openLink, get] = [useOnline(), useOpenLink(), useLookUp('statementLines')];
  const { importStatement } = useImportActions();
  const earlier = useStatement(account.id)?.closing;
  const dates = useMemo(() => [...new Set(lines.map(({ date }) => date))].sort(), [lines]);
  const inTime = dates.filter((date) => date >= account.openedOn);
  const { missing } = useMonths('statementLines', [...new Set(inTime.map(monthOf))]);
  const plan = useMemo(
    () => newLines(lines, account, (id) => get('statementLines', id)),
    [lines, account, get],
  );

  const [typed, setTyped] = useState('');
  const balance = typed.trim() ? readBalance(typed, deviceLocale(), account.currency) : undefined;
  const closing =
    reading.closing ?? (balance && !balance.error ? { date: dates.at(-1), cents: balance.cents } : undefined);
  const isNews =
    closing && inTime.length > 0 && !(closing.date < earlier?.date) && closing.cents !== earlier?.cents;

  async function save() {
    const to = [inTime.at(-1), closing?.date ?? ''].sort()[1];
    await importStatement(
      file.name,
      { accountId: account.id, from: inTime[0], to, closing, choices },
      plan.add,
    );
    showToast(`${countOf(plan.add.length, 'line')} imported`);
    openLink(`/reconcile?account=${account.id}`);
  }
  const tile = (label, its) => (
    <StatTile
      label={label}
      value={money(Math.abs(sumOf(its.map(({ cents }) => cents))))}
      note={countOf(its.length, 'line')}
    />
  );
  const draw = ({ date, cents, description }, index) => (
    <ListRow
      key={index}
      title={description || 'No description'}
      subtitle={formatDate(date)}
      value={money(cents)}
    />
  );

  return (
    <>
      <Grid min={160} most={3}>
        {tile(
          'Money out',
          lines.filter(({ cents }) => cents < 0),
        )}
        {tile(
          'Money in',
          lines.filter(({ cents }) => cents > 0),
        )}
        {reading.closing && (
          <StatTile
            label="Closing balance"
            value={money(closing.cents)}
            note={`On ${formatDate(closing.date)}`}
          />
        )}
      </Grid>
      <Remarks reading={reading} plan={plan} account={account} />
      {lines.length > 0 && (
        <Panel
          title={`${account.name} · ${formatDateRange(dates[0], dates.at(-1))}`}
          aside={
            purchasesPositive !== undefined && (
              <Button
                kind="quiet"
                label="Swap in and out"
                onPress={() => onAnswer({ purchasesPositive: !purchasesPositive })}
              />
            )
          }
        >
          <FirstFew items={lines} first={5} draw={draw} />
          {!reading.closing && (
            <Field
              label="Closing balance"
              hint="The file prints none. Type the bank’s, with a minus if it is owed, to see the difference from the books."
              error={balance?.error}
            >
              <Input
                label="Closing balance"
                placeholder="Not known"
                value={typed}
                onChangeText={setTyped}
                invalid={balance?.error}
                frameStyle={{ maxWidth: 240 }}
              />
            </Field>
          )}
        </Panel>
      )}
      <Row>
        <Button
          kind="primary"
          label={
            plan.add.length > 0 ? `Import ${countOf(plan.add.length, 'line')}` : 'Save the closing balance'
          }
          disabled={
            (missing.length > 0 && (online ? 'Fetching those months…' : 'Connect to import')) ||
            (plan.add.length === 0 && !isNews && 'Nothing to import') ||
            Boolean(balance?.error)
          }
          onPress={save}
        />
      </Row>
    </>
  );
}
