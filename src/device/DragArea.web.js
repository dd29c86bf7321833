import { View } from 'react-native';

function placeOf({ currentTarget, clientX, clientY }) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Reports a pointer's `{ x, y }` within the area as it lands and as it drags. Clicks still reach the children. */
export const DragArea = ({ onLand, onDrag, style, ...view }) => (
  <View
    style={[style, { touchAction: 'none', userSelect: 'none' }]}
    onPointerDown={(event) => onLand(placeOf(event))}
    onPointerMove={(event) => event.buttons && onDrag(placeOf(event))}
    {...view}
  />
);
