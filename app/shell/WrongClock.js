import { IconButton, Notice } from '@/src/components';
import { useClockError } from '@/src/hooks/clock';
import { usePreference } from '@/src/hooks/local';

/** Once dismissed, it comes back only if the clock is wrong by another amount. */
export function WrongClock() {
  const error = useClockError();
  const [dismissed, dismiss] = usePreference('clockErrorSeen');
  if (!error || error === dismissed) return null;
  return (
    <Notice action={<IconButton icon="close" label="Dismiss clock warning" onPress={() => dismiss(error)} />}>
      This device’s clock is {error}, so Middlewatch is using the fleet’s time. Set the clock and time zone
      while you have a link.
    </Notice>
  );
}
