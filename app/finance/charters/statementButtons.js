import { useState } from 'react';
import { z } from 'zod';
import { describeOutcome, receiptsOf } from '@/domain/charters/account';
import { DAY, HOUR } from '@/domain/dates';
import { dependingOn, typedAmount } from '@/domain/finance/typedValues';
import { plainAmount } from '@/domain/money';
import { charterStatementPage } from '@/domain/print/charterStatement';
import { isOfficer } from '@/domain/roles';
import {
  Button,
  ChoiceField,
  confirm,
  FormSheet,
  Notice,
  Row,
  StatTile,
  Text,
  TextField,
  useField,
} from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { printPage } from '@/src/device/print';
import { useCharterActions } from '@/src/hooks/charters';
import { useNow, useToday } from '@/src/hooks/clock';
import { useUnheard } from '@/src/hooks/closing';
import { useFinanceActions } from '@/src/hooks/finance';
import { useNameOf, useUser } from '@/src/hooks/records';
import { accountOption, usePayingAccounts } from '../cash/fields';

// The server notes one check-in an hour.
const LATELY = 2 * HOUR;

/** A sentence that names the shipmates whose devices may still hold receipts for this charter, if there are any. */
function useSilentShipmates({ vesselId, endDate, settledOn }) {
  const now = useNow();
  const names = useUnheard(vesselId, Math.min(now - LATELY, Date.parse(endDate) + 2 * DAY));
  return (
    isOfficer(useUser()) &&
    !settledOn &&
    names.length > 0 &&
    `Not heard from lately, so they may have more receipts: ${names.join(', ')}.`
  );
}

function naming(words, receipts) {
  return (
    receipts.length > 0 &&
    `${words}: ${receipts.map(({ number, line }) => `No. ${number} ${line.title}`).join(', ')}.`
  );
}

export function PrintButton({ charter, statement: { rows, since, complete } }) {
  const today = useToday();
  const nameOf = useNameOf();
  const { withPictures } = useCharterActions();
  const { findEntry } = useFinanceActions();
  const silent = useSilentShipmates(charter);

  async function print() {
    const receipts = await withPictures(receiptsOf(rows.lines, findEntry));
    const lacks = [
      !complete && 'This device has not received all of the charter’s months yet.',
      naming(
        'No receipt was attached',
        receipts.filter(({ paths }) => paths.length === 0),
      ),
      naming(
        'Receipts that this device lacks or cannot open',
        receipts.filter(({ isWhole }) => !isWhole),
      ),
      silent,
    ].filter(Boolean);
    const question = { title: 'Before you print', message: lacks.join('\n\n'), confirmLabel: 'Print anyway' };
    if (lacks.length > 0 && !(await confirm(question))) return;
    await printPage(
      charterStatementPage({
        charter,
        vesselName: nameOf('vessels', charter.vesselId),
        rows,
        since,
        receipts,
        today,
      }),
    );
  }
  return <Button grow label="Print statement" icon="print-outline" onPress={print} />;
}

function LastAmount({ currency }) {
  const { value: accountId } = useField('accountId');
  return accountId ? (
    <TextField name="cents" label={`Amount in ${currency}`} inputMode="decimal" autoComplete="off" />
  ) : null;
}

function SettleForm({ charter, statement, onClose }) {
  // What the captain was shown: a line that arrives while the form is open must not be settled unseen.
  const [{ rows, totals }] = useState(statement);
  const { left } = totals;
  const { currency } = charter;
  const [outcome, amount] = describeOutcome(left, currency);
  const date = useToday();
  const { settle } = useCharterActions();
  const silent = useSilentShipmates(charter);
  const accounts = usePayingAccounts(charter.vesselId).filter((account) => account.currency === currency);
  const schema = dependingOn(({ accountId }) =>
    z.object({
      accountId: z.string('Choose one'),
      cents: accountId ? typedAmount(deviceLocale(), currency) : z.any(),
    }),
  );
  return (
    <FormSheet
      overline={charter.guest}
      title="Settle the charter"
      submitLabel="Settle"
      done="Charter settled"
      schema={schema}
      defaultValues={{ accountId: left ? null : '', cents: plainAmount(Math.abs(left), currency) }}
      onSubmit={({ accountId, cents }) =>
        settle(charter, rows, {
          date,
          last: accountId ? { accountId, cents: -Math.sign(left) * cents } : undefined,
        })
      }
      onClose={onClose}
    >
      <Row>
        <StatTile label={outcome} value={amount} />
      </Row>
      {silent && <Notice>{silent}</Notice>}
      {left !== 0 && (
        <ChoiceField
          name="accountId"
          label={left > 0 ? 'Paid from' : 'Paid into'}
          options={[...accounts.map(accountOption), { value: '', label: 'No money moves now' }]}
        />
      )}
      <LastAmount currency={currency} />
      <Text variant="small">
        This fixes the statement. Whatever is logged later is shown apart, as after settlement.
      </Text>
    </FormSheet>
  );
}

export function SettleButton({ charter, statement }) {
  const [open, setOpen] = useState(false);
  const { undoSettlement } = useCharterActions();
  const whyNot =
    (!statement.complete && 'Not complete yet') ||
    (statement.totals.missing.length > 0 && 'Give rates to settle');

  async function undo() {
    const message =
      'The statement takes in everything logged since. The money that changed hands stays recorded.';
    if (await confirm({ title: 'Undo the settlement?', message, confirmLabel: 'Undo settlement' }))
      await undoSettlement(charter);
  }
  return (
    <>
      {charter.settledOn ? (
        <Button grow label="Undo settlement" onPress={undo} />
      ) : (
        <Button
          grow
          label="Settle…"
          icon="checkmark-done-outline"
          disabled={whyNot}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <SettleForm charter={charter} statement={statement} onClose={() => setOpen(false)} />}
    </>
  );
}
