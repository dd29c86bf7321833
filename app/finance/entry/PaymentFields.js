import { DateField, Row, TextField } from '@/src/components';
import { ClosedMonthNotice } from './warnings';

/** When a payment was made, and what the bank calls it. `dateName` is the form's name for the first. */
export const PaymentFields = ({ vesselId, dateName = 'date' }) => (
  <>
    <Row align="flex-start">
      <DateField name={dateName} label="Paid on" grow />
      <TextField
        name="reference"
        label="Payment reference"
        placeholder="Optional"
        autoComplete="off"
        autoCorrect={false}
        grow
      />
    </Row>
    <ClosedMonthNotice vesselId={vesselId} dateName={dateName} what="the payment" />
  </>
);
