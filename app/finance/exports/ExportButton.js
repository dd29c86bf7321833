import { useState } from 'react';
import { Button } from '@/src/components';
import { useOnline } from '@/src/hooks/sync';
import { ExportSheet } from './ExportSheet';

/** For what only the server can make. `children(close)` draws what the button opens, in place of the export's progress. */
export function ExportButton({ title, make, icon = 'download-outline', children, ...button }) {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        icon={online ? icon : 'cloud-offline-outline'}
        disabled={!online && 'Connect to export'}
        onPress={() => setOpen(true)}
        {...button}
      />
      {open && (children?.(close) ?? <ExportSheet title={title} make={make} onClose={close} />)}
    </>
  );
}
