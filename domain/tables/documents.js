import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { valuesOf, without } from '../records.js';
import { forbidden } from '../refusal.js';
import { isCrew, isManager, isViewer } from '../roles.js';
import { safetyOfficersOnly, onVessel, wholeFleet } from './access.js';
import { choice, file, id, text } from './fields.js';

export const VISIBILITIES = { all: 'Everyone aboard', list: 'Chosen members', managers: 'Managers only' };

const WIDEST_FIRST = Object.keys(VISIBILITIES);
const ACCESS = ['visibility', 'allowedUserIds'];

export const documents = {
  schema: z.object({
    vesselId: id('Choose a vessel'),
    folder: text(60, 'Enter a folder'),
    title: text(120, 'Enter a title'),
    filePath: file(),
    visibility: choice(VISIBILITIES),
    allowedUserIds: z.array(id()).max(300).default([]),
  }),
  labels: { visibility: VISIBILITIES },
  fixed: ['vesselId'],
  lists: ['allowedUserIds'],
  files: ['filePath'],
  deletable: true,
  reads(user) {
    if (isManager(user)) return wholeFleet();
    if (isViewer(user)) return [];
    const visible = isCrew(user)
      ? [
          [['visibility', '==', 'all']],
          [
            ['visibility', '==', 'list'],
            ['allowedUserIds', 'array-contains', user.id],
          ],
        ]
      : [[['visibility', 'in', ['all', 'list']]]];
    return user.vesselIds.flatMap((vesselId) =>
      visible.map((where) => ({
        where: [onVessel(vesselId), ...where],
        relist: { vesselId, counter: 'documentAccessVersion' },
      })),
    );
  },
  refusal(write) {
    const reserved = [write.before, write.after].some((copy) => copy?.visibility === 'managers');
    if (reserved && !isManager(write.user))
      return forbidden('Only a manager can handle documents for managers.');
    const isHidden = (copy) => copy?.visibility === 'list' && !copy.allowedUserIds?.includes?.(write.user.id);
    return (
      safetyOfficersOnly('change documents')(write) ||
      (isCrew(write.user) &&
        [write.before, write.after].some(isHidden) &&
        forbidden(
          'You can handle only documents that you can see. Tick yourself, or choose “Everyone aboard”.',
        ))
    );
  },
  withdrawal({ fields: { visibility, allowedUserIds }, was }) {
    const revoked = without(was.allowedUserIds, allowedUserIds);
    return {
      ...(WIDEST_FIRST.indexOf(visibility) > WIDEST_FIRST.indexOf(was.visibility) && { visibility }),
      ...(revoked.length > 0 && { allowedUserIds: without(was.allowedUserIds, revoked) }),
    };
  },
  // A query never tells of a record that has left its scope, so devices are told to list afresh.
  async alsoWrites({ before, after, get }) {
    if (!before || dequal(valuesOf(before, ACCESS), valuesOf(after, ACCESS))) return [];
    const { documentAccessVersion = 0 } = await get('vessels', after.vesselId);
    return [
      { table: 'vessels', id: after.vesselId, fields: { documentAccessVersion: documentAccessVersion + 1 } },
    ];
  },
  title: ({ title }) => `Document · ${title}`,
};
