import { useState } from 'react';
import { PortraitField } from '@/app/account/fields';
import { users } from '@/domain/tables/people';
import { FormSheet } from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';
import { StandingFields } from './fields';

export function PersonForm({ person, onClose }) {
  const [original] = useState(person);
  const { save } = useRecordActions();
  return (
    <FormSheet
      title="Edit person"
      schema={users.schema}
      defaultValues={{ photoPath: '', ...original }}
      submitLabel="Save person"
      onSubmit={(values) => save('users', { ...values, id: person.id }, original)}
      onClose={onClose}
    >
      <StandingFields />
      <PortraitField userId={person.id} />
    </FormSheet>
  );
}
