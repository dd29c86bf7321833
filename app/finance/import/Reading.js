import { useMemo, useState } from 'react';
import { Button, Column, Disclosure, FilterChip, Grid, Notice, Panel, Row, Text } from '@/src/components';
import { explainError } from '@/src/diagnostics';

const MOST_BUTTONS = 6;

/** What `read()` gives, or its `fault` in words. `read` must keep its identity. */
export function useReading(read) {
  return useMemo(() => {
    try {
      return read();
    } catch (error) {
      return { fault: explainError(error) };
    }
  }, [read]);
}

function Question({ reading: { ask, question, choices, examples = [], table }, onAnswer }) {
  const shown = [
    ...(table?.headings.length > 0 && examples.length > 0 ? [{ cells: table.headings }] : []),
    ...examples,
  ];
  const answer = (value) => onAnswer({ [ask]: value });
  return (
    <Panel tone="caution">
      <Text variant="heading" role="alert">
        {question}
      </Text>
      {shown.map(({ number, cells }, index) => (
        <Text key={index} variant="figureSmall" lines={3}>
          {[number && `Row ${number}:`, cells.filter(Boolean).join(' | ').slice(0, 400)]
            .filter(Boolean)
            .join(' ')}
        </Text>
      ))}
      {!choices && (
        <Text tone="secondary">Choose the columns above, or mend the file and choose it again.</Text>
      )}
      {choices && (
        <Row wrap>
          {choices.slice(0, choices.length > MOST_BUTTONS ? 3 : MOST_BUTTONS).map(({ value, label }) => (
            <Button key={String(value)} label={label} onPress={() => answer(value)} />
          ))}
          {choices.length > MOST_BUTTONS && (
            <FilterChip label="Another" options={choices} onChange={answer} />
          )}
        </Row>
      )}
    </Panel>
  );
}

// One column of signed amounts, or one for each side.
const EXCLUDES = {
  amount: { debit: undefined, credit: undefined },
  debit: { amount: undefined },
  credit: { amount: undefined },
};

function ColumnChoices({ roles, reading: { table, columns, ask }, onAnswer }) {
  const [open, setOpen] = useState(false);
  const options = table.columns.map(({ index, heading, sample }) => ({
    value: index,
    label: heading || `Column ${index + 1}`,
    detail: sample.slice(0, 3).join(' · ').slice(0, 120),
  }));
  const indexOf = (role) => [columns[role]].flat()[0];
  const used = Object.keys(roles).flatMap((role) => options[indexOf(role)]?.label ?? []);
  function choose(role, index) {
    setOpen(true);
    onAnswer({
      columns: { ...columns, ...(index !== undefined && roles.debit && EXCLUDES[role]), [role]: index },
    });
  }
  return (
    <Disclosure label="Columns" hint={used.join(', ')} open={open || ask === 'columns'} onChange={setOpen}>
      <Grid min={140} most={5}>
        {Object.entries(roles).map(([role, label]) => (
          <Column key={role} gap="xs" align="flex-start">
            <Text variant="overline">{label}</Text>
            <FilterChip
              label={label}
              options={[{ value: 'none', label: 'None', tone: 'muted' }, ...options]}
              value={indexOf(role) ?? 'none'}
              onChange={(index) => choose(role, index === 'none' ? undefined : index)}
            />
          </Column>
        ))}
      </Grid>
    </Disclosure>
  );
}

/** How a file is being read: its columns, and whatever the reader has to ask. Its `children` show once that is settled. */
export function Reading({ file, roles, reading, note, onAnswer, onReset, onClose, children }) {
  return (
    <>
      <Panel>
        <Row wrap>
          <Text variant="heading" lines={1} grow>
            {[file.name, reading.table?.name].filter(Boolean).join(' · ')}
          </Text>
          {onReset && <Button kind="quiet" label="Read it afresh" onPress={onReset} />}
          <Button label="Cancel" onPress={onClose} />
        </Row>
        {note && <Text variant="small">{note}</Text>}
        {reading.fault && <Notice tone="danger">{reading.fault}</Notice>}
        {reading.table && <ColumnChoices roles={roles} reading={reading} onAnswer={onAnswer} />}
      </Panel>
      {reading.ask ? <Question reading={reading} onAnswer={onAnswer} /> : !reading.fault && children}
    </>
  );
}
