import { useFormContext, useWatch } from 'react-hook-form';
import { pagesOf } from '@/domain/finance/entries';
import { asPageFields } from '@/domain/finance/reading';
import { usePageActions } from '@/src/hooks/receipts';
import { useTypedCents } from '../entry/useTypedCents';

const WATCHED = ['id', 'receiptPath', 'morePages', 'reading', 'date', 'supplier', 'currency'];

/** The form's own pages and its Reading, with the ways to change them. `entry` is as much as names a saved copy. */
export function usePagesInForm() {
  const { getValues, setValue } = useFormContext();
  const { turnPage } = usePageActions();
  const [id, receiptPath, morePages, reading, date, supplier, currency] = useWatch({ name: WATCHED });
  const entry = { receiptPath, morePages, date, supplier, currency, cents: useTypedCents('cents', currency) };

  const note = (changes) => setValue('reading', { ...getValues('reading'), ...changes });

  function change(revise) {
    for (const [field, value] of Object.entries(asPageFields(revise(pagesOf(getValues())))))
      setValue(field, value, { shouldDirty: true });
  }

  /** Puts a page in another's place, with its `text` if that is known. */
  function replace(old, { path, text }) {
    const others = getValues('reading').pages.filter((page) => page.path !== old);
    note({ pages: text === undefined ? others : [...others, { path, text }], fault: undefined });
    change((paths) => paths.map((each) => (each === old ? path : each)));
  }

  const textOf = (path) => reading.pages.find((page) => page.path === path)?.text;
  const turn = async (path) =>
    replace(path, { path: await turnPage(id, path), text: textOf(path) || undefined });

  return { id, entry, paths: pagesOf(entry), reading, textOf, note, change, replace, turn };
}
