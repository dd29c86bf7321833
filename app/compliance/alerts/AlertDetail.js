import { formatTime } from '@/domain/dates';
import { isCrew } from '@/domain/roles';
import { isUnresolved, isUnsent } from '@/domain/vessel/alerts';
import { Button, Detail, Facts, RecordNotices, Row, SyncMark, Text } from '@/src/components';
import { useRecordsById, useUser } from '@/src/hooks/records';
import { useVesselActions } from '@/src/hooks/vessels';
import { LevelTag, StateTag } from './tags';
import { UnsentAlertNotice } from './UnsentAlertNotice';

export function AlertDetail({ record: alert, overline, onClose }) {
  const { acknowledgeAlert, closeAlert } = useVesselActions();
  const officer = !isCrew(useUser());
  const users = useRecordsById('users');
  const nameOf = (userId) => userId && (users.get(userId)?.displayName ?? 'The office or former crew');

  const footer = isUnresolved(alert) && (
    <>
      <Row>
        {!alert.state && (
          <Button grow kind="primary" label="Acknowledge" onPress={() => acknowledgeAlert(alert.id)} />
        )}
        {officer && <Button grow label="Close alert" onPress={() => closeAlert(alert.id)} />}
      </Row>
      {!officer && <Text variant="small">A captain or manager closes an alert.</Text>}
    </>
  );

  return (
    <Detail overline={overline} title="Alert" footer={footer} onClose={onClose}>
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
          ['Raised by', nameOf(alert.raisedBy)],
          ['Raised', formatTime(alert.raisedAt)],
          ['Acknowledged by', nameOf(alert.ackBy)],
          ['Closed by', nameOf(alert.closedBy)],
        ]}
      />
    </Detail>
  );
}
