import { Detail, Facts, RecordNotices, Section, Text } from '@/src/components';
import { ReviewDate } from './ReviewDate';
import { RiskTag } from './RiskTag';

export function RiskDetail({ record: risk, overline, buttons, onClose }) {
  return (
    <Detail overline={overline} title={risk.task} footer={buttons} onClose={onClose}>
      <RecordNotices table="riskAssessments" id={risk.id} />
      <Facts
        items={[
          ['Score', <RiskTag key="score" risk={risk} />],
          ['Likelihood', `${risk.likelihood} of 5`],
          ['Severity', `${risk.severity} of 5`],
          ['Review by', <ReviewDate key="review" risk={risk} />],
        ]}
      />
      <Section title="Hazards">
        <Text selectable>{risk.hazards}</Text>
      </Section>
      <Section title="Controls" empty="None recorded.">
        {risk.controls && <Text selectable>{risk.controls}</Text>}
      </Section>
    </Detail>
  );
}
