import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Column, FileView, Notice, Row } from '@/src/components';
import { useOffice } from '@/src/hooks/layout';

/** Puts the scanned picture beside the fields that were read from it; on a phone, above them. */
export function BesideScan({ children }) {
  const office = useOffice();
  const path = useWatch({ name: 'receiptPath' });
  const { getValues } = useFormContext();
  const [foundSomething] = useState(() => getValues(['cents', 'supplier', 'date']).some(Boolean));
  const Layout = office ? Row : Column;
  return (
    <Layout gap="lg" align={office ? 'flex-start' : 'stretch'}>
      <Column grow={office}>
        <Notice tone={foundSomething ? 'accent' : 'caution'}>
          {foundSomething
            ? 'Check each field against the picture before you save.'
            : 'Nothing could be read. Fill in the invoice by hand.'}
        </Notice>
        {path ? <FileView path={path} title="Scanned invoice" height={office ? 560 : 220} /> : null}
      </Column>
      <Column grow={office}>{children}</Column>
    </Layout>
  );
}
