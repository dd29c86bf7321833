import { MIN_PASSWORD } from '@/domain/accounts';
import { FileField, PasswordField, TextField } from '@/src/components';

export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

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

export const UsernameField = (props) => (
  <TextField name="username" label="Username" autoComplete="username" {...AS_TYPED} {...props} />
);

export const EmailField = (props) => (
  <TextField
    name="email"
    label="E-mail address"
    inputMode="email"
    autoComplete="email"
    {...AS_TYPED}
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

export const PortraitField = ({ userId }) => (
  <FileField name="photoPath" label="Photo" table="users" recordId={userId} maxSide={400} />
);
