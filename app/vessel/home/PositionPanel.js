import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '@/domain/dates';
import { isCaptain } from '@/domain/roles';
import { formatPosition, vesselAboard } from '@/domain/vessel/position';
import { Button, ErrorBoundary, Panel, showToast, Text } from '@/src/components';
import { askToLocate, mayLocate } from '@/src/device/location';
import { PositionMap } from '@/src/device/PositionMap';
import { useOffice } from '@/src/hooks/layout';
import { useRecords, useUser } from '@/src/hooks/records';
import { useOnline } from '@/src/hooks/sync';
import { useVesselActions } from '@/src/hooks/vessels';
import { colours, outlined } from '@/src/theme';
import { PositionLine } from '../Conditions';

function Sharing({ vessel }) {
  const user = useUser();
  const { setPresence } = useVesselActions();
  const aboard =
    vesselAboard(useRecords('presence').filter(({ userId }) => userId === user.id)) === vessel.id;
  const [allowed, setAllowed] = useState(true);
  useEffect(() => void mayLocate().then(setAllowed), []);

  async function share() {
    const granted = await askToLocate();
    setAllowed(granted);
    if (granted) await setPresence(vessel.id, 'aboard');
    else
      showToast('Location is not allowed', {
        tone: 'caution',
        detail: 'Allow it for Middlewatch in this device’s settings.',
      });
  }

  if (aboard && allowed)
    return <Text variant="small">Sent from this device every 15 minutes while you are aboard.</Text>;
  return <Button icon="locate-outline" label="I am aboard: share position" onPress={share} />;
}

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
      {isCaptain(useUser()) && <Sharing vessel={vessel} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  map: { ...outlined, backgroundColor: colours.ground, overflow: 'hidden' },
});
