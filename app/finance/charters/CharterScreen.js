import { useState } from 'react';
import { formatDate, formatDateRange } from '@/domain/dates';
import { mayAddEntry } from '@/domain/finance/own';
import { formatMoney } from '@/domain/money';
import { countedCopy } from '@/domain/records';
import { runsVessel } from '@/domain/roles';
import {
  Button,
  IconButton,
  ListWithDetail,
  Loading,
  NotAvailable,
  Notice,
  Page,
  PageBody,
  RecordNotices,
  Row,
  StatTile,
} from '@/src/components';
import { useStatement } from '@/src/hooks/charters';
import { useOffice } from '@/src/hooks/layout';
import { useGoBack, useOpenLink, useParams } from '@/src/hooks/navigation';
import { useReceived, useRecord, useUser } from '@/src/hooks/records';
import { TransferDetail } from '../cash/TransferDetail';
import { TransferForm } from '../cash/TransferForm';
import { EntryDetail } from '../entry/EntryDetail';
import { openEntryForm } from '../entry/EntryFormHost';
import { doubtOn, toneOf } from './CharterCard';
import { CharterForm } from './CharterForm';
import { CharterRatesForm } from './CharterRatesForm';
import { PrintButton, SettleButton } from './statementButtons';
import { StatementPanels } from './StatementPanels';

function Tiles({ charter, statement }) {
  const { totals } = statement;
  const tile = (label, cents, more) => (
    <StatTile label={label} value={formatMoney(cents, charter.currency)} {...more} />
  );
  const left = tile('Left', totals.left, {
    tone: charter.settledOn ? undefined : toneOf(totals),
    note: doubtOn(statement),
    noteTone: 'caution',
  });
  const office = useOffice();
  return (
    <>
      {!office && <Row>{left}</Row>}
      <Row gap="md">
        {tile('Received', totals.received, {
          note: totals.returned > 0 && `${formatMoney(totals.returned, charter.currency)} returned`,
        })}
        {tile('Spent', totals.spent)}
        {office && left}
      </Row>
    </>
  );
}

function Standing({ charter: { settledOn, settledByName }, totals }) {
  if (settledOn)
    return <Notice tone="good">{`Settled by ${settledByName} on ${formatDate(settledOn)}.`}</Notice>;
  const tone = toneOf(totals);
  const words =
    totals.left < 0
      ? 'More has been spent than was received.'
      : 'The allowance is running low: less than a fifth is left.';
  return tone ? <Notice tone={tone}>{`${words} Ask the guest to top it up.`}</Notice> : null;
}

function Charter({ record, onBack }) {
  const charter = countedCopy(record) ?? record;
  const { id, vesselId, settledOn } = charter;
  const user = useUser();
  const [{ entry, transfer, edit }, setParams] = useParams();
  const [sheet, setSheet] = useState();
  const statement = useStatement(charter);
  const { missing } = statement.totals;
  const inCharge = runsVessel(user, vesselId);
  const mayChange = inCharge && !settledOn;
  const close = () => setSheet(undefined);
  const giveRates = (label) =>
    mayChange && <Button kind="quiet" label={label} onPress={() => setSheet('rates')} />;
  const detail =
    (entry && <EntryDetail key={entry} id={entry} />) ||
    (transfer && <TransferDetail key={transfer} id={transfer} />);
  const ownRates = Object.keys(charter.rates ?? {});
  return (
    <Page
      overline={`Charter · ${formatDateRange(charter.startDate, charter.endDate)}`}
      title={charter.guest}
      onBack={onBack}
      main={
        mayAddEntry(user) && {
          label: 'Add expense',
          onPress: () => openEntryForm({ vesselId, values: { charterId: id } }),
        }
      }
      actions={
        mayChange && (
          <IconButton
            framed
            icon="create-outline"
            label="Edit charter"
            onPress={() => setParams({ edit: '1', entry: undefined, transfer: undefined })}
          />
        )
      }
    >
      <ListWithDetail detail={detail}>
        <PageBody>
          <RecordNotices table="charters" id={id} />
          <Tiles charter={charter} statement={statement} />
          <Standing charter={charter} totals={statement.totals} />
          {missing.length > 0 && (
            <Notice
              action={giveRates('Give rates')}
            >{`There is no rate for ${missing.join(' or ')}, so those lines are left out of the totals.`}</Notice>
          )}
          {missing.length === 0 && ownRates.length > 0 && (
            <Notice
              tone="accent"
              action={giveRates('Change')}
            >{`This charter has its own rate for ${ownRates.join(' and ')}.`}</Notice>
          )}
          <Row wrap>
            {inCharge && (
              <Button grow label="Money in" icon="enter-outline" onPress={() => setSheet('moneyIn')} />
            )}
            {inCharge && settledOn && (
              <Button grow label="Money back" icon="exit-outline" onPress={() => setSheet('moneyOut')} />
            )}
            <PrintButton charter={charter} statement={statement} />
            {inCharge && <SettleButton charter={charter} statement={statement} />}
          </Row>
          <StatementPanels currency={charter.currency} statement={statement} />
        </PageBody>
      </ListWithDetail>
      {edit && !detail && mayChange && (
        <CharterForm record={record} vesselId={vesselId} onClose={() => setParams({ edit: undefined })} />
      )}
      {sheet === 'rates' && <CharterRatesForm charter={charter} missing={missing} onClose={close} />}
      {sheet?.startsWith('money') && (
        <TransferForm kind={sheet} vesselId={vesselId} charterId={id} onClose={close} />
      )}
    </Page>
  );
}

export function CharterScreen() {
  const [{ charter: id }] = useParams();
  const charter = useRecord('charters', id);
  const received = useReceived('charters');
  const openLink = useOpenLink();
  const onBack = useGoBack() ?? (() => openLink('/finance?tab=charters'));
  if (charter) return <Charter key={id} record={charter} onBack={onBack} />;
  return (
    <Page title="Charter" onBack={onBack}>
      {received ? <NotAvailable /> : <Loading />}
    </Page>
  );
}
