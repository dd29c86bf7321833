import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSelectOnFocus } from '@/src/device/selecting';
import { useOffice } from '@/src/hooks/layout';
import { TOUCH, colours, fonts, outlined, space } from '@/src/theme';
import { InBottomPanel, PanelTextInput } from './overlay/BottomPanel';

export const inputFrame = {
  ...outlined,
  backgroundColor: colours.ground,
  minHeight: TOUCH,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingLeft: space.md,
};

/** A framed text box, with room for something `before` and `after` the text. */
export function Input({
  label,
  before,
  after,
  invalid,
  style,
  frameStyle,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const selecting = useSelectOnFocus(selectTextOnFocus, focused);
  const Box = useContext(InBottomPanel) ? PanelTextInput : TextInput;
  // Below 16 px, a phone's browser zooms the page when the box takes focus.
  const fontSize = useOffice() ? 14 : 16;
  return (
    <View style={[inputFrame, focused && styles.focused, invalid && styles.invalid, frameStyle]}>
      {before}
      <Box
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        keyboardAppearance="dark"
        placeholderTextColor={colours.muted}
        selectionColor={colours.accent}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.text,
          { fontSize },
          props.multiline && styles.multiline,
          !after && styles.padded,
          style,
        ]}
        {...selecting}
        {...props}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}80` },
  invalid: { borderColor: colours.danger },
  // The frame shows the focus.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH - 2,
    padding: 0,
    color: colours.text,
    fontFamily: fonts.regular,
    outlineWidth: 0,
  },
  padded: { paddingRight: space.md },
  multiline: { minHeight: 96, paddingVertical: 10, textAlignVertical: 'top' },
});
