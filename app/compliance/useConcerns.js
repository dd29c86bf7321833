import { certificateRow } from '@/app/crew/certificates/CertificateRow';
import { RestTag } from '@/app/crew/hours/RestTag';
import { approvalRefusal } from '@/domain/commands/hours';
import { RECENT_DAYS } from '@/domain/crew/restCompliance';
import { describeViolation } from '@/domain/crew/violations';
import { formatDate, formatMonth, monthOf } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { recordLink } from '@/domain/links';
import { isViewer } from '@/domain/roles';
import { isReviewOverdue } from '@/domain/vessel/risk';
import { Avatar, Tag } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useCertificatesToRenew, usePersonOf, useRestCompliance } from '@/src/hooks/crew';
import { useNameOf, useReceived, useUser } from '@/src/hooks/records';
import { useVesselRecords } from '@/src/hooks/vessels';
import { OverdueTag } from './risks/ReviewDate';

// A concern is `{ label, title, tone, unit, none, rows }`: a tile that counts its rows, and their section.

const PEOPLE = ['person', 'people'];

const personRow = (person, month, vesselId) => ({
  link: `/hours?person=${person.id}&month=${month}${vesselId ? `&vessel=${vesselId}` : ''}`,
  leading: <Avatar name={person.displayName} photoPath={person.photoPath} />,
  title: person.displayName,
});

const certificateRows = (certificates) =>
  certificates.map((held) => ({ link: recordLink(held.table, held.id), ...certificateRow(held, true) }));

const certificateConcerns = ({ expired, expiring }) => [
  {
    label: 'Expired',
    title: 'Expired certificates',
    tone: 'danger',
    unit: ['certificate'],
    none: 'No certificate has expired.',
    rows: certificateRows(expired),
  },
  {
    label: 'Expiring',
    title: 'Certificates to renew',
    tone: 'caution',
    unit: ['certificate'],
    none: 'None is about to expire.',
    rows: certificateRows(expiring),
  },
];

const hoursConcerns = (crew) => [
  {
    label: 'Flagged',
    title: `Rest violations, last ${RECENT_DAYS} days`,
    tone: 'danger',
    unit: PEOPLE,
    none: 'No recorded day is short of rest.',
    rows: crew.flatMap((person) =>
      person.compliance.violations.slice(-1).map((violation) => ({
        ...personRow(person, monthOf(violation.date), violation.vesselId),
        subtitle: describeViolation(violation),
        lines: 4,
        status: <RestTag compliance={person.compliance} />,
      })),
    ),
  },
  {
    label: 'Gaps',
    title: `Hours not recorded, last ${RECENT_DAYS} days`,
    tone: 'caution',
    unit: PEOPLE,
    none: 'Nobody who keeps hours here has missed a day.',
    rows: crew
      .filter(({ active, compliance }) => active && compliance.unrecorded.length)
      .map(({ compliance: { unrecorded }, ...person }) => ({
        ...personRow(person, monthOf(unrecorded.at(-1))),
        subtitle: `The latest is ${formatDate(unrecorded.at(-1), 'D MMM')}`,
        status: <Tag label={countOf(unrecorded.length, 'day')} tone="caution" />,
      })),
  },
];

const monthsToApprove = (crew, user, nameOf) => ({
  label: 'To approve',
  title: 'Months to approve',
  tone: 'accent',
  unit: ['month'],
  none: 'No month awaits approval.',
  rows: crew.flatMap((person) =>
    person.compliance.monthsDue
      .filter(({ vesselId }) => !approvalRefusal(user, person, vesselId))
      .map(({ month, vesselId }) => ({
        ...personRow(person, month, vesselId),
        subtitle: `${formatMonth(month)} · ${nameOf('vessels', vesselId)}`,
        status: <Tag label="To approve" tone="accent" />,
      })),
  ),
});

const risksToReview = (risks, nameOf) => ({
  label: 'To review',
  title: 'Risk assessments to review',
  tone: 'danger',
  unit: ['assessment'],
  none: 'No risk assessment is overdue.',
  rows: risks.map((risk) => ({
    link: recordLink('riskAssessments', risk.id),
    icon: 'construct-outline',
    title: risk.task,
    subtitle: `${formatDate(risk.reviewDate)} · ${nameOf('vessels', risk.vesselId)}`,
    status: <OverdueTag risk={risk} />,
  })),
});

const byReviewDate = (a, b) => a.reviewDate.localeCompare(b.reviewDate);

/** What has to be seen to, as `groups` of concerns that belong together. */
export function useConcerns(vesselId) {
  const user = useUser();
  const today = useToday();
  const nameOf = useNameOf();
  const personOf = usePersonOf();
  const { byPerson, complete } = useRestCompliance(vesselId);
  const crew = [...byPerson]
    .map(([userId, compliance]) => ({ ...personOf(userId), compliance }))
    .filter((person) => person.id && !isViewer(person))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  const overdue = useVesselRecords('riskAssessments', vesselId, byReviewDate).filter((risk) =>
    isReviewOverdue(risk, today),
  );
  const received = [useReceived('certificates'), useReceived('riskAssessments'), complete];
  return {
    groups: [
      certificateConcerns(useCertificatesToRenew(vesselId)),
      hoursConcerns(crew),
      [monthsToApprove(crew, user, nameOf), risksToReview(overdue, nameOf)],
    ],
    complete: received.every(Boolean),
  };
}
