import { formatDate } from '@/domain/dates';
import { isReviewOverdue } from '@/domain/vessel/risk';
import { Row, Tag, Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';

export const OverdueTag = ({ risk }) =>
  isReviewOverdue(risk, useToday()) && <Tag label="Overdue" tone="danger" />;

export const ReviewDate = ({ risk }) => (
  <Row>
    <Text>{formatDate(risk.reviewDate)}</Text>
    <OverdueTag risk={risk} />
  </Row>
);
