import { useRef, useState } from 'react';
import { z } from 'zod';
import { closeId } from '@/domain/closing/months';
import { MAIN_CURRENCIES } from '@/domain/currencies';
import { formatMonth } from '@/domain/dates';
import { isManager } from '@/domain/roles';
import { remarks } from '@/domain/tables/closing';
import { baseCurrency } from '@/domain/tables/fields';
import { ChoiceField, FormSheet, TextField, ToggleField } from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';
import { useToday } from '@/src/hooks/clock';
import { useExportActions } from '@/src/hooks/exports';
import { useRates } from '@/src/hooks/finance';
import { useRecord, useUser } from '@/src/hooks/records';
import { useOnline } from '@/src/hooks/sync';
import { ExportButton } from './ExportButton';
import { ExportSheet } from './ExportSheet';

const TITLE = 'Owner’s report';
const CHOICES = z.object({
  currency: baseCurrency(),
  withReceipts: z.boolean(),
  text: remarks.schema.shape.text,
});

function Report({ vessel, month, onClose }) {
  const today = useToday();
  const { base } = useRates();
  const manager = isManager(useUser());
  const { save } = useRecordActions();
  const { make } = useExportActions();
  const written = useRecord('remarks', closeId(vessel.id, month))?.text;
  const chosen = useRef();
  const [request, setRequest] = useState();

  async function choose({ text, ...choices }) {
    if (manager && text !== written) await save('remarks', { vesselId: vessel.id, month, text });
    chosen.current = { kind: 'report', vesselId: vessel.id, month, today, ...choices };
  }

  if (request)
    return <ExportSheet title={TITLE} make={(watcher) => make(request, watcher)} onClose={onClose} />;
  return (
    <FormSheet
      overline={`${vessel.name} · ${formatMonth(month)}`}
      title={TITLE}
      submitLabel="Make PDF"
      schema={CHOICES}
      defaultValues={{ currency: base, withReceipts: false, text: written ?? '' }}
      onSubmit={choose}
      onClose={() => (chosen.current ? setRequest(chosen.current) : onClose())}
    >
      <ChoiceField name="currency" label="Currency" options={MAIN_CURRENCIES} />
      {manager && (
        <TextField
          name="text"
          label="Your remarks"
          hint="They go on its first page, whoever makes it."
          multiline
        />
      )}
      <ToggleField name="withReceipts" label="With the numbered receipts" />
    </FormSheet>
  );
}

export function ReportButton({ vessel, month }) {
  return (
    <ExportButton
      label={TITLE}
      aria-label={`${TITLE} for ${vessel.name}`}
      icon="document-text-outline"
      disabled={!useOnline() && 'Connect to make the report'}
    >
      {(close) => <Report vessel={vessel} month={month} onClose={close} />}
    </ExportButton>
  );
}
