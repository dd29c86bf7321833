import { useState } from 'react';
import { AlertForm } from '@/app/compliance/alerts/AlertForm';
import { ALERTS } from '@/app/compliance/alerts/kind';
import { UnsentAlertNotice } from '@/app/compliance/alerts/UnsentAlertNotice';
import { recordLink } from '@/domain/links';
import { byUrgency, isCritical, isUnresolved } from '@/domain/vessel/alerts';
import { Button, Column, ListRow, Panel, Row, Text } from '@/src/components';
import { useOpenLink } from '@/src/hooks/navigation';
import { useVesselRecords } from '@/src/hooks/vessels';

const USUALLY_SHOWN = 3;
const isShown = (alert, index) => index < USUALLY_SHOWN || (isCritical(alert) && isUnresolved(alert));

export function AlertsPanel({ vessel }) {
  const alerts = useVesselRecords('alerts', vessel.id, byUrgency).filter(isShown);
  const openLink = useOpenLink();
  const [raising, setRaising] = useState(false);
  return (
    <Panel title="Latest alerts">
      <Column gap="none">
        {alerts.length === 0 && <Text tone="muted">No alerts.</Text>}
        {alerts.map((alert) => (
          <ListRow
            key={alert.id}
            {...ALERTS.rowOf(alert)}
            sync={alert.sync}
            onPress={() => openLink(recordLink('alerts', alert.id))}
          />
        ))}
      </Column>
      <UnsentAlertNotice />
      <Row>
        <Button grow icon="warning-outline" label="Raise alert" onPress={() => setRaising(true)} />
        <Button
          grow
          icon="shield-checkmark-outline"
          label="Safety hub"
          onPress={() => openLink('/compliance?tab=alerts')}
        />
      </Row>
      {raising && <AlertForm overline={vessel.name} vesselId={vessel.id} onClose={() => setRaising(false)} />}
    </Panel>
  );
}
