import { useWatch } from 'react-hook-form';
import { PortraitField } from '@/app/account/fields';
import { RecordForm } from '@/src/components';
import { KeysWarning, StandingFields } from './fields';

const RoleWarning = ({ person }) => <KeysWarning person={{ ...person, role: useWatch({ name: 'role' }) }} />;

export const PersonForm = ({ person, onClose }) => (
  <RecordForm table="users" noun="person" record={person} blank={{ photoPath: '' }} onClose={onClose}>
    <StandingFields />
    <RoleWarning person={person} />
    <PortraitField userId={person.id} />
  </RecordForm>
);
