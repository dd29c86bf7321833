import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { searchFor } from '@/domain/search';
import { space } from '@/src/theme';
import { IconButton } from '../Button';
import { Chip } from '../Chips';
import { Input } from '../Input';
import { Field, useField, useSubmit } from './Form';

const MOST_SUGGESTIONS = 3;

function Suggestions({ from, typed, onChoose }) {
  if (from.includes(typed)) return null;
  const matches = searchFor(typed);
  const found = from.filter((text) => matches(text)).slice(0, MOST_SUGGESTIONS);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: space.xs }}
    >
      {found.map((text) => (
        <Chip key={text} label={text} onPress={() => onChoose(text)} />
      ))}
    </ScrollView>
  );
}

/** Takes a TextInput's props too. `suggestions` are earlier values, likeliest first, offered as one types. */
export function TextField({ name, label, hint, grow, unlabelled, suggestions, onChangeText, ...input }) {
  const { value, onChange, onBlur, ref, error } = useField(name);
  const { submit } = useSubmit();
  const { setFocus } = useFormContext();
  // In a browser, a sheet that opens over another loses its first focus to that one's trap.
  useEffect(() => {
    if (input.autoFocus) setFocus(name);
  }, [input.autoFocus, setFocus, name]);
  const text = String(value ?? '');
  function change(typed) {
    onChange(typed);
    onChangeText?.(typed);
  }
  return (
    <Field label={!unlabelled && label} hint={hint} error={error} grow={grow}>
      <Input
        ref={ref}
        label={label}
        value={text}
        invalid={error}
        onChangeText={change}
        onBlur={onBlur}
        blurOnSubmit={false}
        onSubmitEditing={input.multiline ? undefined : submit}
        {...input}
      />
      {suggestions?.length > 0 && <Suggestions from={suggestions} typed={text} onChoose={change} />}
    </Field>
  );
}

export function PasswordField(props) {
  const [visible, setVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!visible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      after={
        <IconButton
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          label={visible ? 'Hide characters' : 'Show characters'}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
}
