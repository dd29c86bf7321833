import { useWatch } from 'react-hook-form';
import { newUser } from '@/domain/accounts';
import { isManager } from '@/domain/roles';
import { DateField, FormSheet, SectionTitle, showToast, VesselField } from '@/src/components';
import { usePeopleActions } from '@/src/hooks/account';
import { useUser } from '@/src/hooks/records';
import { useSyncState } from '@/src/hooks/sync';
import { useVesselScope } from '@/src/hooks/vessels';
import { EmailField, RankFields, TemporaryPasswordField } from './fields';
import { NO_PERMISSIONS, PersonFields } from './PersonFields';

function FirstAssignment({ optional }) {
  const [vesselId, role, viewOnly] = useWatch({ name: ['vesselId', 'role', 'viewOnly'] });
  return (
    <>
      <VesselField none={optional ? 'None' : undefined} />
      {vesselId ? (
        <>
          <RankFields person={{ role, viewOnly }} />
          <DateField name="startDate" label="First day" />
        </>
      ) : null}
    </>
  );
}

export function NewPersonForm({ onClose }) {
  const manages = isManager(useUser());
  const { vessel, lastVessel } = useVesselScope();
  const { offline } = useSyncState();
  const { createUser, startingToday } = usePeopleActions();

  async function add(person) {
    const { invited } = await createUser(person);
    const added = `${person.displayName} added`;
    if (!person.email) showToast(added);
    else if (invited) showToast(`${added} and invited`);
    else
      showToast(added, {
        tone: 'caution',
        detail: 'The invitation could not be sent. Open them in Admin to try again.',
      });
  }

  return (
    <FormSheet
      title="New person"
      schema={newUser}
      defaultValues={{
        displayName: '',
        username: '',
        role: 'crew',
        ...NO_PERMISSIONS,
        vesselId: (manages ? vessel : lastVessel)?.id ?? '',
        rank: '',
        watchkeeper: '',
        startDate: startingToday(),
        password: '',
        email: '',
      }}
      submitLabel="Save person"
      disabled={offline && 'Connect to add a person'}
      onSubmit={add}
      onClose={onClose}
    >
      <PersonFields />
      <SectionTitle>Assignment</SectionTitle>
      <FirstAssignment optional={manages} />
      <SectionTitle>First sign-in: one or both</SectionTitle>
      <TemporaryPasswordField />
      <EmailField autoComplete="off" hint="Gets an invitation, to use a work account or choose a password." />
    </FormSheet>
  );
}
