import { PRESENCE_STATES } from '@/domain/tables/presence';
import { OptionSheet, Tag } from '@/src/components';
import { useVesselActions } from '@/src/hooks/vessels';

const TONES = { aboard: 'good', ashore: 'caution', leave: 'accent' };
const OPTIONS = Object.entries(PRESENCE_STATES).map(([value, label]) => ({
  value,
  label,
  tone: TONES[value],
}));

export const PresenceTag = ({ tile }) => (
  <Tag label={PRESENCE_STATES[tile?.state] ?? 'Not set'} tone={TONES[tile?.state]} />
);

export const headCount = (company) =>
  `${company.filter(({ tile }) => tile?.state === 'aboard').length} of ${company.length} aboard`;

export function PresenceSheet({ vessel, tile, onClose }) {
  const { setPresence } = useVesselActions();
  const choose = (state) => state !== tile?.state && setPresence(vessel.id, state);
  return (
    <OptionSheet
      overline={vessel.name}
      title="Where are you?"
      options={OPTIONS}
      value={tile?.state}
      onChange={choose}
      onClose={onClose}
    />
  );
}
