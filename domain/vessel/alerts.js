import { formatTime } from '../dates.js';
import { linkedRecords } from '../links.js';

export const ALERT_STATES = { open: 'Open', acknowledged: 'Acknowledged', closed: 'Closed' };

export const alertState = (alert) => alert.state ?? 'open';

export const isUnresolved = (alert) => alert.state !== 'closed';

/** Until the server has an alert, it exists on its sender's device alone. */
export const isUnsent = (alert) => Boolean(alert.sync) && !alert.syncedAt;

export const isCritical = ({ level }) => level === 'critical';

// An acknowledgement that the server refused does not count.
export const awaitsAcknowledging = (alert) =>
  isCritical(alert) && alertState(alert.accepted ?? alert) === 'open';

const WEIGHTS = { info: 2, warning: 4, critical: 6 };
const urgencyOf = (alert) => (isUnresolved(alert) ? WEIGHTS[alert.level] + (alert.state ? 0 : 1) : 0);

/** By level, the open before the acknowledged, and then the newest first. Closed alerts come last. */
export const byUrgency = (a, b) => urgencyOf(b) - urgencyOf(a) || b.raisedAt - a.raisedAt;

/** The alert that a notification tells of, if any. */
export const alertIdOf = ({ link }) => linkedRecords(link).find(({ table }) => table === 'alerts')?.id;

/** Ship and office are seldom in one zone, so an alert's times name the reader's: "15 Jan 2027, 02:10 UTC-04:00". */
export const formatWithZone = (time) =>
  `${formatTime(time)} UTC${formatTime(time, 'Z').replace('+00:00', '')}`;
