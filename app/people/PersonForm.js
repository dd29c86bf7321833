import { useWatch } from 'react-hook-form';
import { RecordForm } from '@/src/components';
import { PortraitField } from './fields';
import { NO_PERMISSIONS, PersonFields } from './PersonFields';
import { SignInWarning } from './SignInWarning';

const RoleWarning = ({ person }) => (
  <SignInWarning person={{ ...person, role: useWatch({ name: 'role' }) }} />
);

export const PersonForm = ({ person, onClose }) => (
  <RecordForm
    table="users"
    noun="person"
    record={person}
    blank={{ photoPath: '', ...NO_PERMISSIONS }}
    onClose={onClose}
  >
    <PersonFields person={person} />
    <RoleWarning person={person} />
    <PortraitField userId={person.id} />
  </RecordForm>
);
