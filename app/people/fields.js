import { MIN_PASSWORD } from '@/domain/accounts';
import { isViewer } from '@/domain/roles';
import { ChoiceField, FileField, TextField } from '@/src/components';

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
const VIEWERS = ['Owner', 'Owner’s representative'];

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

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** What a person is aboard. Someone who only views keeps no watch. */
export const RankFields = ({ person }) =>
  isViewer(person) ? (
    <TextField name="rank" label="Position" suggestions={VIEWERS} />
  ) : (
    <>
      <TextField name="rank" label="Rank" suggestions={RANKS} />
      <ChoiceField
        name="watchkeeper"
        label="Watchkeeper"
        options={YES_OR_NO}
        hint="Printed on the record of hours of rest."
      />
    </>
  );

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
