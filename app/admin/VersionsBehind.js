import { APP_VERSION, isOlder } from '@/domain/versions';
import { Notice } from '@/src/components';
import { useRecords } from '@/src/hooks/records';

const MOST_NAMED = 5;

export const isBehind = ({ active, appVersion }) =>
  Boolean(active && appVersion && isOlder(appVersion, APP_VERSION));

export function VersionsBehind() {
  const names = useRecords('users')
    .filter(isBehind)
    .map(({ displayName }) => displayName)
    .sort();
  const more = names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : '';
  return (
    names.length > 0 && (
      <Notice>{`Still to update a device to version ${APP_VERSION}: ${names.slice(0, MOST_NAMED).join(', ')}${more}.`}</Notice>
    )
  );
}
