import { useState } from 'react';
import { formatDate } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { isManager } from '@/domain/roles';
import {
  Button,
  Column,
  Disclosure,
  FirstFew,
  Icon,
  ListRow,
  Panel,
  showToast,
  Text,
} from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useReconcilingActions } from '@/src/hooks/reconciling';
import { useNameOf, useUser } from '@/src/hooks/records';
import { lineTitle, movementRow, outcomeOf, signedMoney } from './words';

const FIRST = 25;
const UNRULED = { borderBottomWidth: 0 };

function Side({ title, items, empty, draw }) {
  return (
    <Panel title={title} aside={<Text variant="figureSmall">{items.length}</Text>} style={{ flexGrow: 1 }}>
      {items.length === 0 ? (
        <Text tone="secondary">{empty}</Text>
      ) : (
        <FirstFew items={items} first={FIRST} draw={draw} />
      )}
    </Panel>
  );
}

function Suggestion({ line, suggestions: [{ movements }, ...others] }) {
  const nameOf = useNameOf();
  const { match } = useReconcilingActions();
  const rows = movements.map((movement) => movementRow(movement, line.currency, nameOf));
  const about = rows.length === 1 ? [rows[0].value, rows[0].subtitle] : [countOf(rows.length, 'movement')];
  const rivals = others.filter(({ kind }) => kind === 'exact').length;
  const remarks = [outcomeOf(line, movements).words, rivals > 0 && 'Another has the same amount.'];
  return (
    <ListRow
      leading={<Icon name="return-down-forward" tone="accent" />}
      title={
        <Text tone="secondary" lines={1}>
          {[...new Set(rows.map(({ title }) => title))].join(', ')}
        </Text>
      }
      subtitle={[about.filter(Boolean).join(' · '), remarks.filter(Boolean).join(' ')]
        .filter(Boolean)
        .join('\n')}
      lines={4}
      trailing={
        <Button
          label="Match"
          aria-label={`Match ${lineTitle(line)}`}
          onPress={() => match(line, movements).then(() => showToast('Matched'))}
        />
      }
    />
  );
}

/** `open` are the lines with their suggestions. `onOpen(line)` shows all that can be done with one. */
export function UnloggedSide({ open, onOpen }) {
  const [mayMatch, nameOf] = [isManager(useUser()), useNameOf()];
  function draw({ line, suggestions }) {
    const isSuggested = mayMatch && suggestions.length > 0;
    const about = [
      formatDate(line.date),
      line.askedOf && `receipt asked of ${nameOf('users', line.askedOf)}`,
    ];
    return (
      <Column key={line.id} gap="none">
        <ListRow
          title={lineTitle(line)}
          subtitle={about.filter(Boolean).join(' · ')}
          value={signedMoney(line.cents, line.currency)}
          trailing={mayMatch && <Icon name="chevron-forward" size={16} />}
          onPress={mayMatch ? () => onOpen(line) : undefined}
          style={isSuggested && UNRULED}
        />
        {isSuggested && <Suggestion line={line} suggestions={suggestions} />}
      </Column>
    );
  }
  return (
    <Side title="On the statement, not logged" items={open} empty="Every line is matched." draw={draw} />
  );
}

export function UnseenSide({ unseen, currency }) {
  const nameOf = useNameOf();
  const [, setParams] = useParams();
  const draw = (movement) => (
    <ListRow
      key={movement.id}
      {...movementRow(movement, currency, nameOf)}
      onPress={() => setParams({ entry: movement.entry?.id, transfer: movement.transfer?.id })}
    />
  );
  return (
    <Side
      title="Logged, not on the statement"
      items={unseen}
      empty="All that was logged in these dates is matched."
      draw={draw}
    />
  );
}

export function MatchedLines({ matched, movements }) {
  const [open, setOpen] = useState(false);
  const [mayUndo, nameOf] = [isManager(useUser()), useNameOf()];
  const { unmatch } = useReconcilingActions();
  function draw(line) {
    const titles = movements
      .filter(({ lineId }) => lineId === line.id)
      .map((each) => movementRow(each, line.currency, nameOf).title);
    const undo = () => unmatch(line).then(() => showToast('Match undone'));
    return (
      <ListRow
        key={line.id}
        title={lineTitle(line)}
        subtitle={[
          formatDate(line.date),
          ...(line.matched.length > 0 ? new Set(titles) : ['Set aside']),
        ].join(' · ')}
        value={signedMoney(line.cents, line.currency)}
        sync={line.sync}
        trailing={
          mayUndo && (
            <Button
              kind="quiet"
              label="Undo"
              aria-label={`Undo the match of ${lineTitle(line)}`}
              onPress={undo}
            />
          )
        }
      />
    );
  }
  return (
    matched.length > 0 && (
      <Panel>
        <Disclosure label="Matched" hint={countOf(matched.length, 'line')} open={open} onChange={setOpen}>
          <FirstFew items={matched} first={FIRST} draw={draw} />
        </Disclosure>
      </Panel>
    )
  );
}
