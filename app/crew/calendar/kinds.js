export const EVENT_KINDS = {
  trip: { icon: 'airplane-outline', tone: 'accent' },
  expiry: { icon: 'ribbon-outline', tone: 'caution' },
  joins: { icon: 'log-in-outline', tone: 'good' },
  leaves: { icon: 'log-out-outline', tone: 'good' },
};
