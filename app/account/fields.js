import { AS_TYPED } from '@/app/people/fields';
import { MIN_PASSWORD } from '@/domain/accounts';
import { PasswordField, TextField } from '@/src/components';

export const FleetCodeField = (props) => (
  <TextField
    name="fleetCode"
    label="Fleet code"
    hint="Your captain or manager has it."
    {...AS_TYPED}
    autoCapitalize="characters"
    {...props}
  />
);

export const CodeField = (props) => (
  <TextField
    name="code"
    label="Code from the e-mail"
    inputMode="numeric"
    autoComplete="one-time-code"
    {...props}
  />
);

export const NewPasswordField = () => (
  <PasswordField
    name="password"
    label="New password"
    hint={`At least ${MIN_PASSWORD} characters.`}
    autoComplete="new-password"
  />
);
