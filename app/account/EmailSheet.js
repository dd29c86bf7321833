import { EmailField } from '@/app/people/fields';
import { emailChange } from '@/domain/accounts';
import { FormSheet, PasswordField, showToast, useZodForm } from '@/src/components';
import { useAccountActions } from '@/src/hooks/account';
import { useUser } from '@/src/hooks/records';
import { useSyncState } from '@/src/hooks/sync';
import { WorkAccountButton } from './WorkAccountButton';

const DONE = 'E-mail address saved';

export function EmailSheet({ email = '', onClose }) {
  const { changeEmail } = useAccountActions();
  const form = useZodForm(emailChange, { email, current: '' });

  async function saveWithoutPassword() {
    await changeEmail({ email: form.getValues('email') });
    showToast(DONE);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="Change e-mail address"
      submitLabel="Save address"
      disabled={useSyncState().offline && 'This needs a connection'}
      done={DONE}
      footer={useUser().hasWorkAccount && <WorkAccountButton onSignedIn={saveWithoutPassword} />}
      onSubmit={changeEmail}
      onClose={onClose}
    >
      <EmailField
        autoFocus
        hint="A code is sent here if you forget your password. The old address is told."
      />
      <PasswordField name="current" label="Your password" />
    </FormSheet>
  );
}
