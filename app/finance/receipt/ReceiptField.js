import { pagesOf } from '@/domain/finance/entries';
import { refuseIf } from '@/domain/refusal';
import { MOST_PAGES, TOO_MANY_PAGES } from '@/domain/tables/finance';
import {
  AttachButton,
  Attachment,
  Field,
  IconButton,
  useAnyLayer,
  useFilePicker,
  useSubmit,
} from '@/src/components';
import { usePageActions } from '@/src/hooks/receipts';
import { ReadingNotice } from './ReadingNotice';
import { namesOfPage } from './ReceiptPages';
import { usePagesInForm } from './usePagesInForm';
import { useFilling, usePageReading } from './useReading';

/**
 * The pages in an entry's form. Each new one is read, and fills the fields that are empty.
 * `entry` is the one being edited, and `kept` those of its pages that can no longer be removed.
 */
export function ReceiptField({ entry = {}, kept, kinds, billed, scanned, fills = true, onSupplier }) {
  const pages = usePagesInForm();
  const { id, paths, textOf, change, replace, turn } = pages;
  const { attachPage } = usePageActions();
  const most = MOST_PAGES - (entry.addedPages?.length ?? 0);
  const unread = paths.find((path) => fills && !pagesOf(entry).includes(path) && textOf(path) === undefined);
  usePageReading(pages, unread);
  useFilling(pages, { kinds, onSupplier });

  const picker = useFilePicker({
    pdf: true,
    several: true,
    // Outside a sheet this form is the pile's, and what is dropped there joins the pile.
    takesDrops: useAnyLayer(),
    resumed: useSubmit().resumed,
    async onPick(file) {
      const path = await attachPage(id, file);
      change((present) => {
        refuseIf(present.length >= most && TOO_MANY_PAGES);
        return [...present, path];
      });
    },
  });
  const replacer = useFilePicker({
    pdf: true,
    onPick: async (file) => replace(paths[0], { path: await attachPage(id, file) }),
  });

  const firstLabel = billed ? 'Attach a photo or PDF' : 'Add receipt photo';
  return (
    <Field error={picker.error ?? replacer.error}>
      {paths.map((path, index) => {
        const names = namesOfPage(pages.entry, index, billed ? 'Document' : 'Receipt');
        if (kept.includes(path)) return <Attachment key={index} path={path} {...names} />;
        return (
          <Attachment key={index} path={path} onTurn={() => turn(path)} {...names}>
            {paths.length === 1 && (
              <IconButton
                icon="camera-reverse-outline"
                label={`Replace ${names.title}`}
                onPress={replacer.open}
              />
            )}
            <IconButton
              icon="trash-outline"
              label={`Remove ${names.title}`}
              repeatable={false}
              onPress={() => change((present) => present.filter((other) => other !== path))}
            />
          </Attachment>
        );
      })}
      {!scanned && <ReadingNotice isUnread={Boolean(unread)} />}
      <AttachButton
        picker={{ ...picker, busy: picker.busy || replacer.busy }}
        label={paths.length < most && (paths.length > 0 ? 'Add a page' : firstLabel)}
        pdf
      />
      {picker.sheet}
      {replacer.sheet}
    </Field>
  );
}
