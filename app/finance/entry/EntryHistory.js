import { formatTime, monthOf } from '@/domain/dates';
import { historyOf } from '@/domain/finance/history';
import { Column, Panel, Text } from '@/src/components';
import { useMonths, useNameOf } from '@/src/hooks/records';

function whyEmpty(entry, missing) {
  if (missing.length > 0) return 'The history has not reached this device yet.';
  return entry.sync ? 'Changes are listed once they have been sent.' : 'Not changed since it was logged.';
}

export function EntryHistory({ entry }) {
  const { groups, missing } = useMonths('history', [monthOf(entry.date)], entry.vesselId);
  const lines = historyOf(entry, groups[0]?.records ?? [], useNameOf());
  return (
    <Panel title="History">
      {lines.length === 0 && <Text variant="small">{whyEmpty(entry, missing)}</Text>}
      {lines.map((line) => (
        <Column key={line.id} gap="none">
          {line.sentences.map((sentence) => (
            <Text key={sentence}>{sentence}</Text>
          ))}
          <Text variant="small" tone="muted">
            {line.byName} · {formatTime(line.at)}
          </Text>
        </Column>
      ))}
    </Panel>
  );
}
