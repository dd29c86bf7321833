import { useWatch } from 'react-hook-form';
import { addDays } from '@/domain/dates';
import { ChoiceField, DateField, RecordForm, Row, Text, TextField, VesselField } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { RiskTag } from './RiskTag';

const SCALE = [1, 2, 3, 4, 5];

const Score = () => (
  <Row>
    <Text variant="small">Score</Text>
    <RiskTag risk={useWatch()} />
  </Row>
);

export function RiskForm({ vesselId = '', ...form }) {
  const blank = {
    vesselId,
    task: '',
    hazards: '',
    likelihood: '',
    severity: '',
    controls: '',
    reviewDate: addDays(useToday(), 365),
  };
  return (
    <RecordForm table="riskAssessments" noun="risk assessment" blank={blank} {...form}>
      {!vesselId && <VesselField />}
      <TextField name="task" label="Task" />
      <TextField name="hazards" label="Hazards" multiline />
      <ChoiceField name="likelihood" label="Likelihood" options={SCALE} hint="1 is rare, 5 almost certain." />
      <ChoiceField name="severity" label="Severity" options={SCALE} hint="1 is slight, 5 fatal." />
      <Score />
      <TextField name="controls" label="Controls" multiline />
      <DateField name="reviewDate" label="Review date" />
    </RecordForm>
  );
}
