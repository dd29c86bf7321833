import { StyleSheet, View } from 'react-native';
import { formatDate } from '@/domain/dates';
import { isCaptain } from '@/domain/roles';
import { formatPosition } from '@/domain/vessel/position';
import { ErrorBoundary, Panel, Text } from '@/src/components';
import { PositionMap } from '@/src/device/PositionMap';
import { useOffice } from '@/src/hooks/layout';
import { useUser } from '@/src/hooks/records';
import { useOnline } from '@/src/hooks/sync';
import { colours, outlined } from '@/src/theme';
import { PositionLine } from '../Conditions';
import { PositionSharing } from '../PositionSharing';

export function PositionPanel({ vessel }) {
  const online = useOnline();
  const height = useOffice() ? 340 : 180;
  const { positionAt, lastLat, lastLon } = vessel;
  return (
    <Panel
      title="Position"
      aside={
        positionAt && <Text variant="figureSmall">{`${formatDate(positionAt, 'D MMM HH:mm')} UTC`}</Text>
      }
    >
      {positionAt && (
        <View
          role="img"
          aria-label={`Chart around ${formatPosition(vessel)}`}
          style={[styles.map, { height }]}
        >
          <ErrorBoundary>
            <PositionMap lat={lastLat} lon={lastLon} online={online} />
          </ErrorBoundary>
        </View>
      )}
      <PositionLine vessel={vessel} />
      {isCaptain(useUser()) && <PositionSharing vessel={vessel} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  map: { ...outlined, backgroundColor: colours.ground, overflow: 'hidden' },
});
