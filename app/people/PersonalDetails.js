import { useState } from 'react';
import { PastDateField } from '@/app/crew/PastDateField';
import { fieldText } from '@/domain/describe';
import { managesPerson } from '@/domain/roles';
import { GENDERS } from '@/domain/tables/people';
import {
  Button,
  ChoiceField,
  DateField,
  Facts,
  Panel,
  RecordForm,
  RecordNotices,
  Text,
  TextField,
} from '@/src/components';
import { useRecord, useUser } from '@/src/hooks/records';

const FIELDS = [
  { name: 'familyName', label: 'Family name' },
  { name: 'givenNames', label: 'Given names' },
  { name: 'gender', label: 'Gender', Control: ChoiceField, options: GENDERS },
  { name: 'nationality', label: 'Nationality' },
  { name: 'birthDate', label: 'Date of birth', Control: PastDateField, optional: true },
  { name: 'birthPlace', label: 'Place of birth' },
  { name: 'phone', label: 'Phone', inputMode: 'tel' },
  {
    name: 'documentType',
    label: 'Identity document',
    suggestions: ['Passport', 'Seaman’s book', 'Identity card'],
  },
  { name: 'documentNumber', label: 'Document number', autoCapitalize: 'characters' },
  { name: 'documentIssuer', label: 'Issuing State' },
  { name: 'documentExpiresOn', label: 'Document expiry', Control: DateField, optional: true },
];
const BLANK = Object.fromEntries(FIELDS.map(({ name }) => [name, '']));

function DetailsForm({ person, details, onClose }) {
  return (
    <RecordForm
      table="personalDetails"
      noun="details"
      overline={person.displayName}
      title="Personal details"
      record={details}
      blank={{ ...BLANK, id: person.id, userId: person.id }}
      onClose={onClose}
    >
      {FIELDS.map(({ Control = TextField, ...field }) => (
        <Control key={field.name} {...field} />
      ))}
    </RecordForm>
  );
}

export function PersonalDetails({ person }) {
  const user = useUser();
  const details = useRecord('personalDetails', person.id);
  const [editing, setEditing] = useState(false);
  const facts = FIELDS.filter(({ name }) => details?.[name]).map(({ name, label }) => [
    label,
    fieldText('personalDetails', details, name),
  ]);
  return (
    <Panel title="Personal details">
      <RecordNotices table="personalDetails" id={person.id} />
      {facts.length ? (
        <Facts items={facts} />
      ) : (
        <Text tone="secondary">None yet. The crew list is printed from these.</Text>
      )}
      {(person.id === user.id || managesPerson(user, person)) && (
        <Button icon="id-card-outline" label="Edit details" onPress={() => setEditing(true)} />
      )}
      {editing && <DetailsForm person={person} details={details} onClose={() => setEditing(false)} />}
    </Panel>
  );
}
