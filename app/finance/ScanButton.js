import { readInvoice } from '@/domain/scan/invoice';
import { Button, useScanner } from '@/src/components';
import { newId } from '@/src/device/ids';
import { useAttach } from '@/src/hooks/files';

export function ScanButton({ onScanned }) {
  const attach = useAttach();
  const scanner = useScanner({
    title: 'Reading the invoice',
    async onRead(text, file) {
      const id = newId();
      const receiptPath = await attach('expenses', id, file);
      // A date that was not read stays empty, rather than passing for today's.
      onScanned({
        id,
        scanned: true,
        values: { kind: 'invoice', date: '', receiptPath, ...readInvoice(text) },
      });
    },
  });
  return (
    <>
      <Button label="Scan invoice" icon="scan-outline" onPress={scanner.open} />
      {scanner.sheet}
    </>
  );
}
