import { formatTime } from '@/domain/dates';
import { recordLink } from '@/domain/links';
import { sumOf } from '@/domain/money';
import {
  Button,
  Column,
  confirm,
  FirstFew,
  ListRow,
  Panel,
  ProgressBar,
  showToast,
  Text,
} from '@/src/components';
import { useImportActions, useImportProgress, useImports } from '@/src/hooks/imports';
import { useOpenLink } from '@/src/hooks/navigation';
import { useNameOf } from '@/src/hooks/records';
import { space } from '@/src/theme';
import { countIn } from './kinds';

const UNDOING = {
  expenses:
    'Its entries leave every total. Any that has since been paid, matched, approved, closed, corrected or given a receipt stays.',
  categories: 'Its new categories are archived, and others get back what they had.',
  budgets: 'Its budgets go back to what they were, unless they have been changed since.',
  statementLines: 'Its lines go, and their matches are undone. Entries that were made from them stay.',
};

function PastImport({ chunks }) {
  const [{ fileName, at, byName, statement }] = chunks;
  const [nameOf, openLink] = [useNameOf(), useOpenLink()];
  const { undoImport } = useImportActions();
  const { waiting, failed } = useImportProgress(chunks);
  const tables = Object.keys(UNDOING).filter((table) => chunks.some((chunk) => chunk.table === table));
  const countOf = (wanted) => sumOf(chunks.map(({ table, count }) => (table === wanted ? count : 0)));
  const total = sumOf(tables.map(countOf));
  const isUndone = chunks.every(({ undoneAt }) => undoneAt);
  const stayed = chunks.flatMap(({ table, items }) =>
    items.filter(({ why }) => why).map((item) => ({ ...item, table })),
  );
  const left = chunks.filter(({ undoneAt, items }) => !undoneAt || items.length > 0);
  const about = [
    tables.map((table) => countIn(table, countOf(table))).join(', '),
    statement && nameOf('moneyAccounts', statement.accountId),
    `${byName}, ${formatTime(at)}`,
  ];

  async function undo() {
    const message = tables.map((table) => UNDOING[table]).join('\n\n');
    if (
      !(await confirm({
        title: `Undo the import of ${fileName}?`,
        message,
        confirmLabel: 'Undo import',
        danger: true,
      }))
    )
      return;
    await undoImport(left);
    showToast('Import undone');
  }
  function drawStayed({ table, id, why }) {
    const link = recordLink(table, id);
    return (
      <ListRow
        key={id}
        subtitle={`${why}, so it stays.`}
        lines={2}
        onPress={link && (() => openLink(link))}
      />
    );
  }
  const label = isUndone ? 'Undo the rest' : 'Undo';
  return (
    <Column gap="xs">
      <ListRow
        icon="document-outline"
        title={fileName}
        subtitle={about.filter(Boolean).join(' · ')}
        lines={4}
        status={waiting + failed === 0 && (isUndone ? 'Undone' : 'On the server')}
        trailing={
          left.length > 0 && (
            <Button kind="quiet" label={label} aria-label={`${label}: ${fileName}`} onPress={undo} />
          )
        }
      />
      {waiting > 0 && (
        <Column gap="xs" style={{ paddingBottom: space.sm }}>
          <ProgressBar label={`Sending ${fileName}`} value={1 - waiting / total} />
          <Text variant="small">{`${(total - waiting - failed).toLocaleString('en-GB')} of ${total.toLocaleString('en-GB')} sent. You can go on working.`}</Text>
        </Column>
      )}
      {failed > 0 && (
        <Text
          variant="small"
          tone="danger"
        >{`${failed.toLocaleString('en-GB')} failed. The sync badge says why.`}</Text>
      )}
      {stayed.length > 0 && <FirstFew items={stayed} first={3} draw={drawStayed} />}
    </Column>
  );
}

export function PastImports() {
  const imports = useImports();
  return (
    imports.length > 0 && (
      <Panel title="Imported so far">
        <FirstFew
          items={imports}
          first={10}
          draw={(chunks) => <PastImport key={chunks[0].importId} chunks={chunks} />}
        />
      </Panel>
    )
  );
}
