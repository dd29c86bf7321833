import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '@/domain/dates';
import { DateInput } from '@/src/device/DateInput';
import { useToday } from '@/src/hooks/clock';
import { colours, space } from '@/src/theme';
import { IconButton } from '../Button';
import { Chip, Chips } from '../Chips';
import { Icon } from '../Icon';
import { inputFrame } from '../Input';
import { toOptions } from '../options';
import { lowerKeyboard } from '../overlay/keyboard';
import { OptionSheet } from '../overlay/OptionSheet';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';
import { Field, useField, useSubmit } from './Form';

/** Chips. With `most`, the rest wait behind "More". Enter on the chosen chip saves the form. */
export function ChoiceField({ name, label, hint, options, most = Infinity, unlabelled, onChoose }) {
  const { value, error, ...field } = useField(name);
  const { submit } = useSubmit();
  const [open, setOpen] = useState(false);
  const all = toOptions(options);
  const chosenLater = all.slice(most).find((option) => option.value === value);
  const first = chosenLater ? [...all.slice(0, most - 1), chosenLater] : all.slice(0, most);
  function onChange(chosen) {
    field.onChange(chosen);
    onChoose?.(chosen);
  }
  function choose(chosen, event) {
    // With the keyboard down, the Save button is in reach.
    lowerKeyboard();
    if (event?.key === 'Enter' && chosen === value) submit();
    else onChange(chosen);
  }
  return (
    <Field label={!unlabelled && label} hint={hint} error={error}>
      <Chips label={label} options={first} value={value} onChange={choose}>
        {all.length > most && <Chip label="More" icon="ellipsis-horizontal" onPress={() => setOpen(true)} />}
      </Chips>
      {open && (
        <OptionSheet
          title={label}
          options={all}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

export function SelectField({ name, label, hint, options, placeholder = 'Choose', grow, unlabelled }) {
  const { value, onChange, ref, error } = useField(name);
  const [open, setOpen] = useState(false);
  const chosen = toOptions(options).find((option) => option.value === value);
  return (
    <Field label={!unlabelled && label} hint={hint} error={error} grow={grow}>
      <Touchable
        ref={ref}
        label={`${label}: ${chosen?.label ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[inputFrame, styles.padded, error && styles.invalid]}
      >
        <Text grow lines={1} tone={chosen ? 'text' : 'muted'}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {open && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

/** Holds YYYY-MM-DD text, or '' when empty. */
export function DateField({ name, label, hint, optional, grow, min, max }) {
  const { value, onChange, error } = useField(name);
  const { submit } = useSubmit();
  const today = useToday();
  const words = value === today ? 'Today' : value && formatDate(value);
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <View style={[inputFrame, styles.date, error && styles.invalid]}>
        <DateInput
          label={label}
          value={value ?? ''}
          words={words || 'Choose'}
          today={today}
          min={min}
          max={max}
          onChange={onChange}
          onSubmit={submit}
          clearButton={
            optional && value ? (
              <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange('')} />
            ) : null
          }
        />
      </View>
    </Field>
  );
}

export function ToggleField({ name, ...toggle }) {
  const { value, onChange, error } = useField(name);
  return (
    <Field error={error}>
      <Toggle value={value} onChange={onChange} {...toggle} />
    </Field>
  );
}

const styles = StyleSheet.create({
  padded: { paddingRight: space.md },
  date: { paddingLeft: 0, gap: 0 },
  invalid: { borderColor: colours.danger },
});
