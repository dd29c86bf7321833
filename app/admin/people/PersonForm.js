import { PortraitField } from '@/app/account/fields';
import { RecordForm } from '@/src/components';
import { StandingFields } from './fields';

export const PersonForm = ({ person, onClose }) => (
  <RecordForm table="users" noun="person" record={person} blank={{ photoPath: '' }} onClose={onClose}>
    <StandingFields />
    <PortraitField userId={person.id} />
  </RecordForm>
);
