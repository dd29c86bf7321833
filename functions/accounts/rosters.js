import { dequal } from 'dequal/lite';
import { rosterOf } from '../../domain/reach.js';
import { seesWholeFleet } from '../../domain/roles.js';
import { onVessel } from '../../domain/tables/access.js';
import { recordsOf, transact } from '../common/store.js';

export async function refreshRosters(orgId, vesselIds) {
  const managers = await recordsOf(orgId).list('users', [['role', '==', 'manager']]);
  for (const vesselId of new Set(vesselIds)) {
    await transact(orgId, async ({ get, list, write }) => {
      const [roster, assignments] = await Promise.all([
        get('rosters', vesselId),
        list('assignments', [onVessel(vesselId)]),
      ]);
      const people = { ...roster?.people, ...rosterOf(assignments, managers, Date.now()) };
      if (!dequal(people, roster?.people)) write('rosters', vesselId, { people });
    });
  }
}

/** Refreshes the rosters that name this person. */
export async function refreshRostersOf(person) {
  const { list } = recordsOf(person.orgId);
  const vesselIds = seesWholeFleet(person)
    ? (await list('vessels')).map(({ id }) => id)
    : (await list('assignments', [['userId', '==', person.id]])).map(({ vesselId }) => vesselId);
  await refreshRosters(person.orgId, vesselIds);
}
