import { useShallow } from 'zustand/react/shallow';
import { recordsNamedBy } from '@/domain/links';
import { listedOn } from '@/domain/roles';
import { useParams } from '@/src/hooks/navigation';
import { useFromRuntime } from '@/src/hooks/session';

function vesselsListing({ table, id }, runtime) {
  const record = runtime.get(table, id);
  if (!record) return [];
  if (record.vesselId) return [record.vesselId];
  // The user's own trips and certificates are listed under every vessel.
  if (record.userId === runtime.user().id) return runtime.all('vessels').map((vessel) => vessel.id);
  const person = runtime.get('users', record.userId ?? id);
  return person ? listedOn(person) : [];
}

/** For the record that the screen's URL names: the `vesselIds` under which it is listed, and how to `close` it. */
export function useOpenRecord() {
  const [params, setParams] = useParams();
  const named = recordsNamedBy(params);
  return {
    id: named[0]?.id,
    vesselIds: useFromRuntime(
      useShallow((runtime) => named.flatMap((each) => vesselsListing(each, runtime))),
    ),
    close: () => named.forEach(({ parameter }) => setParams({ [parameter]: undefined, edit: undefined })),
  };
}
