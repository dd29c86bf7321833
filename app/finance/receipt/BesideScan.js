import { Column, Row } from '@/src/components';
import { useOffice } from '@/src/hooks/layout';
import { ReadingNotice } from './ReadingNotice';
import { ReceiptPages } from './ReceiptPages';
import { usePagesInForm } from './usePagesInForm';

// Shown whole, a till roll would be too narrow to read.
const LEGIBLE_WIDTH = 280;

/** Puts the form's pages beside the fields that were read from them; on a phone, above them. */
export function BesideScan({ title = 'Scanned invoice', children }) {
  const office = useOffice();
  const { entry, paths, textOf, turn } = usePagesInForm();
  const Layout = office ? Row : Column;
  return (
    <Layout gap="lg" align={office ? 'flex-start' : 'stretch'}>
      <Column grow={office}>
        <ReadingNotice scanned isUnread={paths.some((path) => textOf(path) === undefined)} />
        <ReceiptPages
          entry={entry}
          title={title}
          height={office ? 560 : 220}
          leastWidth={LEGIBLE_WIDTH}
          onTurn={turn}
        />
      </Column>
      <Column grow={office}>{children}</Column>
    </Layout>
  );
}
