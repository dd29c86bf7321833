import { certificateStatus } from '@/domain/crew/certificates';
import { formatDate } from '@/domain/dates';
import { ListRow, Tag } from '@/src/components';
import { useToday } from '@/src/hooks/clock';

const STATUSES = {
  valid: { label: 'Valid', tone: 'good' },
  expiring: { label: 'Expiring', tone: 'caution' },
  expired: { label: 'Expired', tone: 'danger' },
};

export const CertificateTag = ({ certificate }) => (
  <Tag {...STATUSES[certificateStatus(certificate, useToday())]} />
);

export const expiryOf = ({ expiresOn }) => (expiresOn ? formatDate(expiresOn) : 'No expiry');

export const certificateRow = (certificate, named) => ({
  icon: certificate.vesselId ? 'boat-outline' : 'ribbon-outline',
  title: certificate.type,
  subtitle: [expiryOf(certificate), named && certificate.holder].filter(Boolean).join(' · '),
  status: <CertificateTag certificate={certificate} />,
  sync: certificate.sync,
});

export const CertificateRow = ({ certificate, named, onPress }) => (
  <ListRow {...certificateRow(certificate, named)} onPress={onPress} />
);
