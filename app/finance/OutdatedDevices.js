import { isMainCurrency } from '@/domain/currencies';
import { hasFirstVersion } from '@/domain/versions';
import { Notice } from '@/src/components';
import { useRecords } from '@/src/hooks/records';

const MOST_NAMED = 3;

/** Names those whose devices have to be updated before they meet this currency. */
export function OutdatedDevices({ currency }) {
  const names = useRecords('users')
    .filter(hasFirstVersion)
    .map(({ displayName }) => displayName);
  if (names.length === 0 || isMainCurrency(currency)) return null;
  const others = names.length > MOST_NAMED ? ' and others' : '';
  return (
    <Notice>
      {`Version 1.0 cannot show spending once it has an entry or rate in ${currency}. Ask ${names.slice(0, MOST_NAMED).join(', ')}${others} to update.`}
    </Notice>
  );
}
