import { EmailField, UsernameField } from '@/app/people/fields';
import { newFleet, newFleetRequest } from '@/domain/accounts';
import { MAIN_CURRENCIES } from '@/domain/currencies';
import { ChoiceField, TextField } from '@/src/components';
import { useAccountActions } from '@/src/hooks/account';
import { CodeSteps } from './CodeSteps';
import { NewPasswordField } from './fields';

export function SetUpPage({ onBack }) {
  const { requestSetUp, setUpFleet } = useAccountActions();
  return (
    <CodeSteps
      page="setUp"
      title="Set up a new fleet"
      onBack={onBack}
      ask={{
        intro: 'You will be its first manager. We start by sending a code to your e-mail address.',
        schema: newFleetRequest,
        defaults: { email: '' },
        fields: <EmailField autoFocus />,
        onSubmit: requestSetUp,
      }}
      answer={({ email }) => ({
        intro: `We have sent a code to ${email}.`,
        schema: newFleet,
        defaults: { name: '', baseCurrency: 'EUR', displayName: '', username: '', password: '' },
        fields: (
          <>
            <TextField name="name" label="Fleet name" autoCapitalize="words" />
            <ChoiceField name="baseCurrency" label="Base currency" options={MAIN_CURRENCIES} />
            <TextField name="displayName" label="Your name" autoCapitalize="words" autoComplete="name" />
            <UsernameField />
            <NewPasswordField />
          </>
        ),
        submitLabel: 'Set up fleet',
        onSubmit: setUpFleet,
      })}
    />
  );
}
