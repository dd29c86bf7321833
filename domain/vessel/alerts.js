export const ALERT_STATES = { open: 'Open', acknowledged: 'Acknowledged', closed: 'Closed' };

export const alertState = (alert) => alert.state ?? 'open';

export const isUnresolved = (alert) => alert.state !== 'closed';

/** Until the server has an alert, it exists on its sender's device alone. */
export const isUnsent = (alert) => Boolean(alert.sync) && !alert.syncedAt;

export const byUrgency = (a, b) => isUnresolved(b) - isUnresolved(a) || b.raisedAt - a.raisedAt;
