import { useWatch } from 'react-hook-form';
import { RecordForm } from '@/src/components';
import { SignInWarning, PortraitField, PersonFields } from './fields';

const RoleWarning = ({ person }) => (
  <SignInWarning person={{ ...person, role: useWatch({ name: 'role' }) }} />
);

export const PersonForm = ({ person, onClose }) => (
  <RecordForm table="users" noun="person" record={person} blank={{ photoPath: '' }} onClose={onClose}>
    <PersonFields />
    <RoleWarning person={person} />
    <PortraitField userId={person.id} />
  </RecordForm>
);
