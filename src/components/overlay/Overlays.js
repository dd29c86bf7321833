import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { TOUCH, colours, outlined, space } from '@/src/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ConfirmHost } from './confirm';
import { AboveLayers, LayerHost } from './Layer';

const BELOW_HEADER = 64;

function Message({ isVisible, text1, text2, hide, props: { tone, onPress } }) {
  if (!isVisible) return null;
  function press() {
    hide();
    onPress?.();
  }
  return (
    <View role="alert">
      <Touchable onPress={press} style={[styles.toast, { borderColor: colours[tone] }]}>
        <Icon name={tone === 'good' ? 'checkmark-circle-outline' : 'alert-circle-outline'} tone={tone} />
        <View style={styles.words}>
          <Text variant="strong" lines={3}>
            {text1}
          </Text>
          {text2 ? (
            <Text variant="small" lines={3}>
              {text2}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}

const TOASTS = { message: (toast) => <Message {...toast} /> };

/** Where sheets, questions and toasts appear. They see the contexts that are provided above it. */
export function Overlays({ children }) {
  const { top } = useSafeAreaInsets();
  return (
    <>
      <LayerHost>
        {children}
        <ConfirmHost />
      </LayerHost>
      <AboveLayers>
        <Toast config={TOASTS} type="message" topOffset={top + BELOW_HEADER} />
      </AboveLayers>
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...outlined,
    backgroundColor: colours.raised,
    minHeight: TOUCH,
    maxWidth: 340,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flexShrink: 1 },
});
