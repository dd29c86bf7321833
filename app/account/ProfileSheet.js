import { useState } from 'react';
import { EmailField, PortraitField } from '@/app/people/fields';
import { personalDetails, users } from '@/domain/tables/people';
import { FormSheet } from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';

const schema = personalDetails.schema
  .pick({ email: true })
  .extend({ photoPath: users.schema.shape.photoPath });

export function ProfileSheet({ user, details, onClose }) {
  const { together } = useRecordActions();
  const [opened] = useState({ user, details });

  const saveBoth = ({ email, photoPath }) =>
    together(({ save }) => [
      save('users', { id: user.id, photoPath }, opened.user),
      ...(email === opened.details?.email
        ? []
        : [save('personalDetails', { userId: user.id, email }, opened.details)]),
    ]);

  return (
    <FormSheet
      title="Photo and e-mail"
      schema={schema}
      defaultValues={{ email: details?.email ?? '', photoPath: user.photoPath ?? '' }}
      onSubmit={saveBoth}
      onClose={onClose}
    >
      <PortraitField userId={user.id} />
      <EmailField hint="A code is sent here if you forget your password." />
    </FormSheet>
  );
}
