import Toast from 'react-native-toast-message';

/** `tone` is good, accent, caution or danger. */
export function showToast(message, { tone = 'good', detail, onPress } = {}) {
  Toast.show({
    type: 'message',
    text1: message,
    text2: detail,
    visibilityTime: tone === 'good' ? 2500 : 7000,
    props: { tone, onPress },
  });
}
