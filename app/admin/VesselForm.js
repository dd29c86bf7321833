import { useWatch } from 'react-hook-form';
import { imoWarning } from '@/domain/imo';
import { VESSEL_STATUSES, VESSEL_TYPES, vessels } from '@/domain/tables/fleet';
import { ChoiceField, FormSheet, Notice, Row, TextField } from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';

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

export function VesselForm({ vessel, onSaved, onClose }) {
  const { save } = useRecordActions();
  return (
    <FormSheet
      title={vessel ? 'Edit vessel' : 'New vessel'}
      schema={vessels.schema}
      defaultValues={{ ...BLANK, ...vessel }}
      submitLabel="Save vessel"
      onSubmit={(values) => save('vessels', { ...values, id: vessel?.id }, vessel).then(onSaved)}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!vessel} />
      <ChoiceField name="type" label="Type" options={VESSEL_TYPES} />
      <ChoiceField name="status" label="Status" options={VESSEL_STATUSES} />
      <ImoField />
      <Row align="flex-start">
        <TextField name="flag" label="Flag" autoCapitalize="words" grow />
        <TextField name="callSign" label="Call sign" autoCapitalize="characters" autoCorrect={false} grow />
      </Row>
    </FormSheet>
  );
}
