import { useEffect } from 'react';
import { countOf } from '@/domain/describe';
import { inform, showToast, useAnyLayer, useFileChooser } from '@/src/components';
import { usePileActions } from '@/src/hooks/receipts';

const MOST_NAMED = 8;

function tellOf(leftOut) {
  const lines = leftOut.slice(0, MOST_NAMED).map(({ name, why }) => `${name ?? 'A photo'}: ${why}`);
  const more = leftOut.length > MOST_NAMED ? [`And ${leftOut.length - MOST_NAMED} more.`] : [];
  return inform({
    title: `${countOf(leftOut.length, 'file')} left out`,
    message: [...lines, ...more].join('\n\n'),
  });
}

/** A file chooser that adds to the pile, for the vessel in view if there is one. It takes dropped and pasted files too. */
export function useAddReceipts({ vesselId, resumed }) {
  const { addAll } = usePileActions();
  const chooser = useFileChooser({
    pdf: true,
    several: true,
    keepsShooting: true,
    takesDrops: !useAnyLayer(),
    resumed,
    async onChosen(picks) {
      const leftOut = await addAll(picks, vesselId);
      if (leftOut.length > 0) await tellOf(leftOut);
    },
  });
  useEffect(() => {
    if (chooser.error) showToast(chooser.error, { tone: 'danger' });
  }, [chooser.error]);
  return chooser;
}
