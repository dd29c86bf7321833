import { flaggedDates, RECENT_DAYS } from '@/domain/crew/restCompliance';
import { addDays } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { Tag } from '@/src/components';
import { useToday } from '@/src/hooks/clock';

export function RestTag({ compliance }) {
  const since = addDays(useToday(), -RECENT_DAYS);
  // Someone who has stopped recording has no violations either, which is not compliance.
  if (!compliance || compliance.lastRecorded <= since) return <Tag label="Not recorded" />;
  const days = flaggedDates(compliance.violations).length;
  return days ? (
    <Tag label={`${countOf(days, 'day')} flagged`} tone="danger" />
  ) : (
    <Tag label="Compliant" tone="good" />
  );
}
