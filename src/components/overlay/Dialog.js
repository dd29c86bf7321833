import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { outlined, radius, space } from '@/src/theme';
import { Scrim } from './Scrim';

const clearOf = (systemBar) => Math.max(space.xl, systemBar + space.sm);

/** A box over a scrim, in the middle or `docked` to the bottom. Its header and footer stay in view. */
export function Dialog({ header, footer, width, docked, fill, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const margins = { paddingTop: clearOf(top), paddingBottom: docked ? 0 : clearOf(bottom) };
  return (
    <KeyboardAvoidingView behavior="height" style={[styles.place, margins, docked && styles.atBottom]}>
      <View
        tabIndex={-1}
        style={[
          styles.box,
          docked ? [styles.docked, { paddingBottom: bottom }] : { maxWidth: width },
          fill && styles.fill,
        ]}
      >
        <View style={styles.header}>{header}</View>
        {fill ? (
          <View style={[styles.body, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, footer && styles.aboveFooter]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.body, styles.footer]}>{footer}</View>}
      </View>
      {/* After the box, so that the box is the first thing to take focus. */}
      <Scrim onPress={onClose} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl },
  atBottom: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  box: {
    ...outlined,
    zIndex: 1,
    outlineWidth: 0,
    width: '100%',
    maxHeight: '100%',
    borderRadius: radius.sheet,
  },
  docked: { maxWidth: 640, borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  fill: { flex: 1 },
  aboveFooter: { paddingBottom: space.xs },
  footer: { paddingTop: space.md },
  header: { padding: space.lg, paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
});
