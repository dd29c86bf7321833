import { useWindowDimensions } from 'react-native';
import { Button, useScanner } from '@/src/components';
import { newId } from '@/src/device/ids';
import { givePdfPassword } from '@/src/hooks/files';
import { usePageActions } from '@/src/hooks/receipts';

// On a narrower phone the whole label would leave the page's title no room.
const USUAL_PHONE = 380;

export function ScanButton({ onScanned }) {
  const isNarrow = useWindowDimensions().width < USUAL_PHONE;
  const { attachPage } = usePageActions();
  const scanner = useScanner({
    title: 'Reading the invoice',
    async onRead(text, file) {
      const id = newId();
      const receiptPath = await attachPage(id, file);
      givePdfPassword(receiptPath, file.password);
      // A date that was not read stays empty, rather than passing for today's.
      onScanned({
        id,
        scanned: true,
        values: { kind: 'invoice', date: '', receiptPath },
        read: [{ path: receiptPath, text }],
      });
    },
  });
  return (
    <>
      <Button
        label={isNarrow ? 'Scan' : 'Scan invoice'}
        aria-label="Scan invoice"
        icon="scan-outline"
        onPress={scanner.open}
      />
      {scanner.sheet}
    </>
  );
}
