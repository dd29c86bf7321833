import { ConvertedSum } from '@/app/finance/figures';
import { VESSEL_TYPES } from '@/domain/tables/fleet';
import { Column, Divider, Panel, Row, SyncMark, Text, VesselStatusTag } from '@/src/components';
import { useRates } from '@/src/hooks/finance';

export function VesselCard({ vessel, spent, spentKnown, onPress }) {
  const { base } = useRates();
  return (
    <Panel onPress={onPress} style={{ flexGrow: 1 }}>
      <Row>
        <Text variant="heading" lines={1} grow>
          {vessel.name}
        </Text>
        <SyncMark sync={vessel.sync} />
        <VesselStatusTag status={vessel.status} />
      </Row>
      <Text variant="small">{[VESSEL_TYPES[vessel.type], vessel.flag].filter(Boolean).join(' · ')}</Text>
      <Divider />
      <Column gap="none">
        <Text variant="overline">Month to date</Text>
        {spentKnown ? (
          <ConvertedSum tally={spent} currency={base} align="flex-start" />
        ) : (
          <Text tone="muted">Not received yet</Text>
        )}
      </Column>
    </Panel>
  );
}
