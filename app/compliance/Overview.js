import { approvalRefusal } from '@/domain/commands/hours';
import { certificateStatus } from '@/domain/crew/certificates';
import { RECENT_DAYS } from '@/domain/crew/restCompliance';
import { formatDate, formatMonth, monthOf } from '@/domain/dates';
import { recordLink } from '@/domain/links';
import { REST_RULES } from '@/domain/rest';
import { certificateRow } from '@/app/crew/certificates/CertificateRow';
import { RestTag } from '@/app/crew/hours/RestTag';
import { Avatar, Column, EmptyState, List, ListRow, Notice, Row, StatTile, Tag } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useCertificates, useCrew, useRestCompliance } from '@/src/hooks/crew';
import { useOffice } from '@/src/hooks/layout';
import { useOpenLink } from '@/src/hooks/navigation';
import { useReceived, useUser } from '@/src/hooks/records';

const personRow = (person, month) => ({
  link: `/hours?person=${person.id}&month=${month}`,
  leading: <Avatar name={person.displayName} photoPath={person.photoPath} />,
  title: person.displayName,
});

function useConcerns(vesselId) {
  const user = useUser();
  const today = useToday();
  const { byPerson, complete } = useRestCompliance();
  const crew = useCrew(vesselId).filter((person) => byPerson.has(person.id));

  const certificates = useCertificates(vesselId)
    .filter((held) => certificateStatus(held, today) !== 'valid')
    .map((held) => ({ link: recordLink(held.table, held.id), ...certificateRow(held, true) }));

  const violations = crew.flatMap((person) => {
    const compliance = byPerson.get(person.id);
    return compliance.violations.slice(-1).map(({ date, rule }) => ({
      ...personRow(person, monthOf(date)),
      subtitle: `${formatDate(date, 'D MMM')} · ${REST_RULES[rule]}`,
      status: <RestTag compliance={compliance} />,
    }));
  });

  const months = crew
    .filter((person) => !approvalRefusal(user, person))
    .flatMap((person) =>
      byPerson.get(person.id).monthsDue.map((month) => ({
        ...personRow(person, month),
        subtitle: formatMonth(month),
        status: <Tag label="To approve" tone="accent" />,
      })),
    );

  const concerns = [
    {
      label: 'Expiring',
      title: 'Certificates to renew',
      tone: 'caution',
      unit: ['certificate'],
      none: 'No certificate is about to expire.',
      rows: certificates,
    },
    {
      label: 'Flagged',
      title: `Rest violations, last ${RECENT_DAYS} days`,
      tone: 'danger',
      unit: ['person', 'people'],
      none: 'No recorded day is short of rest.',
      rows: violations,
    },
    {
      label: 'To approve',
      title: 'Months to approve',
      tone: 'accent',
      unit: ['month'],
      none: 'No month awaits approval.',
      rows: months,
    },
  ];
  return { concerns, complete: useReceived('certificates') && complete };
}

function ConcernList({ concerns, complete }) {
  const openLink = useOpenLink();
  return (
    <List
      items={concerns.flatMap(({ title, rows }) =>
        rows.map(({ link, ...row }) => ({ id: title + link, section: title, link, row })),
      )}
      sectionOf={(item) => item.section}
      renderItem={({ row, link }) => <ListRow {...row} lines={2} onPress={() => openLink(link)} />}
      header={
        <>
          <Row>
            {concerns.map(({ label, tone, unit: [one, many = `${one}s`], rows }) => (
              <StatTile
                key={label}
                label={label}
                value={rows.length}
                note={rows.length === 1 ? one : many}
                tone={rows.length ? tone : 'muted'}
              />
            ))}
          </Row>
          {!complete && <Notice>Not all records are on this device yet.</Notice>}
        </>
      }
      empty={
        complete ? (
          <EmptyState
            icon="checkmark-circle-outline"
            tone="good"
            title="All in order"
            text={concerns.map(({ none }) => none).join(' ')}
          />
        ) : undefined
      }
    />
  );
}

/** What a captain or manager has to see to: side by side in the office, in one list on a phone. */
export function Overview({ vessel }) {
  const { concerns, complete } = useConcerns(vessel?.id);
  if (!useOffice()) return <ConcernList concerns={concerns} complete={complete} />;
  return (
    <Row grow gap="none" align="stretch">
      {concerns.map((concern, index) => (
        <Column key={concern.label} grow style={index > 0 && { marginLeft: -24 }}>
          <ConcernList concerns={[concern]} complete={complete} />
        </Column>
      ))}
    </Row>
  );
}
