import { approvalRefusal } from '@/domain/commands/hours';
import { formatDate, formatDays, formatMonth } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { restRecordPage } from '@/domain/print/restRecord';
import { isCrew } from '@/domain/roles';
import { Button, confirm, Notice, Row, StatTile, Tag, Text } from '@/src/components';
import { printPage } from '@/src/device/print';
import { useHoursActions } from '@/src/hooks/crew';
import { useUser } from '@/src/hooks/records';
import { HourScale } from './DayRow';

const APPROVALS = {
  empty: { label: 'Nothing recorded' },
  open: { label: 'Not approved' },
  partly: { label: 'Needs approval again', tone: 'caution' },
  approved: { label: 'Approved', tone: 'good' },
};

function PrintButton({ person, sources, record, disabled }) {
  const posts = sources.posts.filter(
    ({ startDate, endDate = '9999' }) => startDate <= `${record.month}-31` && endDate >= record.month,
  );
  const vesselIds = new Set(
    (record.recorded.length ? record.recorded : posts).map(({ vesselId }) => vesselId),
  );
  const vessels = [...vesselIds].map((id) => sources.vessels.get(id) ?? { name: 'Another vessel' });
  const print = () => printPage(restRecordPage({ name: person.displayName, posts, vessels, record }));
  return <Button icon="print-outline" label="Monthly PDF" disabled={disabled} onPress={print} />;
}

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

export function MonthSummary({ person, sources, record, complete }) {
  const user = useUser();
  const refusal = approvalRefusal(user, person, record.recorded[0]?.vesselId ?? person.vesselIds[0]);
  const { rows, recorded, unrecorded, flagged } = record;
  const last = rows.findLast(({ weekRest }) => weekRest !== undefined);
  return (
    <>
      {!complete && (
        <Notice>This month is not all on this device yet, so days and violations may be missing.</Notice>
      )}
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
          <PrintButton person={person} sources={sources} record={record} disabled={!complete} />
          {!refusal && complete && <ApprovalButtons person={person} record={record} />}
        </Row>
      </Row>
      {refusal && !isCrew(user) && <Text variant="small">{refusal.message}</Text>}
      <HourScale />
    </>
  );
}
