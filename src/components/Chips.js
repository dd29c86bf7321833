import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useOffice } from '@/src/hooks/layout';
import { TOUCH, colours, outlined, space } from '@/src/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { toOptions } from './options';
import { OptionSheet } from './overlay/OptionSheet';
import { Dot } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, dot, trailingIcon, selected, ...props }) {
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Touchable style={[styles.chip, selected && styles.selected]} {...props}>
      {dot && <Dot tone={dot} />}
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text tone={tone} lines={1} shrink style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
    </Touchable>
  );
}

/** One choice among a few. */
export function Chips({ label, options, value, onChange, children }) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {toOptions(options).map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          icon={option.icon}
          onPress={(event) => onChange(option.value, event)}
        />
      ))}
      {children}
    </Row>
  );
}

export function ToggleChip({ value, onChange, ...props }) {
  return (
    <Chip
      role="checkbox"
      aria-checked={Boolean(value)}
      selected={value}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

/** A filter that opens its choices. `any` names the choice that clears it. */
export function FilterChip({ label, any, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const choices = toOptions(options);
  const chosen = choices.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        selected={Boolean(chosen) && !chosen.tone}
        dot={chosen?.tone}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={any ? [{ label: any }, ...choices] : choices}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** A line of filters: in the office it wraps, unless it `scrolls` as on a phone: from edge to edge, or to what is `after` it. */
export function ChipBar({ after, scrolls, children }) {
  if (useOffice() && !scrolls) return <Row wrap>{children}</Row>;
  return (
    <Row gap="none" style={[styles.bar, after && styles.shortBar]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={after && styles.edge}
        contentContainerStyle={styles.barContent}
      >
        {children}
      </ScrollView>
      {after}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...outlined,
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: 236,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  selected: { borderColor: colours.accent, backgroundColor: colours.selected },
  label: { fontSize: 13 },
  group: { gap: 6 },
  bar: { marginHorizontal: -space.lg },
  shortBar: { marginRight: -10 },
  edge: { borderRightWidth: 1, borderRightColor: colours.line },
  barContent: { gap: 6, paddingHorizontal: space.lg },
});
