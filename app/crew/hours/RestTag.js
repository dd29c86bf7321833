import { flaggedDates, RECENT_DAYS } from '@/domain/crew/restCompliance';
import { addDays } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { Tag } from '@/src/components';
import { useToday } from '@/src/hooks/clock';

/** A day that is not recorded has no violations either, which is not compliance. */
export function RestTag({ compliance }) {
  const since = addDays(useToday(), -RECENT_DAYS);
  if (!compliance || compliance.lastRecorded <= since) return <Tag label="Not recorded" />;
  const [flagged, unrecorded] = [flaggedDates(compliance.violations).length, compliance.unrecorded.length];
  if (flagged) return <Tag label={`${countOf(flagged, 'day')} flagged`} tone="danger" />;
  if (unrecorded) return <Tag label={`${countOf(unrecorded, 'day')} not recorded`} tone="caution" />;
  return <Tag label="Compliant" tone="good" />;
}
