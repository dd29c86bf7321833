import { Field, DateField, RecordForm, Row, TextField, ToggleField, VesselField } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { CurrencyChips } from '../CurrencyChips';

export function CharterForm({ record, vesselId = '', ...form }) {
  const blank = { vesselId, guest: '', startDate: useToday(), endDate: '', currency: useRates().base };
  return (
    <RecordForm table="charters" noun="charter" record={record} blank={blank} {...form}>
      {!record && !vesselId && <VesselField />}
      <TextField
        name="guest"
        label="Guest’s name"
        hint="Crew who log expenses see this name."
        autoComplete="off"
        autoFocus={!record}
      />
      <Row align="flex-start">
        <DateField name="startDate" label="First day" grow />
        <DateField name="endDate" label="Last day" grow />
      </Row>
      {record ? (
        <ToggleField
          name="archived"
          label="Cancelled"
          hint="It is no longer offered. What was charged to it stays there."
        />
      ) : (
        <Field label="Currency of the allowance">
          <CurrencyChips />
        </Field>
      )}
    </RecordForm>
  );
}
