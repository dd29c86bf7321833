import { ALERT_LEVELS } from '@/domain/tables/safety';
import { ALERT_STATES, alertState } from '@/domain/vessel/alerts';
import { Tag } from '@/src/components';

export const LEVEL_TONES = { info: 'accent', warning: 'caution', critical: 'danger' };

export const LevelTag = ({ alert }) => (
  <Tag label={ALERT_LEVELS[alert.level]} tone={LEVEL_TONES[alert.level]} />
);

export function StateTag({ alert }) {
  const state = alertState(alert);
  return (
    <Tag label={ALERT_STATES[state]} tone={{ open: LEVEL_TONES[alert.level], acknowledged: 'good' }[state]} />
  );
}
