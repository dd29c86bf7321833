import { formatTime, localDate } from '@/domain/dates';
import { formatBytes, nounOfFile } from '@/domain/files';
import { ListRow, Text } from '@/src/components';
import { useSyncState } from '@/src/hooks/sync';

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

function filesInWords({ files }, left) {
  if (!files.length) return undefined;
  const noun = nounOfFile(files[0].path);
  const size = files.reduce((sum, file) => sum + file.size, 0);
  const unsent = left < size ? `${formatBytes(left)} left of ${formatBytes(size)}` : formatBytes(size);
  return `${files.length > 1 ? `${files.length} files` : noun} ${left ? unsent : 'sent'}`;
}

export function WaitingChange({ change, now }) {
  const { held, onHold, fileBytesLeft } = useSyncState();
  const today = localDate(change.savedAt) === localDate(now);
  return (
    <ListRow
      icon={ICONS[change.writes[0].table] ?? 'create-outline'}
      title={change.title}
      subtitle={[
        change.vesselName,
        filesInWords(change, fileBytesLeft(change)),
        onHold.has(change) && 'on hold',
        held.has(change) && 'waits for a change that failed',
        change.attempts && 'server error, trying again',
      ]
        .filter(Boolean)
        .join(' · ')}
      value={<Text variant="figureSmall">{formatTime(change.savedAt, today ? 'HH:mm' : 'D MMM')}</Text>}
      lines={2}
    />
  );
}
