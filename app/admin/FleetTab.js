import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ExportButton } from '@/app/finance/exports/ExportButton';
import { MAIN_CURRENCIES } from '@/domain/currencies';
import { organisations } from '@/domain/tables/fleet';
import {
  Attachment,
  Button,
  ChoiceField,
  Facts,
  FileField,
  Grid,
  Loading,
  Notice,
  PageBody,
  Panel,
  RecordForm,
  SyncMark,
  Text,
  TextField,
} from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useExportActions } from '@/src/hooks/exports';
import { useOrganisation, useUser } from '@/src/hooks/records';

function BaseWarning({ from }) {
  const to = useWatch({ name: 'baseCurrency' });
  if (to === from) return null;
  return (
    <Notice>
      Rates and budgets set in {from} will not apply. Totals read “rate missing” until you set rates to {to}.
      Nothing is erased, and closed months keep their worth.
    </Notice>
  );
}

function FleetForm({ fleet, onClose }) {
  return (
    <RecordForm table="organisations" noun="settings" title="Fleet settings" record={fleet} onClose={onClose}>
      <TextField name="name" label="Fleet name" autoCapitalize="words" />
      <FileField
        name="logoPath"
        label="Logo"
        hint="It goes on the owner’s report."
        table="organisations"
        recordId={fleet.id}
        maxSide={600}
      />
      <ChoiceField name="baseCurrency" label="Base currency" options={MAIN_CURRENCIES} />
      <BaseWarning from={fleet.baseCurrency} />
    </RecordForm>
  );
}

function ArchivePanel() {
  const { make } = useExportActions();
  const request = { kind: 'fleet', today: useToday() };
  return (
    <Panel title="Your data">
      <Text tone="secondary">
        One ZIP of all the fleet’s records and files. It holds wages and passport details, so keep it safe.
      </Text>
      <ExportButton
        label="Download everything"
        title="The fleet’s archive"
        make={(watcher) => make(request, watcher)}
      />
    </Panel>
  );
}

export function FleetTab() {
  const fleet = useOrganisation();
  const refusal = organisations.refusal({ user: useUser() });
  const [editing, setEditing] = useState();
  if (!fleet) return <Loading />;
  return (
    <PageBody>
      <Grid min={420}>
        <Panel title="Fleet code" style={{ flexGrow: 1 }}>
          <Text variant="figureLarge" selectable>
            {fleet.fleetCode}
          </Text>
          <Text tone="secondary">
            Hand this out with each username. A device asks for it once, at its first sign-in.
          </Text>
        </Panel>
        <Panel title="Settings" aside={<SyncMark sync={fleet.sync} />}>
          <Facts
            items={[
              ['Fleet name', fleet.name],
              ['Base currency', fleet.baseCurrency],
            ]}
          />
          {fleet.logoPath && <Attachment path={fleet.logoPath} title="The fleet’s logo" />}
          {refusal ? (
            <Text variant="small">{refusal.message}</Text>
          ) : (
            <Button icon="create-outline" label="Edit settings" onPress={() => setEditing(fleet)} />
          )}
        </Panel>
        {!refusal && <ArchivePanel />}
      </Grid>
      {editing && <FleetForm fleet={editing} onClose={() => setEditing(undefined)} />}
    </PageBody>
  );
}
