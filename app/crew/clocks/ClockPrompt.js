import { useState } from 'react';
import { formatShift, nearestShift } from '@/domain/crew/clocks';
import { Button, Panel, Row, Text } from '@/src/components';
import { useDeviceShift } from '@/src/hooks/deviceShift';
import { ClockChangeForm } from './ClockChangeForm';

/** Asks a captain whether the vessel's clocks changed when those of this device did. */
export function ClockPrompt({ vessel }) {
  const { moved, recorded, unexplained, dismiss } = useDeviceShift(vessel);
  const [suggested, setSuggested] = useState();
  return (
    <>
      {unexplained !== 0 && (
        <Panel tone="caution">
          <Text variant="strong">Did the ship’s clocks change?</Text>
          <Text tone="secondary">
            {`This device’s clock has gone ${formatShift(moved)}.`}
            {recorded !== 0 && ` The changes recorded for ${vessel.name} come to ${formatShift(recorded)}.`}
          </Text>
          <Row>
            <Button grow label="Nothing to record" onPress={dismiss} />
            <Button
              grow
              kind="primary"
              label="Record it"
              onPress={() => setSuggested(nearestShift(unexplained))}
            />
          </Row>
        </Panel>
      )}
      {suggested && <ClockChangeForm vessel={vessel} minutes={suggested} onClose={() => setSuggested()} />}
    </>
  );
}
