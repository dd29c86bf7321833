import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { FormProvider, useController, useForm, useFormState } from 'react-hook-form';
import { explainError } from '@/src/diagnostics';
import { Button } from '../Button';
import { Column } from '../layout';
import { Notice } from '../Notice';
import { confirm } from '../overlay/confirm';
import { Text } from '../Text';

const Submission = createContext();

export const useZodForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });

/** The library looks again only at a field that is typed into, but any change may be what mends an error. */
function useErrorsKeptTrue(form) {
  useEffect(() => {
    function lookAgain({ errors: { root, ...fields } }) {
      if (root) form.clearErrors('root');
      if (Object.keys(fields).length > 0) form.trigger(Object.keys(fields));
    }
    return form.subscribe({ formState: { values: true }, callback: lookAgain });
  }, [form]);
}

const saveAnyway = (doubts) =>
  confirm({
    title: 'Is this right?',
    message: doubts.join('\n\n'),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });

/** `submit()` validates and saves as the main button does; `submitTo(handler)` does so for another button. */
export const useSubmit = () => useContext(Submission);

/**
 * Gives fields their form. What `onSubmit` throws is shown by the SubmitButton, and the fields keep their contents.
 * `doubtsOf(values)` gives a sentence for each value that is allowed but implausible, and the user is asked first.
 */
export function Form({ form, onSubmit, doubtsOf, resumed, children }) {
  useErrorsKeptTrue(form);
  const working = useRef(false);
  const [shown] = useState(() => new Set());
  const [waiting, setWaiting] = useState(false);
  const fail = (message) => form.setError('root', { message });

  function reportHiddenField(errors) {
    const name = Object.keys(errors).find((field) => !shown.has(field) && errors[field].message);
    if (name !== undefined) fail(errors[name].message);
  }

  async function submitTo(handler) {
    if (working.current || waiting) return;
    working.current = true;
    try {
      await form.handleSubmit(async (values) => {
        const doubts = doubtsOf?.(values) ?? [];
        if (doubts.length === 0 || (await saveAnyway(doubts))) await handler(values);
      }, reportHiddenField)();
    } catch (error) {
      fail(explainError(error));
    } finally {
      working.current = false;
    }
  }

  return (
    <FormProvider {...form}>
      <Submission value={{ submit: () => submitTo(onSubmit), submitTo, shown, waiting, setWaiting, resumed }}>
        {children}
      </Submission>
    </FormProvider>
  );
}

export function SubmitButton({ label = 'Save', disabled, ...props }) {
  const { submit, waiting } = useSubmit();
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
      {/* In a long form, the field at fault may be out of view. */}
      {!errors.root && Object.keys(errors).length > 0 && (
        <Text variant="small" tone="danger" align="center">
          A field above needs correcting.
        </Text>
      )}
      <Button
        kind="primary"
        label={label}
        busy={isSubmitting}
        disabled={disabled || waiting}
        onPress={submit}
        {...props}
      />
    </>
  );
}

/** Binds a control to the form: `{ value, onChange, onBlur, ref, error }`. */
export function useField(name) {
  const { shown } = useSubmit();
  const { field, fieldState } = useController({ name });
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
  return { ...field, error: fieldState.error?.message };
}

/** A control's label, with its error or hint beneath. */
export function Field({ label, hint, error, grow, children }) {
  return (
    <Column gap="xs" grow={grow}>
      {label && (
        <Text variant="small" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
