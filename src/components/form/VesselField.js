import { useVessels } from '@/src/hooks/vessels';
import { ChoiceField } from './choiceFields';

/** `none` names a choice of no vessel. */
export function VesselField({ none }) {
  const options = useVessels().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ChoiceField
      name="vesselId"
      label="Vessel"
      options={none ? [...options, { value: '', label: none }] : options}
      most={5}
    />
  );
}
