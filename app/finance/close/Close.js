import { useState } from 'react';
import { closeId, isClosed, reopenForm } from '@/domain/closing/months';
import { formatMonth, formatTime, monthOf } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { isManager } from '@/domain/roles';
import {
  Button,
  Facts,
  FormSheet,
  Grid,
  Notice,
  PageBody,
  Panel,
  Row,
  Tag,
  Text,
  TextField,
} from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useClosed, useClosingActions } from '@/src/hooks/closing';
import { useRates, useSpending } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useRecord, useUser } from '@/src/hooks/records';
import { useOnline } from '@/src/hooks/sync';
import { useVessels } from '@/src/hooks/vessels';
import { ReportButton } from '../exports/ReportButton';
import { ConvertedSum } from '../figures';
import { MissingMonths, PeriodStepper } from '../period';
import { OpenMonth } from './OpenMonth';

function ReopenButton({ vessel, month }) {
  const [open, setOpen] = useState(false);
  const { reopen } = useClosingActions();
  return (
    <>
      <Button
        kind="quiet"
        label="Reopen…"
        aria-label={`Reopen for ${vessel.name}`}
        disabled={!useOnline() && 'Connect to reopen'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FormSheet
          overline={vessel.name}
          title={`Reopen ${formatMonth(month)}`}
          submitLabel="Reopen month"
          done={`${formatMonth(month)} is open again`}
          schema={reopenForm}
          defaultValues={{ reason: '' }}
          onSubmit={({ reason }) => reopen({ vesselId: vessel.id, month, reason })}
          onClose={() => setOpen(false)}
        >
          <Text tone="secondary">
            Its figures can then change, and what arrived late counts in it again. A report that you have sent
            may no longer be true.
          </Text>
          <TextField
            name="reason"
            label="Reason"
            hint="It goes in the log, and to the other managers."
            autoFocus
          />
        </FormSheet>
      )}
    </>
  );
}

const figure = (cents, currency) => <Text variant="figure">{formatMoney(cents, currency)}</Text>;

function VesselMonth({ vessel, month, spent, hasEnded }) {
  const manager = isManager(useUser());
  const { base } = useRates();
  const closed = useClosed(vessel.id);
  const record = useRecord('closes', closeId(vessel.id, month));
  const isShut = isClosed(month, closed);
  const close = isShut && !record?.deletedAt && record;
  const { reopened } = record ?? {};
  return (
    <Panel style={{ flexGrow: 1 }}>
      <Row>
        <Text variant="heading" role="heading" aria-level={2} lines={1} grow>
          {vessel.name}
        </Text>
        {isShut ? <Tag label="Closed" tone="good" icon="lock-closed" /> : <Tag label="Open" tone="accent" />}
      </Row>
      <Facts
        items={[
          [
            'Spent',
            close ? (
              figure(close.cents, close.base)
            ) : (
              <ConvertedSum key="spent" tally={spent} currency={base} />
            ),
          ],
          ...(close
            ? close.balances.map(({ name, cents, currency }) => [
                `${name} at the end`,
                figure(cents, currency),
              ])
            : []),
          ['Closed by', close && `${close.byName}, ${formatTime(close.at)}`],
          ['Reopened by', reopened && `${reopened.byName}, ${formatTime(reopened.at)}: ${reopened.reason}`],
        ]}
      />
      {manager && !isShut && hasEnded && <OpenMonth key={month} vessel={vessel} month={month} />}
      <ReportButton vessel={vessel} month={month} />
      {manager && closed?.month === month && <ReopenButton vessel={vessel} month={month} />}
    </Panel>
  );
}

export function Close({ period: { month, months, label } }) {
  const office = useOffice();
  const { byVessel, missing } = useSpending(months);
  const vessels = useVessels().filter(({ id, archived }) => !archived || byVessel.has(id));
  const hasEnded = month < monthOf(useToday());
  return (
    <PageBody>
      {!office && <PeriodStepper />}
      {!hasEnded && <Notice tone="accent">{`${label} can be closed once it has ended.`}</Notice>}
      <MissingMonths months={missing} />
      <Grid min={420} most={2}>
        {vessels.map((vessel) => (
          <VesselMonth
            key={vessel.id}
            vessel={vessel}
            month={month}
            spent={byVessel.get(vessel.id)}
            hasEnded={hasEnded}
          />
        ))}
      </Grid>
    </PageBody>
  );
}
