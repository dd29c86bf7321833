import { useWatch } from 'react-hook-form';
import { imoWarning } from '@/domain/imo';
import { VESSEL_STATUSES, VESSEL_TYPES } from '@/domain/tables/fleet';
import { ChoiceField, Notice, RecordForm, Row, TextField } from '@/src/components';

const BLANK = { name: '', type: 'motor_yacht', status: 'in_port', imo: '', flag: '', callSign: '' };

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
  return (
    <RecordForm table="vessels" noun="vessel" record={vessel} blank={BLANK} {...form}>
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!vessel} />
      <ChoiceField name="type" label="Type" options={VESSEL_TYPES} />
      <ChoiceField name="status" label="Status" options={VESSEL_STATUSES} />
      <ImoField />
      <Row align="flex-start">
        <TextField name="flag" label="Flag" autoCapitalize="words" grow />
        <TextField name="callSign" label="Call sign" autoCapitalize="characters" autoCorrect={false} grow />
      </Row>
    </RecordForm>
  );
}
