import { useWatch } from 'react-hook-form';
import { MIN_PASSWORD } from '@/domain/accounts';
import { isManager, ROLES } from '@/domain/roles';
import { reachesBeyondCaptain } from '@/domain/signInByCaptain';
import { ChoiceField, FileField, Notice, TextField, ToggleField } from '@/src/components';
import { useUser } from '@/src/hooks/records';

const REACH = {
  manager: 'Sees and manages the whole fleet.',
  captain: 'Runs the vessels they are assigned to, and manages their crew.',
  crew: 'Sees their own records, and what is shared aboard.',
};
const RANKS = [
  'Captain',
  'Deckhand',
  'Steward',
  'Chief officer',
  'Second officer',
  'Chief engineer',
  'Second engineer',
  'Bosun',
  'Chef',
  'Chief steward',
  'Purser',
];

export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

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

export const PortraitField = ({ userId }) => (
  <FileField name="photoPath" label="Photo" table="users" recordId={userId} maxSide={400} />
);

/** Name, username, role and permission. A captain sees the role but cannot choose another. */
export function PersonFields({ autoFocus }) {
  const mayChoose = isManager(useUser());
  const role = useWatch({ name: 'role' });
  return (
    <>
      <TextField name="displayName" label="Full name" autoCapitalize="words" autoFocus={autoFocus} />
      <UsernameField autoComplete="off" />
      <ChoiceField
        name="role"
        label="Role"
        options={mayChoose ? ROLES : { [role]: ROLES[role] }}
        hint={mayChoose ? REACH[role] : 'Only a manager can change a role.'}
      />
      {role === 'crew' && <ToggleField name="crewCanLogExpenses" label="May log expenses" />}
    </>
  );
}

/** `person` is as they would be once the form is saved. */
export const SignInWarning = ({ person }) =>
  reachesBeyondCaptain(person) && (
    <Notice>
      A captain set up this person’s sign-in, so this withdraws their e-mail address, work account and any
      temporary password. Invite them again afterwards.
    </Notice>
  );

export const RankField = () => <TextField name="rank" label="Rank" suggestions={RANKS} />;

// Shown as typed, since it has to be read out or written down.
export const TemporaryPasswordField = (props) => (
  <TextField
    name="password"
    label="Temporary password"
    hint={`At least ${MIN_PASSWORD} characters. Note it now: they change it when they next sign in.`}
    autoComplete="off"
    {...AS_TYPED}
    {...props}
  />
);
