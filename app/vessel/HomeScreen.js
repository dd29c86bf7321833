import { openEntryForm } from '@/app/finance/entry/EntryFormHost';
import { mayLogExpenses } from '@/domain/tables/finance';
import { VESSEL_TYPES } from '@/domain/tables/fleet';
import { Button, Facts, Page, PageBody, Panel, VesselStatusTag } from '@/src/components';
import { useUser } from '@/src/hooks/records';

export function HomeScreen({ vessel }) {
  const mayLog = mayLogExpenses(useUser());
  return (
    <Page
      overline={VESSEL_TYPES[vessel.type]}
      title={vessel.name}
      actions={
        mayLog && (
          <Button
            kind="primary"
            icon="add"
            label="Log expense"
            onPress={() => openEntryForm({ vesselId: vessel.id })}
          />
        )
      }
    >
      <PageBody>
        <Panel title="Particulars">
          <Facts
            items={[
              ['Status', <VesselStatusTag key="status" status={vessel.status} />],
              ['Flag', vessel.flag],
              ['IMO number', vessel.imo],
              ['Call sign', vessel.callSign],
            ]}
          />
        </Panel>
      </PageBody>
    </Page>
  );
}
