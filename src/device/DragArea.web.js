import { useRef } from 'react';
import { View } from 'react-native';

function placeOf({ currentTarget, clientX, clientY }) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Reports a pointer's `{ x, y }` within the area as it lands and as it drags. Clicks still reach the children. */
export function DragArea({ onLand, onDrag, style, ...view }) {
  // A drag that began elsewhere and passes over the area is not one of its own.
  const landed = useRef(false);
  function land(event) {
    landed.current = true;
    window.addEventListener('pointerup', () => (landed.current = false), { once: true, capture: true });
    onLand(placeOf(event));
  }
  return (
    <View
      style={[style, { touchAction: 'none', userSelect: 'none' }]}
      onPointerDown={land}
      onPointerMove={(event) => landed.current && event.buttons && onDrag(placeOf(event))}
      {...view}
    />
  );
}
