import { UsernameField } from '@/app/people/fields';
import { memberCode, passwordByCode } from '@/domain/accounts';
import { Button, Form, FrontPage, SubmitButton, useZodForm } from '@/src/components';
import { useAccountActions } from '@/src/hooks/account';
import { CodeField, FleetCodeField, NewPasswordField } from './fields';
import { WorkAccountButton } from './WorkAccountButton';

export function InvitationPage({ member, onBack }) {
  const { setPasswordByCode } = useAccountActions();
  const form = useZodForm(passwordByCode, { code: '', ...member, purpose: 'invitation', password: '' });

  const readInvitation = async () =>
    (await form.trigger(Object.keys(memberCode.shape))) && memberCode.parse(form.getValues());

  return (
    <FrontPage title="Accept your invitation" intro="Choose how you will sign in from now on.">
      <Form form={form} onSubmit={setPasswordByCode}>
        <FleetCodeField hint={undefined} />
        <UsernameField />
        <CodeField />
        <NewPasswordField />
        <SubmitButton label="Set password" />
      </Form>
      <WorkAccountButton readInvitation={readInvitation} />
      <Button kind="quiet" icon="arrow-back" label="Back to sign-in" onPress={onBack} />
    </FrontPage>
  );
}
