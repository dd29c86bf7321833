import { closeInput, planClose, planReopening, reopenInput } from '../../domain/closing/close.js';
import { memberCall } from '../common/callable.js';
import { transact } from '../common/store.js';

const carryOut = (input, plan) =>
  memberCall({ input, memory: '1GiB', timeoutSeconds: 240 }, (request, { user }) =>
    transact(user.orgId, async ({ get, list, write }) => {
      const { writes, ...reply } = await plan(request, { user, now: Date.now(), get, list });
      for (const { table, id, fields } of writes) write(table, id, fields);
      return reply;
    }),
  );

/** Closes a vessel's first open month up to `month`, and says which it `closed`. */
export const closeMonth = carryOut(closeInput, planClose);

export const reopenMonth = carryOut(reopenInput, planReopening);
