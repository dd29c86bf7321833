import { passwordChange } from '@/domain/accounts';
import { Form, FormSheet, FrontPage, PasswordField, SubmitButton, useZodForm } from '@/src/components';
import { useAccountActions } from '@/src/hooks/account';
import { useSyncState } from '@/src/hooks/sync';
import { NewPasswordField } from './fields';
import { SignOutButton } from './SignOutButton';

const usePasswordForm = () => ({
  form: useZodForm(passwordChange, { current: '', password: '' }),
  onSubmit: useAccountActions().changePassword,
});

export function PasswordSheet({ onClose }) {
  return (
    <FormSheet
      title="Change password"
      submitLabel="Set password"
      disabled={useSyncState().offline && 'This needs a connection'}
      done="Password changed"
      onClose={onClose}
      {...usePasswordForm()}
    >
      <PasswordField name="current" label="Present password" autoFocus />
      <NewPasswordField />
    </FormSheet>
  );
}

export function ForcedPasswordPage() {
  return (
    <FrontPage
      title="Choose your own password"
      intro="Someone else set your present one, so it has to be changed before you go on."
    >
      <Form {...usePasswordForm()}>
        <PasswordField name="current" label="Temporary password" autoFocus />
        <NewPasswordField />
        <SubmitButton label="Set password" />
      </Form>
      <SignOutButton kind="quiet" />
    </FrontPage>
  );
}
