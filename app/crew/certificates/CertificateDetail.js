import { formatDate } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import {
  Button,
  confirm,
  Detail,
  Facts,
  FileView,
  Loading,
  NotAvailable,
  Row,
  SyncMark,
  Text,
} from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';
import { useCertificates } from '@/src/hooks/crew';
import { useParams } from '@/src/hooks/navigation';
import { useReceived, useUser } from '@/src/hooks/records';
import { CertificateForm } from './CertificateForm';
import { CertificateTag, expiryOf } from './CertificateRow';

export function CertificateDetail({ id, onClose }) {
  const user = useUser();
  const certificate = useCertificates().find((held) => held.id === id);
  const received = useReceived('certificates');
  const [{ edit }, setParams] = useParams();
  const { remove } = useRecordActions();

  if (!certificate) {
    return (
      <Detail title="Certificate" onClose={onClose}>
        {received ? <NotAvailable /> : <Loading />}
      </Detail>
    );
  }

  const { table, type, holder, userId, filePath } = certificate;
  const mayChange = !userId || userId === user.id;

  async function askToDelete() {
    if (
      !(await confirm({
        title: 'Delete this certificate?',
        message: `“${type}” and its copy will be removed.`,
        confirmLabel: 'Delete',
        danger: true,
      }))
    )
      return;
    await remove(table, id);
    onClose();
  }

  const footer = mayChange ? (
    <Row>
      <Button grow icon="create-outline" label="Edit" onPress={() => setParams({ edit: '1' })} />
      <Button grow kind="danger" icon="trash-outline" label="Delete" onPress={askToDelete} />
    </Row>
  ) : (
    <Text variant="small">Only {holder} can change this certificate.</Text>
  );

  return (
    <Detail overline={holder} title={type} footer={footer} onClose={onClose}>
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
      {edit && mayChange && (
        <CertificateForm
          table={table}
          id={id}
          certificate={certificate}
          onClose={() => setParams({ edit: undefined })}
        />
      )}
    </Detail>
  );
}
