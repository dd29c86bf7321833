import { formatDate } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import {
  Button,
  Column,
  Detail,
  EditOrDelete,
  Facts,
  FileView,
  MissingDetail,
  RecordNotices,
  Row,
  SyncMark,
  Text,
} from '@/src/components';
import { useCertificates } from '@/src/hooks/crew';
import { useParams } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { CertificateForm } from './CertificateForm';
import { CertificateTag, expiryOf } from './CertificateRow';
import { RenewalForm } from './RenewalForm';

export function CertificateDetail({ id, onClose }) {
  const user = useUser();
  const certificate = useCertificates().find((held) => held.id === id);
  const [{ edit }, setParams] = useParams();

  if (!certificate) return <MissingDetail table="certificates" title="Certificate" onClose={onClose} />;

  const { table, type, holder, userId, filePath } = certificate;
  const mayChange = !userId || userId === user.id;
  const closeForm = () => setParams({ edit: undefined });

  const footer = mayChange ? (
    <Column gap="sm">
      <Button
        kind="primary"
        icon="refresh-outline"
        label="Renew"
        onPress={() => setParams({ edit: 'renew' })}
      />
      <EditOrDelete
        table={table}
        id={id}
        noun="certificate"
        name={type}
        onEdit={() => setParams({ edit: '1' })}
        onDeleted={onClose}
      />
    </Column>
  ) : (
    <Text variant="small">Only {holder} can change this certificate.</Text>
  );

  return (
    <Detail overline={holder} title={type} footer={footer} onClose={onClose}>
      <RecordNotices table={certificate.table} id={certificate.id} />
      <Row>
        <CertificateTag certificate={certificate} />
        <SyncMark sync={certificate.sync} />
      </Row>
      <Facts
        items={[
          ['Number', certificate.number],
          ['Issued', formatDate(certificate.issuedOn)],
          ['Expires', expiryOf(certificate)],
          ['Reminder', certificate.expiresOn && `${countOf(certificate.remindDays, 'day')} before`],
        ]}
      />
      {filePath && <FileView path={filePath} title={type} height={300} />}
      {edit === 'renew' && mayChange && <RenewalForm held={certificate} onClose={closeForm} />}
      {edit === '1' && mayChange && (
        <CertificateForm overline={holder} table={table} record={certificate} onClose={closeForm} />
      )}
    </Detail>
  );
}
