import { ClockPrompt } from '@/app/crew/clocks/ClockPrompt';
import { Holdings } from '@/app/finance/cash/holdings';
import { ChartersUnderWay } from '@/app/finance/charters/CharterCard';
import { openEntryForm } from '@/app/finance/entry/EntryFormHost';
import { PileButton, PileNotice } from '@/app/finance/pile/ways';
import { QueriesForMe } from '@/app/finance/review/Queries';
import { isCaptain, isOfficer, isViewer } from '@/domain/roles';
import { mayLogExpenses } from '@/domain/tables/finance';
import { VESSEL_STATUSES, VESSEL_TYPES } from '@/domain/tables/fleet';
import {
  Button,
  Column,
  FilterChip,
  Page,
  PageBody,
  Row,
  SyncMark,
  Text,
  VesselStatusTag,
} from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';
import { useOffice } from '@/src/hooks/layout';
import { useUser } from '@/src/hooks/records';
import { vesselTones } from '@/src/theme';
import { AlertsPanel } from './AlertsPanel';
import { CrewPanel } from './CrewPanel';
import { PositionPanel } from './PositionPanel';
import { WeatherPanel } from './WeatherPanel';

const STATUSES = Object.entries(VESSEL_STATUSES).map(([value, label]) => ({
  value,
  label,
  tone: vesselTones[value],
}));

function StatusLine({ vessel: { id, status, sync, flag, imo, callSign } }) {
  const { save } = useRecordActions();
  return (
    <Row>
      {isOfficer(useUser()) ? (
        <FilterChip
          label="Status"
          options={STATUSES}
          value={status}
          onChange={(chosen) => save('vessels', { id, status: chosen })}
        />
      ) : (
        <VesselStatusTag status={status} />
      )}
      <SyncMark sync={sync} />
      <Text variant="small" align="right" lines={2} grow>
        {[flag, imo && `IMO ${imo}`, callSign].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const MoneyPanels = ({ vessel }) => (
  <>
    <QueriesForMe />
    <Holdings vessel={vessel} />
    <ChartersUnderWay vessel={vessel} />
  </>
);

const OfficePanels = ({ vessel }) => (
  <Row gap="md" align="flex-start">
    <Column grow>
      <PositionPanel vessel={vessel} />
      <WeatherPanel vessel={vessel} />
    </Column>
    <Column grow>
      <AlertsPanel vessel={vessel} />
      <MoneyPanels vessel={vessel} />
      <CrewPanel vessel={vessel} />
    </Column>
  </Row>
);

// Alerts come first, so that nobody has to scroll to see or raise one.
const PhonePanels = ({ vessel }) =>
  [AlertsPanel, MoneyPanels, PositionPanel, WeatherPanel, CrewPanel].map((Panel, index) => (
    <Panel key={index} vessel={vessel} />
  ));

const ViewerPanels = ({ vessel }) => (
  <>
    <PositionPanel vessel={vessel} />
    <WeatherPanel vessel={vessel} />
  </>
);

export function HomeScreen({ vessel }) {
  const user = useUser();
  const Panels = useOffice() ? OfficePanels : PhonePanels;
  const logExpense = (
    <>
      <PileButton vessel={vessel} />
      <Button
        kind="primary"
        icon="add"
        label="Log expense"
        onPress={() => openEntryForm({ vesselId: vessel.id })}
      />
    </>
  );
  return (
    <Page
      overline={VESSEL_TYPES[vessel.type]}
      title={vessel.name}
      actions={mayLogExpenses(user) && logExpense}
    >
      <PageBody>
        <StatusLine vessel={vessel} />
        <PileNotice vessel={vessel} />
        {isCaptain(user) && <ClockPrompt key={vessel.id} vessel={vessel} />}
        {isViewer(user) ? <ViewerPanels vessel={vessel} /> : <Panels vessel={vessel} />}
      </PageBody>
    </Page>
  );
}
