import { useWatch } from 'react-hook-form';
import { VesselField } from '@/src/components';
import { SignInWarning } from './SignInWarning';

export function NextVesselField({ person, except }) {
  const vesselId = useWatch({ name: 'vesselId' });
  return (
    <>
      <VesselField except={except} />
      {vesselId ? <SignInWarning person={{ ...person, vesselIds: [vesselId] }} /> : null}
    </>
  );
}
