import { flaggedDates } from '@/domain/crew/restStanding';
import { countOf } from '@/domain/describe';
import { Tag } from '@/src/components';

export function RestTag({ standing }) {
  if (!standing) return <Tag label="Not recorded" />;
  const days = flaggedDates(standing.violations).length;
  return days ? (
    <Tag label={`${countOf(days, 'day')} flagged`} tone="danger" />
  ) : (
    <Tag label="Compliant" tone="good" />
  );
}
