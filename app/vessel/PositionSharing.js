import { formatAge, MINUTE } from '@/domain/dates';
import { Button, showToast, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useLastFixTry, useOwnTileAboard, usePositionActions } from '@/src/hooks/conditions';

const TRYING = {
  looking: 'Looking for a fix.',
  noFix: 'This device has no fix, so it is sending no position. Give it a view of the sky.',
  rough: 'This device’s fix is too rough to send. It needs GPS, and a view of the sky.',
};
// While a fix is due, the device tries every minute.
const STILL_TRYING = 3 * MINUTE;

function LastTry({ outcome, at }) {
  const now = useNow();
  if (outcome === 'taken') {
    return (
      <Text variant="small">
        {`This device took a fix ${formatAge(at, now)}. It takes one every 15 minutes while the app is open.`}
      </Text>
    );
  }
  return (
    now - at < STILL_TRYING && (
      <Text variant="small" tone={outcome === 'looking' ? undefined : 'caution'}>
        {TRYING[outcome]}
      </Text>
    )
  );
}

/** What a captain's device is doing about the vessel's position, and the button that takes a fix now. */
export function PositionSharing({ vessel }) {
  const { share } = usePositionActions();
  const lastTry = useLastFixTry();
  const aboard = useOwnTileAboard()?.vesselId === vessel.id;
  const sharing = aboard && lastTry?.vesselId === vessel.id && lastTry.outcome !== 'notAllowed';

  async function press() {
    if (await share(vessel.id)) return;
    showToast('Location is not allowed', {
      tone: 'caution',
      detail: 'Allow it for Middlewatch in this device’s settings.',
    });
  }

  return (
    <>
      {sharing && <LastTry {...lastTry} />}
      <Button
        icon="locate-outline"
        label={sharing ? 'Share position now' : 'I am aboard: share position'}
        onPress={press}
      />
    </>
  );
}
