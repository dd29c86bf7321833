import { isOfficer } from '@/domain/roles';
import { formatWithZone, isCritical, isUnresolved, isUnsent } from '@/domain/vessel/alerts';
import {
  Button,
  confirm,
  Detail,
  Facts,
  RecordNotices,
  Row,
  showToast,
  SyncMark,
  Text,
} from '@/src/components';
import { useNameOf, useUser } from '@/src/hooks/records';
import { useVesselActions } from '@/src/hooks/vessels';
import { LevelTag, StateTag } from './tags';
import { UnsentAlertNotice } from './UnsentAlertNotice';

const CLOSE_CRITICAL = {
  title: 'Close this critical alert?',
  message: 'Everyone will see it as dealt with. It cannot be reopened.',
  confirmLabel: 'Close alert',
  cancelLabel: 'Keep open',
  danger: true,
};

export function AlertDetail({ record: alert, overline, Frame = Detail, onClose }) {
  const { acknowledgeAlert, closeAlert } = useVesselActions();
  const officer = isOfficer(useUser());
  const nameOf = useNameOf();
  const step = (verb, userId, time) => [
    [`${verb} by`, userId && nameOf('users', userId)],
    [verb, time && formatWithZone(time)],
  ];

  async function acknowledge() {
    await acknowledgeAlert(alert.id);
    showToast('Alert acknowledged');
  }

  async function close() {
    if (isCritical(alert) && !(await confirm(CLOSE_CRITICAL))) return;
    await closeAlert(alert.id);
    showToast('Alert closed');
  }

  const footer = isUnresolved(alert) && (
    <>
      <Row>
        {!alert.state && <Button grow kind="primary" label="Acknowledge" onPress={acknowledge} />}
        {officer && <Button grow label="Close alert" onPress={close} />}
      </Row>
      {!officer && <Text variant="small">A captain or manager closes an alert.</Text>}
    </>
  );

  return (
    <Frame overline={overline} title="Alert" footer={footer} onClose={onClose}>
      <RecordNotices table="alerts" id={alert.id} />
      {isUnsent(alert) && <UnsentAlertNotice />}
      <Row>
        <LevelTag alert={alert} />
        <StateTag alert={alert} />
        <SyncMark sync={alert.sync} />
      </Row>
      <Text variant="heading" selectable>
        {alert.text}
      </Text>
      <Facts
        items={[
          ...step('Raised', alert.raisedBy, alert.raisedAt),
          ...step('Acknowledged', alert.ackBy, alert.ackAt),
          ...step('Closed', alert.closedBy, alert.closedAt),
        ]}
      />
    </Frame>
  );
}
