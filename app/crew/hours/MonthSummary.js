import { approvalRefusal } from '@/domain/commands/hours';
import { ranksIn } from '@/domain/crew/restMonth';
import { formatDate, formatDays, formatMonth } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { restRecordPage } from '@/domain/print/restRecord';
import { looksAfterSafety } from '@/domain/roles';
import { Button, confirm, Row, StatTile, Tag, Text } from '@/src/components';
import { printPage } from '@/src/device/print';
import { useHoursActions } from '@/src/hooks/crew';
import { useNameOf, useUser } from '@/src/hooks/records';
import { HourScale } from './DayRow';

const APPROVALS = {
  empty: { label: 'Nothing recorded' },
  open: { label: 'Not approved' },
  partly: { label: 'Needs approval again', tone: 'caution' },
  approved: { label: 'Approved', tone: 'good' },
};

function ApprovalButtons({ person, record }) {
  const { approveMonth, reopenMonth } = useHoursActions();
  const { approval, recorded, unrecorded, flagged, month } = record;

  async function approve() {
    const message = [
      `This locks ${countOf(recorded.length, 'recorded day')}${flagged.length ? `, ${flagged.length} with a violation` : ''}.`,
      unrecorded.length &&
        `Not recorded, and counted as rest: ${formatDays(unrecorded)} ${formatMonth(month, 'MMMM')}.`,
    ];
    const question = {
      title: `Approve ${formatMonth(month)}?`,
      message: message.filter(Boolean).join(' '),
      confirmLabel: 'Approve',
    };
    if (await confirm(question)) await approveMonth(person.id, record);
  }

  return (
    <>
      {['approved', 'partly'].includes(approval) && (
        <Button
          icon="lock-open-outline"
          label="Reopen month"
          onPress={() => reopenMonth(person.id, record)}
        />
      )}
      {['open', 'partly'].includes(approval) && (
        <Button kind="primary" icon="checkmark" label="Approve month" onPress={approve} />
      )}
    </>
  );
}

export function MonthSummary({ person, record, complete }) {
  const user = useUser();
  const nameOf = useNameOf();
  const refusal = approvalRefusal(user, person, record.vesselId);
  const { rows, recorded, unrecorded, flagged } = record;
  const last = rows.findLast(({ weekRest }) => weekRest !== undefined);
  return (
    <>
      <Text tone="secondary">
        {[ranksIn(record), nameOf('vessels', record.vesselId)].filter(Boolean).join(' on ')}
      </Text>
      <Row>
        <StatTile
          label="Rest in 7 days"
          value={last ? `${last.weekRest} h` : '–'}
          note={`${last ? `To ${formatDate(last.date, 'D MMM')} · ` : ''}77 h needed`}
        />
        <StatTile
          label="Days flagged"
          value={flagged.length}
          tone={flagged.length ? 'danger' : undefined}
          note={`${recorded.length} of ${countOf(recorded.length + unrecorded.length, 'day')} recorded`}
        />
      </Row>
      <Row wrap between>
        <Tag {...APPROVALS[record.approval]} />
        <Row wrap style={{ flexShrink: 1 }}>
          <Button
            icon="print-outline"
            label="Monthly PDF"
            disabled={!complete}
            onPress={() => printPage(restRecordPage(person.displayName, record))}
          />
          {!refusal && complete && <ApprovalButtons person={person} record={record} />}
        </Row>
      </Row>
      {refusal && looksAfterSafety(user) && <Text variant="small">{refusal.message}</Text>}
      <HourScale />
    </>
  );
}
