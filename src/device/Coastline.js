import { geoAzimuthalEquidistant, geoGraticule, geoPath } from 'd3-geo';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/land-50m.json';
import { colours } from '@/src/theme';

const LAND = feature(atlas, atlas.objects.land);
const GRATICULE = geoGraticule().step([2, 2])();
const PIXELS_PER_RADIAN = 3200;

/** A chart drawn from the bundled Natural Earth coastline, so it needs no tiles and no link. */
export default function Coastline({ lat, lon }) {
  const [{ width, height }, setSize] = useState({});
  const [land, graticule] = useMemo(() => {
    if (!width) return [];
    const frame = [
      [0, 0],
      [width, height],
    ];
    const projection = geoAzimuthalEquidistant().rotate([-lon, -lat]).clipAngle(15).scale(PIXELS_PER_RADIAN);
    const draw = geoPath(projection.translate([width / 2, height / 2]).clipExtent(frame));
    return [draw(LAND), draw(GRATICULE)];
  }, [lat, lon, width, height]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {graticule && <Path d={graticule} fill="none" stroke={colours.raised} />}
          {land && <Path d={land} fill={colours.line} stroke={colours.bar} />}
          <Circle cx={width / 2} cy={height / 2} r={13} fill={colours.accent} opacity={0.25} />
          <Circle cx={width / 2} cy={height / 2} r={5} fill={colours.accent} />
        </Svg>
      )}
    </View>
  );
}
