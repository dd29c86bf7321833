import { useFormState } from 'react-hook-form';
import { z } from 'zod';
import { Column } from '../layout';
import { Sheet } from '../overlay/Sheet';
import { showToast } from '../overlay/toast';
import { Form, SubmitButton, useZodForm } from './Form';

const ANYTHING = z.any();

/**
 * A form in a sheet: it validates with `schema`, awaits `onSubmit(values)`, says `done` and closes.
 * Pass a `form` from useZodForm instead of `schema` and `defaultValues` to watch or set its values.
 * `resumed` says that it comes from a draft.
 */
export function FormSheet({
  form: given,
  schema,
  defaultValues,
  onSubmit,
  doubtsOf,
  submitLabel,
  disabled,
  done = !submitLabel && 'Saved',
  footer,
  unsaved,
  resumed,
  onClose,
  ...sheet
}) {
  const own = useZodForm(schema ?? ANYTHING, defaultValues);
  const form = given ?? own;
  const { dirtyFields } = useFormState({ control: form.control });

  async function save(values) {
    await onSubmit(values);
    if (done) showToast(done);
    onClose();
  }

  return (
    <Sheet
      unsaved={unsaved || Object.keys(dirtyFields).length > 0}
      onClose={onClose}
      provide={(content) => (
        <Form form={form} onSubmit={save} doubtsOf={doubtsOf} resumed={resumed}>
          {content}
        </Form>
      )}
      footer={
        <Column gap="sm">
          <SubmitButton label={submitLabel} disabled={disabled} />
          {footer}
        </Column>
      }
      {...sheet}
    />
  );
}
