import { formatTime, localDate } from '@/domain/dates';
import { formatBytes } from '@/domain/files';
import { ListRow, Text } from '@/src/components';

const ICONS = {
  alerts: 'warning-outline',
  certificates: 'ribbon-outline',
  documents: 'document-outline',
  expenses: 'receipt-outline',
  presence: 'person-outline',
  restDays: 'time-outline',
  vesselCertificates: 'ribbon-outline',
  vessels: 'navigate-outline',
  visaTrips: 'airplane-outline',
};

const fileBytes = (files) => files.reduce((sum, file) => sum + file.size, 0);

/** Roughly what is still to be sent. */
export const sizeOf = ({ writes, files }) =>
  JSON.stringify(writes).length + fileBytes(files.filter((file) => !file.uploaded));

function sizeInWords(change) {
  const { files } = change;
  if (!files.length) return formatBytes(sizeOf(change));
  const noun = files[0].path.endsWith('.pdf') ? 'PDF' : 'photo';
  const sent = files.every((file) => file.uploaded);
  return `${files.length > 1 ? `${files.length} files` : noun} ${sent ? 'sent' : formatBytes(fileBytes(files))}`;
}

export function WaitingChange({ change, held, now }) {
  const today = localDate(change.savedAt) === localDate(now);
  return (
    <ListRow
      icon={ICONS[change.writes[0].table] ?? 'create-outline'}
      title={change.title}
      subtitle={[
        change.vesselName,
        sizeInWords(change),
        held && 'waits for a change that failed',
        change.attempts && 'server error, trying again',
      ]
        .filter(Boolean)
        .join(' · ')}
      value={<Text variant="figureSmall">{formatTime(change.savedAt, today ? 'HH:mm' : 'D MMM')}</Text>}
      lines={2}
    />
  );
}
