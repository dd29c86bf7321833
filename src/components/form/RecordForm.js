import { useState } from 'react';
import { TABLES } from '@/domain/tables';
import { newId } from '@/src/device/ids';
import { useRecordActions } from '@/src/hooks/actions';
import { useVessels } from '@/src/hooks/vessels';
import { ChoiceField } from './choiceFields';
import { FormSheet } from './FormSheet';

/** Edits `record`, or makes one from `blank`. `children(id)` gives the fields, since a file's path holds the id. */
export function RecordForm({ table, noun, record, blank, children, ...sheet }) {
  const { save } = useRecordActions();
  const [opened] = useState(record);
  const [id] = useState(() => record?.id ?? blank.id ?? newId());
  return (
    <FormSheet
      title={`${opened ? 'Edit' : 'New'} ${noun}`}
      schema={TABLES[table].schema}
      defaultValues={{ ...blank, ...opened }}
      submitLabel={`Save ${noun}`}
      onSubmit={(values) => save(table, { ...values, id }, opened)}
      {...sheet}
    >
      {children(id)}
    </FormSheet>
  );
}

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
