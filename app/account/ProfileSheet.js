import { EmailField, PortraitField } from '@/app/people/fields';
import { personalDetails, users } from '@/domain/tables/people';
import { FormSheet } from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';

const schema = personalDetails.schema
  .pick({ email: true })
  .extend({ photoPath: users.schema.shape.photoPath });

export function ProfileSheet({ user, details, onClose }) {
  const { save } = useRecordActions();

  async function saveBoth({ email, photoPath }) {
    await save('users', { id: user.id, photoPath }, user);
    if (email !== details?.email) await save('personalDetails', { userId: user.id, email }, details);
  }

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
