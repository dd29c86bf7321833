import { HOUR, MINUTE } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { formatBytes } from '@/domain/files';
import { CHECK_IN_MINUTES } from '@/domain/tables/people';
import { Button, Column, Facts, Notice, Toggle } from '@/src/components';
import { useAirtime, useSavingAirtime, useSyncActions, useSyncState } from '@/src/hooks/sync';

function inWords(time) {
  if (time < MINUTE) return 'Under a minute';
  return time < 2 * HOUR ? `About ${Math.round(time / MINUTE)} min` : `About ${Math.round(time / HOUR)} h`;
}

export function FilesOnHold() {
  const { unsentFiles, lackingFiles } = useSyncState();
  const { releaseFiles } = useSyncActions();
  const toSend = unsentFiles.filter(({ held }) => held);
  const toFetch = lackingFiles.filter(({ state }) => state === 'held');
  const bytes = toSend.reduce((sum, { left }) => sum + left, 0);
  const parts = [
    toSend.length > 0 && `${countOf(toSend.length, 'file')} to send (${formatBytes(bytes)})`,
    toFetch.length > 0 && `${countOf(toFetch.length, 'file')} to fetch`,
  ].filter(Boolean);
  if (!parts.length) return null;
  const label = parts.length > 1 ? 'Send and fetch' : `${toSend.length ? 'Send' : 'Fetch'} now`;
  return (
    <Notice action={<Button kind="quiet" label={label} onPress={releaseFiles} />}>
      {`On hold to save airtime: ${parts.join(' and ')}.`}
    </Notice>
  );
}

export function Airtime() {
  const { toSend, toFetch, timeLeft, used } = useAirtime();
  const saving = useSavingAirtime();
  const { saveAirtime } = useSyncActions();
  return (
    <Column gap="none">
      <Facts
        items={[
          ['Left to send', toSend > 0 && formatBytes(toSend)],
          ['Left to fetch', toFetch > 0 && formatBytes(toFetch)],
          ['Time left', timeLeft > 0 && inWords(timeLeft)],
          ['Data this month', used ? `About ${formatBytes(used)}` : 'None'],
        ]}
      />
      <Toggle
        label="Save airtime"
        hint={`On this device, alerts and other people’s changes may then be ${CHECK_IN_MINUTES} minutes late. Large files, and fetching ahead, wait until you ask. Your own alerts still go at once.`}
        value={saving}
        onChange={saveAirtime}
      />
    </Column>
  );
}
