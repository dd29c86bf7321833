import { useWatch } from 'react-hook-form';
import { PDF_LOCKED } from '@/domain/files';
import { Button, Notice } from '@/src/components';
import { usePagesInForm } from './usePagesInForm';

// These stand under "More details", so their values are given here.
const DETAILS = {
  taxCents: (typed) => `tax of ${typed}`,
  invoiceNumber: (number) => `invoice number ${number}`,
};
const ALL = { cents: () => 'amount', date: () => 'date', supplier: () => 'supplier', ...DETAILS };

const filledInWords = (values, words) =>
  Object.keys(words)
    .filter((field) => values[field] && values[field] === values.reading.filled[field])
    .map((field) => words[field](values[field]))
    .join(', ');

/** Says how the reading of the form's receipt stands. After a scan it also says if nothing was found. */
export function ReadingNotice({ isUnread, scanned }) {
  const { reading, note } = usePagesInForm();
  const filled = useWatch({ compute: (values) => filledInWords(values, scanned ? DETAILS : ALL) });
  const { fault, found, asked = 0 } = reading;

  if (isUnread && fault === PDF_LOCKED.message)
    return (
      <Notice>{scanned ? 'Give its password' : 'Open the PDF and give its password'} to have it read.</Notice>
    );
  if (isUnread && fault) {
    const retry = <Button kind="quiet" label="Read it now" onPress={() => note({ asked: asked + 1 })} />;
    return <Notice action={retry}>{fault}</Notice>;
  }
  if (isUnread || (reading.pages.length > 0 && !found))
    return <Notice tone="accent">Being read on this device. You need not wait.</Notice>;
  if (!scanned) return filled ? <Notice tone="accent">{`Read from the receipt: ${filled}.`}</Notice> : null;
  if (found && !found.cents && !found.date)
    return <Notice>Nothing could be read. Fill it in by hand.</Notice>;
  return (
    <Notice tone="accent">
      {`Check each field against the picture before you save.${filled && ` Also read: ${filled}.`}`}
    </Notice>
  );
}
