import { useEffect, useState } from 'react';
import { Button, EmptyState, ErrorState, Loading, Page, PageBody } from '@/src/components';
import { HAS_CAMERA } from '@/src/device/camera';
import { useGoBack, useOpenLink, useParams } from '@/src/hooks/navigation';
import { usePile, usePileActions } from '@/src/hooks/receipts';
import { PileFooter } from './PileFooter';
import { ReceiptCheck } from './ReceiptCheck';
import { useAddReceipts } from './useAddReceipts';

const HOW_TO_ADD = HAS_CAMERA
  ? 'Photograph receipts one after another, or choose many at once.'
  : 'Choose photos and PDFs, drop them here, or paste them.';

/** Stands in for a receipt whose picture has yet to be shrunk, or cannot be. */
function Unprepared({ receipt }) {
  const { shrink } = usePileActions();
  const { id, name, fault } = receipt;
  useEffect(() => void shrink(id), [id, shrink]);
  return (
    <>
      <PageBody>
        {fault ? (
          <ErrorState
            title={`${name ?? 'This photo'} cannot be opened`}
            text={fault}
            onRetry={() => shrink(id)}
          />
        ) : (
          <Loading label="Preparing the picture" />
        )}
      </PageBody>
      <PileFooter receipt={receipt} />
    </>
  );
}

/** Receipts that wait on this device, one at a time beside the fields that were read from them. */
export function PileScreen() {
  const pile = usePile();
  const [{ for: vesselId }] = useParams();
  const openLink = useOpenLink();
  const goBack = useGoBack() ?? (() => openLink('/finance'));
  const chooser = useAddReceipts({ vesselId, resumed: true });
  const [lastSaved, setLastSaved] = useState();
  const [receipt] = pile;
  const unread = pile.filter(({ read, fault }) => !read && !fault).length;
  const adding = { label: 'Add receipts', icon: 'add', busy: chooser.busy, onPress: chooser.open };

  return (
    <Page
      overline={receipt ? `${pile.length} to check${unread ? ` · ${unread} unread` : ''}` : 'On this device'}
      title="Receipts"
      onBack={goBack}
      actions={receipt && <Button {...adding} />}
    >
      {!receipt && (
        <PageBody>
          <EmptyState
            icon="receipt-outline"
            title={lastSaved ? 'All checked' : 'No receipts wait'}
            text={`${HOW_TO_ADD} Each is read on this device, and you check it before it is saved.`}
            action={adding}
          />
        </PageBody>
      )}
      {receipt && !receipt.page && <Unprepared receipt={receipt} />}
      {receipt?.page && (
        <ReceiptCheck key={receipt.id} receipt={receipt} lastSaved={lastSaved} onSaving={setLastSaved} />
      )}
      {chooser.sheet}
    </Page>
  );
}
