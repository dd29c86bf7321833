import { lazy, Suspense, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, outlined, radius } from '@/src/theme';

const Coastline = lazy(() => import('@/src/device/Coastline'));

/** Every vessel that has shared a position, on one chart. */
export function FleetChart({ vessels }) {
  const marks = useMemo(
    () =>
      vessels.flatMap(({ name, lastLat: lat, lastLon: lon }) =>
        lat === undefined ? [] : { name, lat, lon },
      ),
    [vessels],
  );
  return (
    marks.length > 0 && (
      <View
        role="img"
        aria-label={`Chart of ${marks.map(({ name }) => name).join(', ')}`}
        style={styles.chart}
      >
        <Suspense>
          <Coastline marks={marks} />
        </Suspense>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  chart: {
    ...outlined,
    height: 260,
    borderRadius: radius.panel,
    backgroundColor: colours.ground,
    overflow: 'hidden',
  },
});
