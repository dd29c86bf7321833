import { geoAzimuthalEquidistant, geoCentroid, geoDistance, geoGraticule, geoPath } from 'd3-geo';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/land-50m.json';
import { colours, fonts } from '@/src/theme';

const LAND = feature(atlas, atlas.objects.land);
const PIXELS_PER_RADIAN = 3200;
const MARGIN = 44;
const LABEL = { width: 110, height: 14 };

/** The closest view that has all the points, and never closer than suits one. */
function projectionFor(points, width, height) {
  const [lon, lat] = geoCentroid({ type: 'MultiPoint', coordinates: points });
  const projection = geoAzimuthalEquidistant().rotate([-lon, -lat]).scale(1).translate([0, 0]);
  const [[left, top], [right, bottom]] = geoPath(projection).bounds({
    type: 'MultiPoint',
    coordinates: points,
  });
  const scale = Math.min(
    PIXELS_PER_RADIAN,
    (width - 2 * MARGIN) / (right - left),
    (height - 2 * MARGIN) / (bottom - top),
  );
  const reach =
    Math.max(...points.map((point) => geoDistance(point, [lon, lat]))) + Math.hypot(width, height) / scale;
  return projection
    .scale(scale)
    .translate([(width - (left + right) * scale) / 2, (height - (top + bottom) * scale) / 2])
    .clipAngle(Math.min(170, (reach * 180) / Math.PI))
    .clipExtent([
      [0, 0],
      [width, height],
    ]);
}

/** Vessels that lie together have their names one under another. */
function withLabels(placed) {
  const taken = [];
  return [...placed]
    .sort((a, b) => a.y - b.y)
    .map((mark) => {
      const near = taken.filter(({ x }) => Math.abs(x - mark.x) < LABEL.width);
      const labelY = Math.max(mark.y + 4, ...near.map((other) => other.labelY + LABEL.height));
      taken.push({ ...mark, labelY });
      return taken.at(-1);
    });
}

/** A chart of some `marks`, each `{ lat, lon, name? }`, from the bundled Natural Earth coastline. It needs no link. */
export default function Coastline({ marks }) {
  const [{ width, height }, setSize] = useState({});
  // As text, so that the land is drawn again only when something has moved.
  const places = JSON.stringify(marks.map(({ lon, lat }) => [lon, lat]));
  const chart = useMemo(() => {
    if (!width) return undefined;
    const projection = projectionFor(JSON.parse(places), width, height);
    const step = projection.scale() > PIXELS_PER_RADIAN / 3 ? 2 : 10;
    const draw = geoPath(projection).digits(1);
    return { projection, land: draw(LAND), graticule: draw(geoGraticule().step([step, step])()) };
  }, [places, width, height]);

  function drawMark({ name, x, y, labelY }, index) {
    const side = x > width - LABEL.width ? -1 : 1;
    return (
      <G key={index}>
        <Circle cx={x} cy={y} r={name ? 9 : 13} fill={colours.accent} opacity={0.25} />
        <Circle cx={x} cy={y} r={name ? 4 : 5} fill={colours.accent} />
        {name && (
          <Text
            x={x + side * 13}
            y={labelY}
            textAnchor={side > 0 ? 'start' : 'end'}
            fill={colours.text}
            fontFamily={fonts.semibold}
            fontSize={11}
          >
            {name}
          </Text>
        )}
      </G>
    );
  }
  const place = ({ name, lon, lat }) => {
    const [x, y] = chart.projection([lon, lat]);
    return { name, x, y };
  };

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {chart && (
        <Svg width={width} height={height}>
          {chart.graticule && <Path d={chart.graticule} fill="none" stroke={colours.raised} />}
          {chart.land && <Path d={chart.land} fill={colours.line} stroke={colours.bar} />}
          {withLabels(marks.map(place)).map(drawMark)}
        </Svg>
      )}
    </View>
  );
}
