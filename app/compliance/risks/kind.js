import { formatDate } from '@/domain/dates';
import { riskScore } from '@/domain/vessel/risk';
import { Column, orSyncMark, textColumn } from '@/src/components';
import { OverdueTag, ReviewDate } from './ReviewDate';
import { RiskDetail } from './RiskDetail';
import { RiskForm } from './RiskForm';
import { RiskTag } from './RiskTag';

export const RISKS = {
  table: 'riskAssessments',
  label: 'Risk assessments',
  parameter: 'risk',
  compare: (a, b) => riskScore(b) - riskScore(a) || a.task.localeCompare(b.task),
  columns: [
    textColumn('Task', (risk) => risk.task, { flex: 2, variant: 'strong' }),
    textColumn('Hazards', (risk) => risk.hazards, { flex: 2, tone: 'secondary', from: 900 }),
    textColumn('Review', (risk) => risk.reviewDate, {
      width: 190,
      render: (risk) => <ReviewDate risk={risk} />,
    }),
    textColumn('Score', riskScore, { width: 120, render: orSyncMark((risk) => <RiskTag risk={risk} />) }),
  ],
  rowOf: (risk) => ({
    icon: 'construct-outline',
    title: risk.task,
    subtitle: `Review by ${formatDate(risk.reviewDate)}`,
    status: (
      <Column gap="xs" align="flex-end">
        <RiskTag risk={risk} />
        <OverdueTag risk={risk} />
      </Column>
    ),
  }),
  empty: {
    icon: 'construct-outline',
    title: 'No risk assessments yet',
    text: 'Assess a task before the crew starts on it.',
  },
  noun: 'risk assessment',
  titleOf: (risk) => risk.task,
  addLabel: 'Add risk assessment',
  Detail: RiskDetail,
  Form: RiskForm,
};
