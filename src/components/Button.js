import { ActivityIndicator, StyleSheet } from 'react-native';
import { TOUCH, colours, outlined, radius, space, tinted } from '@/src/theme';
import { Icon } from './Icon';
import { Count } from './Tag';
import { Text } from './Text';
import { Touchable, usePress } from './Touchable';

const KINDS = {
  primary: { tone: 'onButton', look: { backgroundColor: colours.button, borderColor: colours.button } },
  secondary: { tone: 'text', look: { backgroundColor: colours.raised } },
  danger: { tone: 'danger', look: tinted('danger') },
  quiet: {
    tone: 'accent',
    look: { backgroundColor: 'transparent', borderColor: 'transparent', paddingHorizontal: space.sm },
  },
  disabled: { tone: 'muted' },
};

/** `disabled` may be the reason, which then replaces the label: "Connect to export". */
export function Button({ label, icon, kind = 'secondary', onPress, disabled, busy, grow, style, ...props }) {
  const [press, working] = usePress(onPress);
  const { tone, look } = KINDS[disabled ? 'disabled' : kind];
  return (
    <Touchable
      onPress={press}
      disabled={Boolean(disabled)}
      aria-busy={Boolean(busy || working)}
      style={[styles.button, look, grow && styles.grow, style]}
      hoverStyle={styles.hover}
      {...props}
    >
      {busy || working ? (
        <ActivityIndicator color={colours[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} align="center" shrink>
        {typeof disabled === 'string' ? disabled : label}
      </Text>
    </Touchable>
  );
}

/** It can be tapped quickly, as a stepper's arrows and the zoom are. */
export function IconButton({ icon, label, tone = 'secondary', count, framed, disabled, style, ...props }) {
  return (
    <Touchable
      label={count ? `${label}, ${count} unread` : label}
      disabled={disabled}
      repeatable
      style={[styles.icon, framed && outlined, style]}
      {...props}
    >
      <Icon name={icon} size={framed ? 18 : 22} tone={disabled ? 'line' : tone} />
      <Count count={count} style={styles.count} />
    </Touchable>
  );
}

export function FloatingButton({ icon = 'add', label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.icon, styles.floating]} hoverStyle={null}>
      <Icon name={icon} size={28} tone="onButton" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...outlined,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  hover: { borderColor: colours.accent },
  icon: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: space.xs, right: 0 },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    borderRadius: radius.sheet,
    backgroundColor: colours.button,
  },
});
