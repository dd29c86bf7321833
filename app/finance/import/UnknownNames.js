import { countOf } from '@/domain/describe';
import { AS_NEW, AS_NONE, NOUNS } from '@/domain/import/books/names';
import { Button, FilterChip, FirstFew, ListRow, Panel } from '@/src/components';

function optionsFor({ table, name, vesselId }, fleet) {
  const known = fleet[table]
    .filter((each) => !each.archived && (!vesselId || each.vesselId === vesselId))
    .map((each) => ({ value: each.id, label: each.name ?? each.guest, detail: each.code ?? each.startDate }))
    .sort((a, b) => a.label.localeCompare(b.label));
  if (vesselId) return [{ value: AS_NONE, label: `No ${NOUNS[table]}` }, ...known];
  return table === 'categories' && name ? [{ value: AS_NEW, label: 'A new category' }, ...known] : known;
}

/** Asks what each name means that the fleet does not have. `onChoose` is given answers by key. */
export function UnknownNames({ unknown, fleet, onChoose }) {
  const addable = unknown.filter(({ table, name, chosen }) => table === 'categories' && name && !chosen);
  const addAll = () => onChoose(Object.fromEntries(addable.map(({ key }) => [key, AS_NEW])));
  const draw = (each) => (
    <ListRow
      key={each.key}
      title={each.name || `No ${NOUNS[each.table]} named`}
      subtitle={countOf(each.rows, 'row')}
      trailing={
        <FilterChip
          label={`Choose a ${NOUNS[each.table]}`}
          options={optionsFor(each, fleet)}
          value={each.chosen}
          onChange={(id) => onChoose({ [each.key]: id })}
        />
      }
    />
  );
  return (
    <Panel
      title="Names that the fleet does not have"
      aside={
        addable.length > 1 && (
          <Button kind="quiet" label={`Add ${addable.length} as new categories`} onPress={addAll} />
        )
      }
    >
      <FirstFew items={unknown} first={20} draw={draw} />
    </Panel>
  );
}
