import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Picture } from './Picture';

/** A photo to pinch and drag. */
export function PhotoView({ uri, label, zoom, maxZoom, leastWidth, onZoom, onError }) {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(zoom);
  // A photo that opens zoomed starts at its top.
  const offset = useSharedValue({ x: 0, y: leastWidth ? Infinity : 0 });
  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  const [aspectRatio, setAspectRatio] = useState();
  const firstZoom = height && leastWidth / (aspectRatio * height);
  const widen = useEffectEvent(onZoom);
  useEffect(() => void (firstZoom && widen(firstZoom)), [firstZoom]);

  function inFrame(x, y) {
    'worklet';
    const spare = (scale.get() - 1) / 2;
    return { x: clamp(x, -width * spare, width * spare), y: clamp(y, -height * spare, height * spare) };
  }
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, maxZoom)))
    .onEnd(() => scheduleOnRN(onZoom, scale.get()))
    .withTestId('pinch');
  // Android would otherwise follow one finger of a pinch, and pull the photo aside.
  const drag = Gesture.Pan()
    .averageTouches(true)
    .enabled(zoom > 1)
    .onChange(({ changeX, changeY }) =>
      offset.set(inFrame(offset.get().x + changeX, offset.get().y + changeY)),
    );
  const moved = useAnimatedStyle(() => {
    const { x, y } = inFrame(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
      <View collapsable={false} style={styles.fill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <Animated.View style={[styles.fill, moved]}>
          <Picture
            uri={uri}
            alt={label}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
