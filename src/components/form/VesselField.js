import { useVessels } from '@/src/hooks/vessels';
import { ChoiceField } from './choiceFields';

/** The user's vessels that are not archived, `except` one. `none` names a choice of no vessel. */
export function VesselField({ none, except }) {
  const options = useVessels()
    .filter(({ id, archived }) => !archived && id !== except)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ChoiceField
      name="vesselId"
      label="Vessel"
      options={none ? [...options, { value: '', label: none }] : options}
      most={5}
    />
  );
}
