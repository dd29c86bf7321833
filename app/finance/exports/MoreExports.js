import { strFromU8, strToU8, zipSync } from 'fflate';
import { useState } from 'react';
import { xeroFiles } from '@/domain/finance/xero';
import { IconButton, OptionSheet } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { shareFile } from '@/src/device/share';
import { useExportActions } from '@/src/hooks/exports';
import { ExportSheet } from './ExportSheet';

const TAX = 'Import it as “Tax exclusive”';
const XERO = [
  { value: 'xero', label: 'Bills for Xero', detail: TAX, icon: 'swap-horizontal' },
  { value: 'xeroUS', label: 'Bills for Xero, with American dates', detail: TAX, icon: 'swap-horizontal' },
];

function shareBills(name, [first, ...others]) {
  if (others.length === 0) return shareFile({ name: `${name}.csv`, mimeType: 'text/csv', text: first });
  const files = Object.fromEntries(
    [first, ...others].map((text, index) => [`Bills ${index + 1}.csv`, strToU8(text)]),
  );
  return shareFile({
    name: `${name}.zip`,
    mimeType: 'application/zip',
    base64: btoa(strFromU8(zipSync(files), true)),
  });
}

/** The entries in view as Xero's bills, and all of the `period` with its receipts. `context` is that of the CSV. */
export function MoreExports({ name, entries, context, vesselId, period }) {
  const { make } = useExportActions();
  const [open, setOpen] = useState();
  const close = () => setOpen(undefined);
  const { month, span, start, end, due, label } = period ?? {};
  const archive = {
    value: 'receipts',
    label: 'Receipts with their CSV',
    detail: `A ZIP of all of ${label}`,
    icon: 'archive-outline',
  };
  const request = {
    kind: 'receipts',
    vesselId,
    month,
    ...(start ? { start, end } : { span }),
    today: context.today,
    locale: deviceLocale(),
  };
  const choose = (kind) =>
    kind === archive.value
      ? setOpen(kind)
      : shareBills(`${name}, for Xero`, xeroFiles(entries, { ...context, monthFirst: kind === 'xeroUS' }));
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label="More exports"
        repeatable={false}
        onPress={() => setOpen('choice')}
      />
      {open === 'choice' && (
        <OptionSheet
          title="More exports"
          options={period && span !== 'all' && !due ? [archive, ...XERO] : XERO}
          onChange={choose}
          onClose={close}
        />
      )}
      {open === archive.value && (
        <ExportSheet title={archive.label} make={(watcher) => make(request, watcher)} onClose={close} />
      )}
    </>
  );
}
