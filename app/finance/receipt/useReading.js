import { useEffect, useEffectEvent } from 'react';
import { useFormContext } from 'react-hook-form';
import { fillFromReceipt, suppliersIn } from '@/domain/finance/reading';
import { deviceLocale } from '@/src/device/locale';
import { explainError, noteError } from '@/src/diagnostics';
import { useToday } from '@/src/hooks/clock';
import { usePdfPassword } from '@/src/hooks/files';
import { useEntryGroups } from '@/src/hooks/finance';
import { usePageActions } from '@/src/hooks/receipts';
import { useOnline } from '@/src/hooks/sync';

/** For an effect: hands on what comes of some work, unless the effect has been cleaned up meanwhile. */
function whileWanted(work, onDone, onFailure) {
  let wanted = true;
  work.then(
    (result) => wanted && onDone(result),
    (error) => wanted && onFailure(error),
  );
  return () => {
    wanted = false;
  };
}

/** Reads the page at `path`, if there is one. It tries again with a password, a link, or when the user asks. */
export function usePageReading({ id, reading, note, replace }, path) {
  const { readPage } = usePageActions();
  const password = usePdfPassword(path);
  const online = useOnline();
  const read = useEffectEvent(() => {
    if (reading.fault) note({ fault: undefined });
    return whileWanted(
      readPage(id, path, { password, atAnyCost: Boolean(reading.asked) }),
      (page) => replace(path, page),
      (error) => note({ fault: explainError(error) }),
    );
  });
  useEffect(() => path && read(), [path, password, online, reading.asked]);
}

/** Fills the form's empty fields from the text of its pages, and takes back what came from a page that is removed. */
export function useFilling({ paths, reading, textOf, note }, { kinds, onSupplier }) {
  const { getValues, setValue } = useFormContext();
  const groups = useEntryGroups();
  const today = useToday();
  const texts = paths.map(textOf).filter((each) => each !== undefined);
  const text = texts.length > 0 ? texts.join('\n') : undefined;

  function fill({ readInvoice }) {
    const values = getValues();
    const found = readInvoice(text, { suppliers: suppliersIn(groups), today });
    const { changes, filled } = fillFromReceipt(values, found, { kinds, locale: deviceLocale() });
    for (const [field, value] of Object.entries(changes)) setValue(field, value);
    note({ found, filled });
    if ('supplier' in changes && changes.supplier !== values.supplier) onSupplier(changes.supplier);
  }

  const start = useEffectEvent(() =>
    text !== undefined || reading.found ? whileWanted(import('@/domain/scan'), fill, noteError) : undefined,
  );
  useEffect(() => start(), [text]);
}
