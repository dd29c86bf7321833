import { approvedValuesOf } from '@/domain/commands/review';
import { authorOf } from '@/domain/finance/entries';

export const closingActions = (runtime) => {
  /** The same comment on each of the entries. */
  const comment = (entries, values) =>
    runtime.together(({ save }) =>
      entries.map((entry) => {
        // A device's clock must not put an answer before its question.
        const earlier = runtime
          .all('comments')
          .filter(({ expenseId }) => [entry.id, entry.replaces].includes(expenseId));
        return save('comments', {
          ...values,
          vesselId: entry.vesselId,
          expenseId: entry.id,
          userId: authorOf(entry),
          onWage: entry.kind === 'wage',
          createdAt: Math.max(runtime.now(), ...earlier.map(({ createdAt }) => createdAt + 1)),
        });
      }),
    );

  return {
    comment,

    approve: (entries) =>
      runtime.together(({ command }) =>
        entries.map((entry) =>
          command('approveEntry', { expenseId: entry.id, seen: approvedValuesOf(entry) }),
        ),
      ),

    withdrawApproval: ({ id }) => runtime.command('withdrawApproval', { expenseId: id }),

    /** Closes each open month up to `month`, and tells `onClosed` of it. Gives the `gaps` in the rates, if they stop it. */
    async close(vesselId, month, onClosed) {
      await runtime.flush('expenses');
      try {
        for (;;) {
          const { closed, gaps } = await runtime.call('closeMonth', { vesselId, month });
          if (gaps || closed === month) return { gaps };
          onClosed?.(closed);
        }
      } finally {
        runtime.syncNow();
      }
    },

    async reopen(request) {
      await runtime.call('reopenMonth', request);
      runtime.syncNow();
    },
  };
};
