import { entriesCsv } from '@/domain/finance/csv';
import { describeTally } from '@/domain/finance/totals';
import { seesWages } from '@/domain/roles';
import { Button, IconButton, Row, Text } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { shareFile } from '@/src/device/share';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useRecordsById, useUser } from '@/src/hooks/records';
import { MoreExports } from '../exports/MoreExports';

const MOST_AT_ONCE = 500;
const ROOMY = { minWidth: 280 };

export function SelectionTools({ selection: { Action, chosen, stop } }) {
  const tooMany = chosen.length > MOST_AT_ONCE && `Select ${MOST_AT_ONCE} or fewer`;
  return (
    <Row grow wrap style={ROOMY}>
      <Text variant="strong" style={{ flexGrow: 1 }}>
        {chosen.length} selected
      </Text>
      <Button kind="quiet" label="Cancel" onPress={stop} />
      <Action kind="primary" entries={chosen} disabled={tooMany || chosen.length === 0} onDone={stop} />
    </Row>
  );
}

/** What can be done with the entries in view, or with their lines `within` a filter. */
export function ListActions({ entries, within, selection, vessel, own, period, subject }) {
  const today = useToday();
  const office = useOffice();
  const rates = useRates();
  const nameOf = useNameOf();
  const categories = useRecordsById('categories');
  const [{ vessel: filtered }] = useParams();
  const withoutWages = !seesWages(useUser()) && !own;

  const name = `${own ? 'My expenses' : (vessel?.name ?? 'Fleet')} ${period?.label ?? subject}${withoutWages ? ', without wages' : ''}`;
  const context = { rates, nameOf, categories, within, today };
  const exportCsv = () =>
    shareFile({
      name: `${name}.csv`,
      mimeType: 'text/csv',
      text: entriesCsv(entries, { ...context, locale: deviceLocale() }),
    });
  const ExportButton = office ? Button : IconButton;
  return (
    <>
      {!office && selection.allowed && (
        <IconButton icon="checkbox-outline" label="Select entries" onPress={selection.start} />
      )}
      <ExportButton icon="download-outline" label="Export CSV" onPress={exportCsv} />
      {office && !own && (
        <MoreExports
          name={name}
          entries={entries}
          context={context}
          vesselId={vessel?.id ?? filtered}
          period={period}
        />
      )}
    </>
  );
}

/** What the entries in view come to in each currency, beside their actions. */
export function ListTools({ total, children, ...actions }) {
  const office = useOffice();
  if (office && actions.selection.active) return <SelectionTools selection={actions.selection} />;
  return (
    <Row grow gap={office ? 'sm' : 'none'} style={ROOMY}>
      <Text variant="figureSmall" grow>
        {total && describeTally(total)}
      </Text>
      <ListActions {...actions} />
      {children}
    </Row>
  );
}
