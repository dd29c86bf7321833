import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/src/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

export function Loading({ label = 'Loading' }) {
  return (
    <Column align="center" style={styles.state} role="status">
      <ActivityIndicator color={colours.accent} aria-hidden />
      <Text tone="secondary" align="center">
        {label}
      </Text>
    </Column>
  );
}

/** `text` says what to do next, and `action` (a Button's props) does it. */
export function EmptyState({ icon = 'file-tray-outline', tone, title, text, action }) {
  return (
    <Column align="center" style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {text && (
        <Text tone="secondary" align="center" style={styles.text}>
          {text}
        </Text>
      )}
      {action && <Button kind="primary" {...action} />}
    </Column>
  );
}

export function ErrorState({ title = 'Something went wrong', text, onRetry }) {
  return (
    <EmptyState
      icon="warning-outline"
      tone="caution"
      title={title}
      text={text}
      action={onRetry && { label: 'Try again', kind: 'secondary', onPress: onRetry }}
    />
  );
}

export function NotAvailable({ action }) {
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="This is not available"
      text="It may have been removed, or it is outside your role or your vessels."
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  badge: { padding: space.lg, borderRadius: radius.sheet, backgroundColor: colours.raised },
  text: { maxWidth: 360 },
});
