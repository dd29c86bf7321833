import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { FUTURE_DATE } from '@/domain/crew/pastDates';
import { DateField, Field, useSubmit } from '@/src/components';
import { useToday } from '@/src/hooks/clock';

/** A date of birth or of issue. Only the device knows which day today is, so a table's schema cannot check this. */
export function PastDateField({ name, ...field }) {
  const today = useToday();
  const { waiting, setWaiting } = useSubmit();
  const inFuture = useWatch({ name }) > today;
  useEffect(() => {
    if (!inFuture) return undefined;
    setWaiting(true);
    return () => setWaiting(false);
  }, [inFuture, waiting, setWaiting]);
  return (
    <Field error={inFuture && FUTURE_DATE[name]}>
      <DateField name={name} max={today} {...field} />
    </Field>
  );
}
