import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colours, space } from '@/src/theme';
import { Column } from './layout';
import { Text } from './Text';

export const Wordmark = () => (
  <Text variant="strong" lines={1} shrink allowFontScaling={false} style={styles.wordmark}>
    MIDDLEWATCH
  </Text>
);

/** A narrow, centred page outside the shell, such as sign-in. */
export function FrontPage({ title, intro, children }) {
  return (
    <SafeAreaView style={styles.fill} role="main">
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Column gap="lg" style={styles.column}>
            <Wordmark />
            <Column gap="xs">
              <Text variant="title" role="heading" aria-level={1}>
                {title}
              </Text>
              {intro && <Text tone="secondary">{intro}</Text>}
            </Column>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontSize: 13, letterSpacing: 1.6 },
  fill: { flex: 1, backgroundColor: colours.ground },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  column: { width: '100%', maxWidth: 380 },
});
