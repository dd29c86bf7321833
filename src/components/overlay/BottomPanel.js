import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, outlined, radius, space } from '@/src/theme';
import { Scrim } from './Scrim';

// The panel keeps clear of the keyboard only for its own kind of text box.
export { BottomSheetTextInput as PanelTextInput } from '@gorhom/bottom-sheet';
export const InBottomPanel = createContext(false);

const FULL_HEIGHT = ['100%'];

// Under the field, for its error or suggestions.
const CLEARANCE = 64;

/** The library shortens a tall sheet to clear the keyboard, but leaves the field in focus wherever that puts it. */
function FormScroller({ style, children }) {
  const scroller = useRef();
  const content = useRef();
  function revealField({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + CLEARANCE - layout.height);
      if (y > 0) scroller.current?.scrollTo({ y, animated: false });
    });
  }
  return (
    <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={revealField}>
      <View ref={content} collapsable={false} style={style}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

/** `held` stops a swipe from closing it. */
export function BottomPanel({ header, footer, fill, held, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const padding = { ...styles.content, paddingBottom: bottom + space.lg };
  const content = (
    <InBottomPanel value>
      {header}
      {children}
      {footer}
    </InBottomPanel>
  );
  return (
    <>
      <Scrim onPress={onClose} />
      <BottomSheet
        accessible={false}
        topInset={top + space.sm}
        snapPoints={fill ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!fill}
        enableContentPanningGesture={!fill}
        enablePanDownToClose={!held}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        {fill ? (
          <View style={[padding, styles.fill]}>{content}</View>
        ) : (
          <FormScroller style={padding}>{content}</FormScroller>
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  background: { ...outlined, borderRadius: radius.sheet },
  handle: { width: 36, backgroundColor: colours.line },
  content: { gap: space.md, paddingHorizontal: space.lg },
  fill: { flex: 1 },
});
