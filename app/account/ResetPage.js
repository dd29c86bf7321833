import { UsernameField } from '@/app/people/fields';
import { passwordByCode, resetRequest } from '@/domain/accounts';
import { useAccountActions } from '@/src/hooks/account';
import { CodeSteps } from './CodeSteps';
import { FleetCodeField, NewPasswordField } from './fields';

const NO_ADDRESS = 'With no address, ask your captain or manager for a temporary password.';

export function ResetPage({ member, onBack }) {
  const { requestReset, setPasswordByCode } = useAccountActions();
  return (
    <CodeSteps
      page="reset"
      title="Reset your password"
      onBack={onBack}
      ask={{
        intro: `We send a code to the e-mail address on your account. ${NO_ADDRESS}`,
        schema: resetRequest,
        defaults: member,
        fields: (
          <>
            <FleetCodeField />
            <UsernameField />
          </>
        ),
        onSubmit: requestReset,
      }}
      answer={({ username }) => ({
        intro: `If ${username} has an e-mail address, we have sent a code to it. ${NO_ADDRESS}`,
        schema: passwordByCode,
        defaults: { purpose: 'reset', password: '' },
        fields: <NewPasswordField />,
        submitLabel: 'Set password',
        onSubmit: setPasswordByCode,
      })}
    />
  );
}
