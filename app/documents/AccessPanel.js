import { without } from '@/domain/records';
import { isCrew, isManager } from '@/domain/roles';
import { VISIBILITIES } from '@/domain/tables/documents';
import { Chips, Field, Toggle } from '@/src/components';
import { useUser } from '@/src/hooks/records';
import { useShipsCompany } from '@/src/hooks/vessels';

const { managers: _managers, ...OPEN_TO_CAPTAINS } = VISIBILITIES;

/** `onChange` gets `{ visibility }` or `{ allowedUserIds }`. */
export function AccessPanel({ vesselId, visibility, allowedUserIds, onChange }) {
  const options = isManager(useUser()) ? VISIBILITIES : OPEN_TO_CAPTAINS;
  const crew = useShipsCompany(vesselId).filter(isCrew);
  const listed = visibility === 'list';
  return (
    <Field label="Who can see it" hint={listed && 'The vessel’s captains and the managers always can.'}>
      <Chips
        label="Who can see it"
        options={options}
        value={visibility}
        onChange={(chosen) => chosen !== visibility && onChange({ visibility: chosen })}
      />
      {listed &&
        crew.map(({ id, displayName, rank }) => (
          <Toggle
            key={id}
            label={displayName}
            hint={rank}
            value={allowedUserIds.includes(id)}
            onChange={(ticked) =>
              onChange({ allowedUserIds: ticked ? [...allowedUserIds, id] : without(allowedUserIds, [id]) })
            }
          />
        ))}
    </Field>
  );
}
