import { useState } from 'react';
import { fieldText } from '@/domain/describe';
import { managesPerson } from '@/domain/roles';
import { GENDERS, personalDetails } from '@/domain/tables/people';
import { Button, ChoiceField, DateField, Facts, FormSheet, Panel, Text, TextField } from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';
import { useRecord, useUser } from '@/src/hooks/records';

const FIELDS = [
  { name: 'familyName', label: 'Family name' },
  { name: 'givenNames', label: 'Given names' },
  { name: 'gender', label: 'Gender', Control: ChoiceField, options: GENDERS },
  { name: 'nationality', label: 'Nationality' },
  { name: 'birthDate', label: 'Date of birth', Control: DateField, optional: true },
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

function DetailsForm({ person, details, onClose }) {
  const { save } = useRecordActions();
  const [opened] = useState(details);
  return (
    <FormSheet
      overline={person.displayName}
      title="Personal details"
      schema={personalDetails.schema}
      defaultValues={{
        ...Object.fromEntries(FIELDS.map(({ name }) => [name, ''])),
        ...opened,
        userId: person.id,
      }}
      onSubmit={(values) => save('personalDetails', values, opened)}
      onClose={onClose}
    >
      {FIELDS.map(({ Control = TextField, ...field }) => (
        <Control key={field.name} {...field} />
      ))}
    </FormSheet>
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
