import { formatTime } from '@/domain/dates';
import { ALERT_LEVELS } from '@/domain/tables/safety';
import { alertState, byUrgency } from '@/domain/vessel/alerts';
import { orSyncMark, textColumn } from '@/src/components';
import { AlertDetail } from './AlertDetail';
import { AlertForm } from './AlertForm';
import { LEVEL_TONES, LevelTag, StateTag } from './tags';

const raisedOn = (alert) => formatTime(alert.raisedAt, 'D MMM HH:mm');

export const ALERTS = {
  table: 'alerts',
  label: 'Alerts',
  parameter: 'alert',
  compare: byUrgency,
  columns: [
    textColumn('Alert', (alert) => alert.text, { flex: 3, variant: 'strong' }),
    textColumn('Level', (alert) => Object.keys(ALERT_LEVELS).indexOf(alert.level), {
      width: 90,
      render: (alert) => <LevelTag alert={alert} />,
    }),
    textColumn('Raised', (alert) => alert.raisedAt, {
      width: 110,
      variant: 'figureSmall',
      render: raisedOn,
      from: 800,
    }),
    textColumn('State', alertState, {
      width: 120,
      render: orSyncMark((alert) => <StateTag alert={alert} />),
    }),
  ],
  rowOf: (alert) => ({
    icon: alert.level === 'info' ? 'information-circle-outline' : 'warning-outline',
    iconTone: LEVEL_TONES[alert.level],
    title: alert.text,
    subtitle: `${ALERT_LEVELS[alert.level]} · ${raisedOn(alert)}`,
    status: <StateTag alert={alert} />,
    lines: 2,
  }),
  empty: {
    icon: 'shield-checkmark-outline',
    title: 'No alerts',
    text: 'Raise one when something aboard needs attention.',
  },
  addLabel: 'Raise alert',
  Detail: AlertDetail,
  Form: AlertForm,
};
