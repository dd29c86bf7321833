export const riskScore = ({ likelihood, severity }) => likelihood * severity;

export function riskBand(score) {
  if (score >= 15) return 'high';
  return score >= 8 ? 'medium' : 'low';
}

export const isReviewOverdue = ({ reviewDate }, today) => reviewDate < today;
