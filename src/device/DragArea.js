import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Reports a finger's `{ x, y }` within the area as it lands and as it drags. Taps still reach the children. */
export function DragArea({ onLand, onDrag, ...view }) {
  // It starts sooner than the sheet's own gesture, so dragging down marks cells instead of closing the sheet.
  const pan = Gesture.Pan().minDistance(6).runOnJS(true).onBegin(onLand).onUpdate(onDrag).withTestId('drag');
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
