import { riskBand, riskScore } from '@/domain/vessel/risk';
import { Tag } from '@/src/components';

const BANDS = { low: ['Low', 'good'], medium: ['Medium', 'caution'], high: ['High', 'danger'] };

export function RiskTag({ risk }) {
  const score = riskScore(risk);
  const [band, tone] = BANDS[riskBand(score)];
  return score ? <Tag label={`${score} · ${band}`} tone={tone} /> : <Tag label="Not scored" />;
}
