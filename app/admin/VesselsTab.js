import { useState } from 'react';
import { VESSEL_STATUSES, VESSEL_TYPES } from '@/domain/tables/fleet';
import { EmptyState, orSyncMark, RecordList, Tag, textColumn, VesselStatusTag } from '@/src/components';
import { useOpenLink } from '@/src/hooks/navigation';
import { useVessels } from '@/src/hooks/vessels';
import { VesselForm } from './VesselForm';

const tagOf = ({ archived, status }) =>
  archived ? <Tag label="Archived" /> : <VesselStatusTag status={status} />;

const COLUMNS = [
  textColumn('Name', (vessel) => vessel.name, { variant: 'strong', flex: 2 }),
  textColumn('Type', (vessel) => VESSEL_TYPES[vessel.type]),
  textColumn('IMO number', (vessel) => vessel.imo, { variant: 'figure' }),
  textColumn('Flag', (vessel) => vessel.flag),
  textColumn('Call sign', (vessel) => vessel.callSign, { variant: 'figure' }),
  textColumn('Status', (vessel) => VESSEL_STATUSES[vessel.status], {
    width: 130,
    render: orSyncMark(tagOf),
  }),
];

const rowOf = ({ name, type, flag, imo, ...vessel }) => ({
  icon: 'boat-outline',
  title: name,
  subtitle: [VESSEL_TYPES[type], imo ? `IMO ${imo}` : flag].filter(Boolean).join(' · '),
  status: tagOf(vessel),
});

export function VesselsTab({ adding, onAddClose }) {
  const vessels = useVessels();
  const openLink = useOpenLink();
  const [editing, setEditing] = useState();
  return (
    <>
      <RecordList
        table="vessels"
        label="Vessels"
        records={vessels}
        columns={COLUMNS}
        rowOf={rowOf}
        onPress={setEditing}
        empty={
          <EmptyState
            icon="boat-outline"
            title="No vessels yet"
            text="Add a vessel, then her captain and crew."
          />
        }
      />
      {editing && <VesselForm vessel={editing} onClose={() => setEditing(undefined)} />}
      {adding && (
        <VesselForm onSaved={() => vessels.length === 0 && openLink('/fleet')} onClose={onAddClose} />
      )}
    </>
  );
}
