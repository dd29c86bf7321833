import { ALERT_LEVELS, alerts } from '@/domain/tables/safety';
import { ChoiceField, FormSheet, Notice, showSaved, TextField, VesselField } from '@/src/components';
import { useOnline } from '@/src/hooks/sync';
import { useVesselActions } from '@/src/hooks/vessels';

const schema = alerts.schema.pick({ vesselId: true, level: true, text: true });

export function AlertForm({ vesselId, ...sheet }) {
  const { raiseAlert } = useVesselActions();
  async function send(values) {
    await raiseAlert(values);
    showSaved('alert', 'alerts', values);
  }
  return (
    <FormSheet
      title="New alert"
      schema={schema}
      defaultValues={{ vesselId: vesselId ?? '', level: 'warning', text: '' }}
      submitLabel="Send alert"
      onSubmit={send}
      {...sheet}
    >
      {!useOnline() && <Notice>There is no link. Nobody will be told until it returns.</Notice>}
      {!vesselId && <VesselField />}
      <ChoiceField
        name="level"
        label="Level"
        options={ALERT_LEVELS}
        hint="A critical alert is pushed to everyone on the vessel and to the managers."
      />
      <TextField name="text" label="What is wrong" multiline />
    </FormSheet>
  );
}
