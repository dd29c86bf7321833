import { useWatch } from 'react-hook-form';
import { imoWarning } from '@/domain/imo';
import { VESSEL_STATUSES, VESSEL_TYPES } from '@/domain/tables/fleet';
import { twinDoubts } from '@/domain/twinVessels';
import { ChoiceField, Notice, RecordForm, Row, TextField, ToggleField } from '@/src/components';
import { useVessels } from '@/src/hooks/vessels';

const BLANK = {
  name: '',
  type: 'motor_yacht',
  status: 'in_port',
  imo: '',
  flag: '',
  callSign: '',
  archived: '',
};

function ImoField() {
  const warning = imoWarning(useWatch({ name: 'imo' }));
  return (
    <>
      <TextField name="imo" label="IMO number" inputMode="numeric" hint="Leave empty if she has none." />
      {warning && <Notice>{warning}</Notice>}
    </>
  );
}

export function VesselForm({ vessel, ...form }) {
  const vessels = useVessels();
  return (
    <RecordForm
      table="vessels"
      noun="vessel"
      record={vessel}
      blank={BLANK}
      doubtsOf={(values) => twinDoubts(values, { known: vessel, vessels })}
      {...form}
    >
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!vessel} />
      <ChoiceField name="type" label="Type" options={VESSEL_TYPES} />
      <ChoiceField name="status" label="Status" options={VESSEL_STATUSES} />
      <ImoField />
      <Row align="flex-start">
        <TextField name="flag" label="Flag" autoCapitalize="words" grow />
        <TextField name="callSign" label="Call sign" autoCapitalize="characters" autoCorrect={false} grow />
      </Row>
      {vessel && (
        <ToggleField
          name="archived"
          label="Archived"
          hint="For a vessel that has left the fleet. Her records are kept, and her money stays in the totals and in To pay."
        />
      )}
    </RecordForm>
  );
}
