import { z } from 'zod';
import { isCrew, isManager } from '../roles.js';
import { officersOnly, onVessel, wholeFleet } from './access.js';
import { choice, file, id, text } from './fields.js';

export const VISIBILITIES = { all: 'Everyone aboard', list: 'Chosen members', managers: 'Managers only' };

/** People are granted and revoked by name, so that a stale list cannot restore anyone's access. */
export const withAccessChange = (paper, { visibility = paper.visibility, grant = [], revoke = [] }) => ({
  visibility,
  allowedUserIds: [...new Set([...paper.allowedUserIds, ...grant])].filter(
    (userId) => !revoke.includes(userId),
  ),
});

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
  // Access changes only through `setDocumentAccess`, which tells devices to list afresh.
  fixed: ['vesselId', 'visibility', 'allowedUserIds'],
  files: ['filePath'],
  deletable: true,
  reads(user) {
    if (isManager(user)) return wholeFleet();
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
    if (reserved && !isManager(write.user)) return 'Only a manager can handle documents for managers.';
    return officersOnly('change documents')(write);
  },
  title: ({ title }) => `Document · ${title}`,
};
